import { isReading } from '../model'
import { countDiscard } from './candidate'
import { aim, outcome, placeKey } from './runState'
import { save } from './saving'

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
  return changes.length > 0 ? save(state, { changes }) : outcome(state)
}

export function canSkip ({ target, rows }) {
  return target !== null && !rows[target.index][target.pass]
}

/** Queues every reading since a mistake began to be taken again: up to the one on offer or, with none, to the end of the pass. */
export function onGoBack (state, { mistake: { pass, fromIndex, turn } }) {
  const affected = state.rows.slice(fromIndex, state.candidate ? state.target.index + 1 : undefined)
    .filter(row => isReading(row[pass]))
    .map(({ index }) => ({ pass, index }))
  const redo = [...new Map([...affected, ...state.memory.redo].map(place => [placeKey(place), place])).values()]

  return save(state, {
    memory: { redo, overruled: overruledBefore(state, pass, fromIndex) },
    // A probe that faces the wrong way has to come out, so its pass card shows again.
    afterwards: { discarded: countDiscard(state), started: turn ? null : state.started }
  })
}

/** Gives up a re-take or going back, and keeps the readings as they are. */
export function onKeep (state) {
  if (state.detour) return outcome(aim({ ...state, detour: null }))
  return state.memory.redo.length > 0 ? save(state, { memory: { ...state.memory, redo: [] } }) : outcome(state)
}

/** Clears a pass's readings in one write, so that old and new never mix. Skipped depths stay skipped. */
export function onRestart (state, { pass }) {
  const changes = state.rows.filter(row => isReading(row[pass])).map(({ index }) => ({ pass, index, entry: null }))
  const memory = { ...state.memory, overruled: overruledBefore(state, pass, 0) }
  return save(state, { changes, memory, afterwards: { started: null, discarded: {} } })
}

function overruledBefore ({ memory }, pass, index) {
  return memory.overruled.filter(mistake => mistake.pass !== pass || mistake.fromIndex < index)
}
