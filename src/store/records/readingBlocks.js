import { depthCount, PASSES } from '../../survey'

/** A pass is held, and stored, in blocks of this many depths, so that an Accept rewrites one small row. */
export const BLOCK_SIZE = 50

/** A block is null until something is put in it. */
export function emptyReadings (survey) {
  const blocks = () => new Array(Math.ceil(depthCount(survey) / BLOCK_SIZE)).fill(null)
  return { boreholeId: survey.boreholeId, 0: blocks(), 180: blocks() }
}

export function putEntry (readings, { pass, index, entry }) {
  const block = Math.floor(index / BLOCK_SIZE)
  readings[pass][block] ??= new Array(BLOCK_SIZE).fill(null)
  readings[pass][block][index % BLOCK_SIZE] = entry
}

export function entriesOf (readings) {
  return [].concat(...PASSES.flatMap(pass => readings[pass])).filter(Boolean)
}
