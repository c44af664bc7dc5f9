import { roundTo } from '../tools/numbers'
import { AXES, CHECKSUM_LIMIT_DEG, checksumOf, HIGH_CHECKSUM_DEG } from './checksums'
import { ANGLE_DECIMALS } from './model'
import { combinedTilt } from './profiles'

const ZERO_SHIFT_DEG = 0.057
const SAME_TILT_DEG = 0.02

/**
 * @typedef {object} ZeroCheck
 * @property {string} takenAt
 * @property {import('./profiles').AxisPair} checksum Twice the probe's bias.
 * @property {import('./profiles').AxisPair} noise
 * @property {'pass'|'watch'|'fail'} result
 * @property {'high'|'shifted'|null} reason Why it is to be watched.
 */

/**
 * @param {{ 0: object, 180: object }} readings Taken at one fixed position.
 * @param {ZeroCheck[]} history This probe's earlier checks, oldest first.
 * @returns {ZeroCheck}
 */
export function judgeZeroCheck (readings, history, takenAt) {
  const sums = checksumOf(readings)
  const checksum = { a: roundTo(sums.a, ANGLE_DECIMALS), b: roundTo(sums.b, ANGLE_DECIMALS) }
  const noise = { a: Math.max(readings[0].stdA, readings[180].stdA), b: Math.max(readings[0].stdB, readings[180].stdB) }

  const dayOf = timestamp => timestamp.slice(0, 10)
  const earlier = history.filter(check => dayOf(check.takenAt) < dayOf(takenAt)).at(-1)
  const isBeyond = (limit, from = { a: 0, b: 0 }) =>
    AXES.some(axis => roundTo(Math.abs(checksum[axis] - from[axis]), ANGLE_DECIMALS) > limit)

  const check = { takenAt, checksum, noise, reason: null }
  if (isBeyond(HIGH_CHECKSUM_DEG)) return { ...check, result: 'fail' }
  if (isBeyond(CHECKSUM_LIMIT_DEG)) return { ...check, result: 'watch', reason: 'high' }
  if (earlier && isBeyond(ZERO_SHIFT_DEG, earlier.checksum)) return { ...check, result: 'watch', reason: 'shifted' }
  return { ...check, result: 'pass' }
}

/** The second reading repeats the first where it should mirror it. Near the vertical the two can't be told apart. */
export function looksUnturned (readings) {
  const tilt = combinedTilt(readings)
  const checksum = checksumOf(readings)
  return AXES.every(axis => Math.abs(tilt[axis]) < SAME_TILT_DEG) && AXES.some(axis => Math.abs(checksum[axis]) > CHECKSUM_LIMIT_DEG)
}
