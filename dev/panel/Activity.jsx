import { useState } from 'react'

/** What the app has asked of the phone. */
export function Activity ({ cue, isAwake, entries }) {
  return (
    <>
      <p>Last cue: {cue}. Screen {isAwake ? 'kept awake' : 'may sleep'}.</p>
      <ul>
        {entries.map(({ text, files = [] }, index) => <li key={entries.length - index}>{text} <Attachments files={files} /></li>)}
      </ul>
    </>
  )
}

export function MailDraft ({ entry }) {
  const [closed, setClosed] = useState(null)
  if (!entry || entry === closed) return null

  return (
    <dialog open aria-label="Mail draft">
      <h2>Mail draft</h2>
      <p><b>{entry.mail.subject}</b></p>
      <p>{entry.mail.message}</p>
      <p>Attached: <Attachments files={entry.files} /></p>
      <button onClick={() => setClosed(entry)}>Close the draft</button>
    </dialog>
  )
}

function Attachments ({ files }) {
  return files.map(({ name, url }) => <a key={name} href={url} download={name}>{name}</a>)
}
