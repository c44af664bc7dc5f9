import { useState, useSyncExternalStore } from 'react'

import { CONTROL_SECTIONS } from '../simulator/controls'
import { Activity, MailDraft } from './Activity'
import { CableControls } from './CableControls'

export function Panel ({ simulator, activity, onReinstall }) {
  const { controls, radio } = simulator
  const chosen = useSyncExternalStore(controls.subscribe, controls.get)
  const happened = useSyncExternalStore(activity.subscribe, activity.get)
  const [isUnfolded, setUnfolded] = useState(false)

  const extras = {
    Cable: <CableControls simulator={simulator} />,
    Instruments: (
      <p className="buttons">
        <button onClick={() => radio.drop('probe')}>Drop the link once</button>
        <button onClick={simulator.restartReel}>Power-cycle the reel</button>
      </p>
    ),
    Phone: <Activity {...happened} />
  }

  return (
    <>
      <button className="fold" aria-expanded={isUnfolded} onClick={() => setUnfolded(!isUnfolded)}>Simulator</button>
      <div className="sheet" data-unfolded={isUnfolded}>
        <h2>Simulator</h2>
        {Object.entries(CONTROL_SECTIONS).map(([title, section]) => (
          <fieldset key={title}>
            <legend>{title}</legend>
            {Object.entries(section).map(([name, [label, choices]]) => (
              <p key={name} className="control">
                <label htmlFor={name}>{label}</label>
                <select id={name} value={chosen[name]} onChange={event => controls.change({ [name]: event.target.value })}>
                  {Object.entries(choices).map(([value, text]) => <option key={value} value={value}>{text}</option>)}
                </select>
              </p>
            ))}
            {extras[title]}
          </fieldset>
        ))}
        <p className="buttons">
          <button onClick={() => onReinstall('?fresh')}>Reset to a fresh install</button>
          <button onClick={() => onReinstall('')}>Reset to the sample data</button>
        </p>
      </div>
      <MailDraft entry={happened.entries.find(entry => entry.mail)} />
    </>
  )
}
