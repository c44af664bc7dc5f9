import { PASSES } from '../model'
import { unusualChecksumTest } from './checksumCheck'
import { indexPreviousSurvey } from './previousSurvey'

/**
 * Returns the unresolved warnings as `mistakes`, and the `depths` to re-take, from the top down,
 * each as `{ index, depthM, reason: 'poor'|'checksum', passes }`.
 */
export function surveyConcerns ({ survey, rows }, previousRows) {
  const hasUnusualChecksum = unusualChecksumTest(rows, indexPreviousSurvey(previousRows))

  const depths = rows.flatMap(row => {
    const position = { index: row.index, depthM: row.depthM }
    const poorPasses = PASSES.filter(pass => row[pass]?.quality === 'poor')
    if (poorPasses.length > 0) return [{ ...position, reason: 'poor', passes: poorPasses }]
    return hasUnusualChecksum(row) ? [{ ...position, reason: 'checksum', passes: PASSES }] : []
  })

  return { mistakes: listUnresolvedMistakes(survey.runMemory ?? {}), depths: depths.reverse() }
}

function listUnresolvedMistakes ({ overruled = [], suspects = [] }) {
  const isCovered = ({ pass, fromIndex }) => overruled.some(mistake => mistake.pass === pass && mistake.fromIndex <= fromIndex)
  const suspectRanges = suspects.map(({ indexes, ...warning }) => ({ ...warning, fromIndex: indexes[0], toIndex: indexes.at(-1) }))
  return [...overruled, ...suspectRanges.filter(range => !isCovered(range))]
}
