import { AXES, CHECKSUM_LIMIT_DEG, checksumOf, medianPair } from '../checksums'
import { hasBothPasses } from '../model'

/**
 * Returns a test for rows whose checksum is far from this survey's median. With a previous survey the change since
 * then must be unusual too, so that a casing joint which always reads high stays quiet.
 */
export function unusualChecksumTest (rows, previous) {
  function changeAt (row) {
    const before = previous?.at(row.depthM)?.checksum
    const now = checksumOf(row)
    return before && { a: now.a - before.a, b: now.b - before.b }
  }

  const paired = rows.filter(hasBothPasses)
  const usual = medianPair(paired.map(checksumOf))
  const isFar = (pair, centre, axis) => Math.abs(pair[axis] - centre[axis]) > CHECKSUM_LIMIT_DEG
  let usualChange

  return row => hasBothPasses(row) && AXES.some(axis => {
    if (!isFar(checksumOf(row), usual, axis)) return false
    const change = changeAt(row)
    usualChange ??= medianPair(paired.map(changeAt).filter(Boolean))
    return !change || isFar(change, usualChange, axis)
  })
}
