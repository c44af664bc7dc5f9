import { roundTo } from '../tools/numbers'
import { wholeMillimetres } from '../tools/units'

/**
 * @typedef {{ topDepthM: number, bottomDepthM: number, intervalM: number }} Geometry A borehole or a survey.
 * Its depths are numbered in the order they are read: index 0 is the bottom.
 */

export const TARGET_TOLERANCE_M = 0.05

export function depthCount ({ topDepthM, bottomDepthM, intervalM }) {
  return Math.round((bottomDepthM - topDepthM) / intervalM) + 1
}

export function depthAt ({ bottomDepthM, intervalM }, index) {
  return Math.max(0, roundTo(bottomDepthM - index * intervalM, 6))
}

/** The index of the nearest depth on the grid, which may lie beyond either end. */
export function indexOfDepth ({ bottomDepthM, intervalM }, depthM) {
  return roundTo((bottomDepthM - depthM) / intervalM, 0)
}

/** The deepest depth on the grid that a probe stopped at `depthM` can still be read at. */
export function firstIndexAtOrAbove (geometry, depthM) {
  const nearest = indexOfDepth(geometry, depthM)
  return wholeMillimetres(depthAt(geometry, nearest)) > wholeMillimetres(depthM) ? nearest + 1 : nearest
}

export function isOnTarget (depthM, targetM) {
  return Math.abs(wholeMillimetres(depthM) - wholeMillimetres(targetM)) <= wholeMillimetres(TARGET_TOLERANCE_M)
}
