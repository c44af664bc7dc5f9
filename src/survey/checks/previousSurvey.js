import { wholeMillimetres } from '../../tools/units'
import { AXES, CHECKSUM_LIMIT_DEG, checksumOf, medianPair } from '../checksums'
import { hasBothPasses } from '../model'
import { combinedTilt } from '../profiles'

/**
 * The hole's latest complete survey, made ready for looking up by depth. Null without one.
 * `at(depthM)` gives `{ row, tilt, checksum, isSound }`; a depth is not sound where that survey's own checksum was off.
 */
export function indexPreviousSurvey (rows) {
  const usable = rows?.filter(hasBothPasses) ?? []
  if (usable.length === 0) return null

  const usualChecksum = medianPair(usable.map(checksumOf))
  const depths = new Map(usable.map(row => {
    const checksum = checksumOf(row)
    const isSound = AXES.every(axis => Math.abs(checksum[axis] - usualChecksum[axis]) <= CHECKSUM_LIMIT_DEG)
    return [wholeMillimetres(row.depthM), { row, tilt: combinedTilt(row), checksum, isSound }]
  }))

  return { bias: { a: usualChecksum.a / 2, b: usualChecksum.b / 2 }, at: depthM => depths.get(wholeMillimetres(depthM)) }
}
