import { isRepeatedInSecondPass } from '../checks'
import { isReading } from '../model'
import { countDiscard } from './candidate'
import { addSuspect, clearAmbiguousWarnings, findReadingIndexes, getPositionKey } from './memory'
import { aim, outcome } from './runState'
import { requestSave } from './saving'

/** Goes to a depth already done. Its reading stays until a replacement is accepted. */
export function onRevisit (state, { pass, index }) {
  return outcome(state.rows[index]?.[pass] ? aim({ ...state, detour: { pass, index }, discarded: countDiscard(state) }) : state)
}

/** Leaves out the target and, above a blockage, every depth up to `throughIndex`. It never replaces a reading. */
export function onSkip (state, { reason, throughIndex = state.target?.index }) {
  if (!canSkip(state)) return outcome(state)
  const passes = state.target.pass === 0 ? [0, 180] : [180]

  const changes = state.rows.slice(state.target.index, throughIndex + 1).flatMap(({ index, depthM, ...entries }) =>
    passes.filter(pass => !entries[pass]).map(pass => ({ pass, index, entry: { pass, depthM, skipReason: reason } }))
  )
  return changes.length > 0 ? requestSave(state, { changes }) : outcome(state)
}

export function canSkip ({ target, rows }) {
  return target !== null && !rows[target.index][target.pass]
}

/** Queues the readings that `mistake` affects to be taken again: up to its `toIndex`, the candidate, or the end of its pass. */
export function onGoBack (state, { mistake }) {
  const isAboutCandidate = state.candidate && state.target.pass === mistake.pass
  const range = { toIndex: isAboutCandidate ? state.target.index : state.rows.length - 1, ...mistake }

  let memory = mistake.pass === 0 ? clearAmbiguousWarnings(state.memory, mistake) : state.memory
  if (isRepeatedInSecondPass(state, range)) memory = queueRetakes(memory, state.rows, { ...range, pass: 180 })
  memory = queueRetakes(memory, state.rows, range)

  // A probe that faces the wrong way has to come out, so its pass card shows again.
  return requestSave(state, { memory, afterwards: { discarded: countDiscard(state), started: mistake.turn ? null : state.started } })
}

// Puts the affected readings at the front of the redo queue. They stay suspect if the user cancels the queue.
function queueRetakes (memory, rows, mistake) {
  const { pass, fromIndex } = mistake
  const indexes = findReadingIndexes(rows, mistake)
  const positions = [...indexes.map(index => ({ pass, index })), ...memory.redo]
  return {
    ...addSuspect(memory, mistake, indexes),
    redo: [...new Map(positions.map(position => [getPositionKey(position), position])).values()],
    overruled: filterOverruledBefore(memory, pass, fromIndex)
  }
}

/** Gives up a re-take or going back, and keeps the readings as they are. */
export function onKeep (state) {
  if (state.detour) return outcome(aim({ ...state, detour: null }))
  return state.memory.redo.length > 0 ? requestSave(state, { memory: { ...state.memory, redo: [] } }) : outcome(state)
}

/** Clears a pass's readings in one write, so that old and new never mix. Skipped depths stay skipped. */
export function onRestart (state, { pass }) {
  const changes = state.rows.filter(row => isReading(row[pass])).map(({ index }) => ({ pass, index, entry: null }))
  const memory = { ...state.memory, overruled: filterOverruledBefore(state.memory, pass, 0) }
  return requestSave(state, { changes, memory, afterwards: { started: null, discarded: {} } })
}

function filterOverruledBefore (memory, pass, index) {
  return memory.overruled.filter(mistake => mistake.pass !== pass || mistake.fromIndex < index)
}
