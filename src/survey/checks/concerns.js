import { PASSES } from '../model'
import { unusualChecksumTest } from './checksumCheck'
import { indexPreviousSurvey } from './previousSurvey'

/**
 * What is worth putting right before leaving the hole: the `mistakes` that the user went on with, and from the top down
 * the `depths` worth re-taking, each `{ index, depthM, reason: 'poor'|'checksum', passes }`.
 */
export function surveyConcerns ({ survey, rows }, previousRows) {
  const hasUnusualChecksum = unusualChecksumTest(rows, indexPreviousSurvey(previousRows))

  const depths = rows.flatMap(row => {
    const place = { index: row.index, depthM: row.depthM }
    const poorPasses = PASSES.filter(pass => row[pass]?.quality === 'poor')
    if (poorPasses.length > 0) return [{ ...place, reason: 'poor', passes: poorPasses }]
    return hasUnusualChecksum(row) ? [{ ...place, reason: 'checksum', passes: PASSES }] : []
  })

  return { mistakes: listUnresolvedMistakes(survey.runMemory ?? {}), depths: depths.reverse() }
}

function listUnresolvedMistakes ({ overruled = [], suspects = [] }) {
  const isCovered = ({ pass, fromIndex }) => overruled.some(mistake => mistake.pass === pass && mistake.fromIndex <= fromIndex)
  const suspectRanges = suspects.map(({ indexes, ...warning }) => ({ ...warning, fromIndex: indexes[0], toIndex: indexes.at(-1) }))
  return [...overruled, ...suspectRanges.filter(range => !isCovered(range))]
}
