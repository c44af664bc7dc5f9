import { PASSES } from '../model'
import { unusualChecksumTest } from './checksumCheck'
import { indexPreviousSurvey } from './previousSurvey'

/**
 * What is worth putting right before leaving the hole.
 * @returns {{ passes: import('./liveChecks').Warning[], depths: { index: number, depthM: number, reason: string, passes: number[] }[] }}
 *   `passes` holds the mistakes that the user went on with. `depths` run from the top down.
 */
export function surveyConcerns ({ survey, rows }, previousRows) {
  const { overruled = [], redo = [] } = survey.runMemory ?? {}
  const hasUnusualChecksum = unusualChecksumTest(rows, indexPreviousSurvey(previousRows))

  const depths = rows.flatMap(row => {
    const [reason, passes] = [
      ['missed-mark', redo.filter(place => place.index === row.index).map(place => place.pass)],
      ['poor', PASSES.filter(pass => row[pass]?.quality === 'poor')],
      ['checksum', hasUnusualChecksum(row) ? PASSES : []]
    ].find(([, affected]) => affected.length > 0) ?? []
    return reason ? [{ index: row.index, depthM: row.depthM, reason, passes }] : []
  })

  return { passes: overruled, depths: depths.reverse() }
}
