import { createRun, DEFAULT_THRESHOLDS, depthAt, depthRows, isReading, step } from '../../src/survey'

const CONDITIONS = { mode: 'hands-free', hasProbe: true, hasReel: true, usesMarks: false, offsetM: 0, isForeground: true }

/**
 * The run's second driver: hands-free at default settings, accepting wherever the app would stop and ask.
 * Returns the function that takes each pass line and message, and calls `report` with every reading and warning.
 */
export function createTracePlayer ({ previous, ...geometry }, report) {
  const survey = { ...geometry, ...DEFAULT_THRESHOLDS }
  const previousRows = previous?.map(([depthM, a0, a180, b0, b180]) => ({
    depthM, 0: { tiltADeg: a0, tiltBDeg: b0 }, 180: { tiltADeg: a180, tiltBDeg: b180 }
  }))
  let run = createRun({ survey, rows: depthRows(survey, []), previousRows, conditions: CONDITIONS })
  let t = null

  function send (event) {
    const { state, effects } = step(run, event)
    run = state
    for (const { changes } of effects.filter(effect => effect.type === 'save')) {
      changes.filter(change => isReading(change.entry)).forEach(change => report({ type: 'reading', t, ...change.entry }))
      send({ type: 'saved' })
    }
  }

  return line => {
    if (line.type === 'pass') {
      // Otherwise the turned probe would fill in what the first pass never reached.
      if (line.pass === 180 && run.target?.pass === 0) send({ type: 'skip', reason: 'Not in the trace', throughIndex: run.rows.length })
      return send({ type: 'start' })
    }

    t = line.t ?? t
    send(line)
    if (run.phase !== 'deciding') return
    const { warning } = run.candidate
    if (warning) report({ type: 'warning', kind: warning.kind, pass: warning.pass, depthM: depthAt(survey, run.target.index) })
    send({ type: 'accept', confirmed: true })
  }
}
