import { newestFirst } from '../../tools/dates'
import { wholeMillimetres } from '../../tools/units'
import { TARGET_TOLERANCE_M } from '../depths'
import { PASSES } from '../model'

/**
 * @typedef {object} ReelHistory What a run needs to notice a reel that restarted, and so counts from zero again.
 * @property {number|null} lastEncoderM
 * @property {number|null} jumpToleranceM After a disconnection, the most that the next count may differ by. Otherwise null.
 * @property {{ fromM: number, toM: number }|null} depthJump A jump that the user has not yet confirmed or corrected.
 */

/** The history of a survey that has not been open since the app started, from what the survey has stored. */
export function restoreReelHistory ({ depthReference, intervalM }, rows) {
  const [lastReading] = rows.flatMap(row => PASSES.map(pass => row[pass]))
    .filter(entry => entry?.reelDepthM != null)
    .sort((a, b) => newestFirst(a.takenAt, b.takenAt))
  const lastDepthM = lastReading?.reelDepthM ?? depthReference?.markDepthM ?? null

  return {
    lastEncoderM: lastDepthM === null ? null : lastDepthM - (depthReference?.offsetM ?? 0),
    // The cable may have been pulled to the next depth after the last reading.
    jumpToleranceM: intervalM + 2 * TARGET_TOLERANCE_M,
    depthJump: null
  }
}

export function recordDisconnection (history) {
  return { ...history, jumpToleranceM: history.jumpToleranceM ?? TARGET_TOLERANCE_M }
}

export function clearDepthJump (history) {
  return { ...history, depthJump: null }
}

export function recordEncoder ({ lastEncoderM, jumpToleranceM, depthJump }, encoderM, offsetM) {
  const hasJumped = lastEncoderM !== null && jumpToleranceM !== null &&
    wholeMillimetres(Math.abs(encoderM - lastEncoderM)) > wholeMillimetres(jumpToleranceM)
  return {
    lastEncoderM: encoderM,
    jumpToleranceM: null,
    depthJump: hasJumped ? { fromM: lastEncoderM + offsetM, toM: encoderM + offsetM } : depthJump
  }
}
