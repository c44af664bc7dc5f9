import { isReading } from '../model'
import { clearPositions, getPositionKey } from './memory'
import { aim, cue, outcome, withEntries } from './runState'

/**
 * Requests one write of `changes` and `memory`. The run ignores taps until the driver reports the result.
 * On success `afterwards` is merged into the state, and the run selects its next target unless `keepsCandidate` is set.
 */
export function requestSave (state, { changes = [], memory = state.memory, afterwards = {}, keepsCandidate = false }) {
  const saving = { changes, memory: clearPositions(memory, changes), afterwards, keepsCandidate }

  return outcome({ ...state, saving }, { type: 'save', changes, memory: saving.memory === state.memory ? undefined : saving.memory })
}

export function onSaved (state) {
  const { changes, memory, afterwards, keepsCandidate } = state.saving
  if (keepsCandidate) return outcome({ ...state, memory, saving: null }, cue('attention'))

  const discarded = { ...state.discarded }
  changes.forEach(change => delete discarded[getPositionKey(change)])

  const next = aim({ ...state, rows: withEntries(state.rows, changes), memory, discarded, saving: null, detour: null, ...afterwards })
  if (!changes.some(change => isReading(change.entry))) return outcome(next)
  if (next.phase !== 'seeking') return outcome(next, cue('finished'))
  // "Saved" also means "pull up one mark", so any other move has to be read from the screen.
  return outcome(next, cue(next.target.index === state.target.index + 1 ? 'saved' : 'attention'))
}

export function onSaveFailed (state) {
  return outcome({ ...state, saving: null }, cue('attention'))
}
