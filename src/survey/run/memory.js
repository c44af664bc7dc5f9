import { isReading, MISTAKE_KINDS } from '../model'

/**
 * @typedef {object} RunMemory What an unfinished run stores with its survey.
 * @property {{ pass: 0|180, index: number }[]} redo The queue of readings to take again.
 * @property {Warning[]} overruled Warnings that the user accepted a reading over. They are not raised again.
 * @property {(Warning & { indexes: number[] })[]} suspects Warnings, each with the saved readings that it affects
 *   and that have not been replaced since.
 *
 * @typedef {import('../checks/liveChecks').Warning} Warning
 */
export const EMPTY_MEMORY = { redo: [], overruled: [], suspects: [] }

export const getPositionKey = ({ pass, index }) => `${pass}:${index}`

/** The indexes from `fromIndex` to `toIndex`, inclusive, at which `pass` has a reading. */
export function findReadingIndexes (rows, { pass, fromIndex, toIndex }) {
  return rows.slice(fromIndex, toIndex + 1).filter(row => isReading(row[pass])).map(row => row.index)
}

/** Records that `warning` affects the readings at `indexes`, replacing any earlier warning about them. */
export function addSuspect (memory, warning, indexes) {
  if (indexes.length === 0) return memory
  const otherSuspects = clearSuspects(memory.suspects, indexes.map(index => ({ pass: warning.pass, index })))
  return { ...memory, suspects: [...otherSuspects, { ...warning, indexes }] }
}

/** Removes `positions` from the redo queue and the suspects. Returns the same object if neither has any, so it is not rewritten. */
export function clearPositions (memory, positions) {
  const keys = new Set(positions.map(getPositionKey))
  const redo = memory.redo.filter(position => !keys.has(getPositionKey(position)))
  const nextMemory = { ...memory, redo, suspects: clearSuspects(memory.suspects, positions) }
  return countPositions(nextMemory) === countPositions(memory) ? memory : nextMemory
}

/** Removes the ambiguous 180° warnings that `firstPassMistake` explains. */
export function clearAmbiguousWarnings (memory, firstPassMistake) {
  const isUnexplained = ({ isAmbiguous, kind, fromIndex }) =>
    !isAmbiguous || kind !== firstPassMistake.kind || fromIndex < firstPassMistake.fromIndex
  return { ...memory, overruled: memory.overruled.filter(isUnexplained), suspects: memory.suspects.filter(isUnexplained) }
}

export function getWarningKinds ({ overruled, suspects }) {
  return MISTAKE_KINDS.filter(kind => [...overruled, ...suspects].some(warning => warning.kind === kind))
}

function countPositions ({ redo, suspects }) {
  return suspects.reduce((count, suspect) => count + suspect.indexes.length, redo.length)
}

function clearSuspects (suspects, positions) {
  const keys = new Set(positions.map(getPositionKey))
  return suspects
    .map(suspect => ({ ...suspect, indexes: suspect.indexes.filter(index => !keys.has(getPositionKey({ pass: suspect.pass, index }))) }))
    .filter(suspect => suspect.indexes.length > 0)
}
