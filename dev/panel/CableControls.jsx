import { useSyncExternalStore } from 'react'

const MOVES = { '↑ 0.5 m': -0.5, '↑ 0.05 m': -0.05, '↓ 0.05 m': 0.05, '↓ 0.5 m': 0.5 }

function often (onChange) {
  const timer = setInterval(onChange, 200)
  return () => clearInterval(timer)
}

export function CableControls ({ simulator: { controls, rig } }) {
  const position = useSyncExternalStore(often, () => `Really at ${rig.depthM.toFixed(2)} m, turned ${rig.turnDeg}°`)

  function moveTo (depthM) {
    controls.change({ cable: 'hand' })
    rig.moveTo(depthM)
  }

  return (
    <>
      <p>{position}</p>
      <p className="buttons">
        {Object.entries(MOVES).map(([label, byM]) => <button key={label} onClick={() => moveTo(rig.goalM + byM)}>{label}</button>)}
      </p>
      <form className="buttons" action={fields => moveTo(Number(fields.get('depthM')))}>
        <input name="depthM" type="number" step="any" required aria-label="Metres of cable" placeholder="metres" />
        <button>Go</button>
        <button type="button" onClick={() => rig.turnTo(rig.turnDeg + 180)}>Turn the probe</button>
      </form>
    </>
  )
}
