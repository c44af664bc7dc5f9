import { checkReading } from '../checks'
import { checksumOf } from '../checksums'
import { hasBothPasses, isReading, isSkip } from '../model'
import { isSteady } from '../steadiness'
import { addSuspect, findReadingIndexes, getPositionKey } from './memory'
import { aim, cue, outcome, reelDepthM, withEntries } from './runState'
import { requestSave } from './saving'

/** Turns a measurement into the reading on offer. Hands-free accepts it when nothing at all is in doubt. */
export function offer (state, measurement) {
  const candidate = describe(state, measurement)
  const deciding = { ...state, phase: 'deciding', candidate, voided: null }

  // Stored at once, so that Review lists the affected readings even if the user re-takes only this one, or leaves.
  const { warning } = candidate
  const affectedIndexes = warning ? findReadingIndexes(state.rows, { ...warning, toIndex: state.target.index - 1 }) : []
  if (affectedIndexes.length > 0) {
    return requestSave(deciding, { memory: addSuspect(state.memory, warning, affectedIndexes), keepsCandidate: true })
  }

  const isClean = candidate.doubts.length === 0 && !warning
  if (isClean && state.conditions.mode === 'hands-free' && !state.isAsking) {
    return onAccept({ ...deciding, candidate: { ...candidate, isAutoAccepted: true } }, {})
  }
  return isClean && state.conditions.mode === 'tap' ? outcome(deciding) : outcome(deciding, cue('attention'))
}

export function onAccept (state, { confirmed }) {
  if (state.phase !== 'deciding') return outcome(state)
  const { reading, warning } = state.candidate
  if (reading.quality === 'poor' && !confirmed) return outcome(state)

  const isMistake = warning && warning.kind !== 'checksum'
  const memory = isMistake ? { ...state.memory, overruled: [...state.memory.overruled, warning] } : state.memory

  // A depth that was left out of both passes, and now has a 0° reading, needs its 180° reading after all.
  const { pass, index } = state.target
  const isReopened = pass === 0 && isSkip(state.rows[index][0]) && isSkip(state.rows[index][180])
  const reopened = isReopened ? [{ pass: 180, index, entry: null }] : []
  return requestSave(state, { changes: [{ pass, index, entry: reading }, ...reopened], memory })
}

export function onRetake (state) {
  return outcome(state.phase === 'deciding' ? aim({ ...state, discarded: countDiscard(state) }) : state)
}

/** The tally of readings thrown away before Accept, with the one on offer added. */
export function countDiscard ({ discarded, candidate, target }) {
  return candidate ? { ...discarded, [getPositionKey(target)]: (discarded[getPositionKey(target)] ?? 0) + 1 } : discarded
}

function describe (state, measurement) {
  const { target, previous } = state
  const { depthM, [target.pass]: replaced } = state.rows[target.index]

  const reading = {
    pass: target.pass,
    depthM,
    ...measurement.values,
    retakes: (isReading(replaced) ? replaced.retakes + 1 : 0) + (state.discarded[getPositionKey(target)] ?? 0),
    manual: state.conditions.usesMarks,
    reelDepthM: reelDepthM(state)
  }

  // Readings in the redo queue are known to be wrong, so the checks do not compare against them.
  const queuedRemovals = state.memory.redo.map(position => ({ ...position, entry: null }))
  const rows = withEntries(state.rows, [...queuedRemovals, { ...target, entry: reading }])
  const before = previous?.at(depthM)?.row[target.pass]
  const warning = checkReading({ rows, ...target, startIndex: state.started.index, previous, overruled: state.memory.overruled })

  return {
    reading,
    doubts: doubtsAbout(measurement),
    checksum: hasBothPasses(rows[target.index]) ? checksumOf(rows[target.index]) : null,
    change: before ? { a: reading.tiltADeg - before.tiltADeg, b: reading.tiltBDeg - before.tiltBDeg } : null,
    warning,
    remedy: warning && remedyFor(warning, state)
  }
}

/** @returns {'retake'|'go-back'|'restart'} A restart is offered only where it would discard no sound reading. */
function remedyFor ({ kind, pass, fromIndex }, { rows, target }) {
  if (kind === 'checksum') return 'retake'
  const hasSoundReadings = rows.some(row => isReading(row[pass]) && (row.index < fromIndex || row.index >= target.index))
  return kind === 'missed-mark' || hasSoundReadings ? 'go-back' : 'restart'
}

/** @returns {('noisy'|'moved'|'settling'|'unsteady')[]} */
function doubtsAbout (measurement) {
  const doubts = [measurement.cause, measurement.isSettling && 'settling'].filter(Boolean)
  return doubts.length > 0 || isSteady(measurement) ? doubts : ['unsteady']
}
