import { hasBothPasses } from './model'
import { mean, median, standardDeviation } from './statistics'

export const AXES = ['a', 'b']

/** 1 mm over a 0.5 m wheelbase. */
export const CHECKSUM_LIMIT_DEG = 0.115

/** 2 mm over a 0.5 m wheelbase. */
export const HIGH_CHECKSUM_DEG = 0.229

/** @returns {import('./profiles').AxisPair} Degrees. The row needs both passes. */
export function checksumOf (row) {
  return { a: row[0].tiltADeg + row[180].tiltADeg, b: row[0].tiltBDeg + row[180].tiltBDeg }
}

export function medianPair (pairs) {
  return { a: median(pairs.map(pair => pair.a)), b: median(pairs.map(pair => pair.b)) }
}

/** Every checksum, and per axis their mean and σ. A point's `outlying` lists the axes on which it is beyond 3σ. */
export function checksumSpread (rows) {
  const checksums = rows.filter(hasBothPasses).map(row => ({ index: row.index, depthM: row.depthM, ...checksumOf(row) }))
  const [a, b] = AXES.map(axis => {
    const values = checksums.map(checksum => checksum[axis])
    return { mean: mean(values), sigma: standardDeviation(values) }
  })
  const spread = { a, b }

  // Among equal checksums σ is rounding dust, and dust must not count as an outlier.
  const isOutlying = (point, axis) => Math.abs(point[axis] - spread[axis].mean) > 3 * spread[axis].sigma + 1e-9
  return { ...spread, points: checksums.map(point => ({ ...point, outlying: AXES.filter(axis => isOutlying(point, axis)) })) }
}
