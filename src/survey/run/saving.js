import { isReading } from '../model'
import { aim, cue, outcome, placeKey, withEntries } from './runState'

/**
 * Asks the driver to store the changes and the memory in one write. The run stands still until it hears how that went.
 * `afterwards` is merged into the state once it is saved.
 */
export function save (state, { changes = [], memory = state.memory, afterwards = {} }) {
  const changed = new Set(changes.map(placeKey))
  const redo = memory.redo.filter(place => !changed.has(placeKey(place)))
  const saving = { changes, memory: redo.length === memory.redo.length ? memory : { ...memory, redo }, afterwards }

  return outcome({ ...state, saving }, { type: 'save', changes, memory: saving.memory === state.memory ? undefined : saving.memory })
}

export function onSaved (state) {
  const { changes, memory, afterwards } = state.saving
  const discarded = { ...state.discarded }
  changes.forEach(place => delete discarded[placeKey(place)])

  const next = aim({ ...state, rows: withEntries(state.rows, changes), memory, discarded, saving: null, detour: null, ...afterwards })
  if (!changes.some(change => isReading(change.entry))) return outcome(next)
  if (next.phase !== 'seeking') return outcome(next, cue('finished'))
  // "Saved" also means "pull up one mark", so any other move has to be read from the screen.
  return outcome(next, cue(next.target.index === state.target.index + 1 ? 'saved' : 'attention'))
}

export function onSaveFailed (state) {
  return outcome({ ...state, saving: null }, cue('attention'))
}
