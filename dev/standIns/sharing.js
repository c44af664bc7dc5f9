const asDownload = ({ name, text, mimeType }) => ({ name, url: URL.createObjectURL(new Blob([text], { type: mimeType })) })

/** The browser's mail, files and picker. `record(entry)` puts what they did on the panel. */
export function createSharing (controls, record) {
  async function handOff (deliver) {
    const { sharing, storage } = controls.get()
    if (sharing === 'failing' || storage === 'full') throw new Error('No space left on device')
    if (sharing === 'cancelled') return { outcome: 'cancelled' }
    return { outcome: 'handed-off', ...deliver(sharing) }
  }

  const compose = ({ files, subject, message }) => handOff(sharing => {
    if (sharing === 'unsure') return { outcome: 'unsure' }
    record({ text: 'Mailed', mail: { subject, message }, files: files.map(asDownload) })
  })

  const save = files => handOff(() => {
    const downloads = files.map(asDownload)
    downloads.forEach(({ name, url }) => Object.assign(document.createElement('a'), { href: url, download: name }).click())
    record({ text: 'Downloaded', files: downloads })
    return { place: 'downloads', names: files.map(file => file.name) }
  })

  const pick = () => new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true })
    const picked = file => ({ name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) })
    input.onchange = () => resolve([...input.files].map(picked))
    input.oncancel = () => resolve([])
    input.click()
  })

  return { mail: { compose, shareWithOtherApp: compose }, files: { save }, filePicker: { pick } }
}
