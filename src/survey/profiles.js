import { sineOf, wholeMillimetres } from '../tools/units'
import { hasBothPasses } from './model'

/**
 * @typedef {{ survey: import('./model').Survey, rows: import('./model').DepthRow[] }} SurveyRecord
 * @typedef {{ a: number, b: number }} AxisPair
 * @typedef {{ depthM: number, incremental: AxisPair, cumulative: AxisPair }} ProfilePoint In millimetres.
 */

/** @returns {AxisPair} Degrees, with the probe's bias cancelled. The row needs both passes. */
export function combinedTilt (row) {
  return { a: (row[0].tiltADeg - row[180].tiltADeg) / 2, b: (row[0].tiltBDeg - row[180].tiltBDeg) / 2 }
}

/** @returns {ProfilePoint[]} The casing's shape at the depths that have both passes, deepest first. */
export function displacementProfile ({ survey, rows }) {
  return sumFromBottom(rows.filter(hasBothPasses).map(leanAt), survey.wheelbaseM, survey.intervalM)
}

/**
 * Differences are taken depth by depth and only then summed. Subtracting two separate sums would
 * show the casing's lean at the missing depths as movement.
 * @returns {{ points: ProfilePoint[], depthsLeftOut: number[] }} Points deepest first; depths left out from the top down.
 */
export function changeFromBaseline (current, baseline) {
  const keyOf = row => wholeMillimetres(row.depthM)
  const baselineRows = new Map(baseline.rows.filter(hasBothPasses).map(row => [keyOf(row), row]))
  const common = current.rows.filter(row => hasBothPasses(row) && baselineRows.has(keyOf(row)))

  const changes = common.map(row => {
    const now = leanAt(row)
    const before = leanAt(baselineRows.get(keyOf(row)))
    return { depthM: row.depthM, a: now.a - before.a, b: now.b - before.b }
  })

  const leftOut = new Map([...baseline.rows, ...current.rows].map(row => [keyOf(row), row.depthM]))
  common.forEach(row => leftOut.delete(keyOf(row)))

  return {
    points: sumFromBottom(changes, current.survey.wheelbaseM, commonSpacingM(current, baseline)),
    depthsLeftOut: [...leftOut.values()].sort((a, b) => a - b)
  }
}

/**
 * A survey's shape for drawing beside the baseline's: the baseline's profile plus the change from it. It equals the survey's own
 * profile when both have the same depths, and otherwise keeps the gap between the two curves equal to the ground's movement.
 */
export function overlaidOnBaseline (changes, baselineProfile) {
  const baselineAt = new Map(baselineProfile.map(point => [wholeMillimetres(point.depthM), point.cumulative]))
  return changes.map(({ depthM, cumulative }) => {
    const { a, b } = baselineAt.get(wholeMillimetres(depthM))
    return { depthM, cumulative: { a: a + cumulative.a, b: b + cumulative.b } }
  })
}

/** @returns {ProfilePoint|null} The point furthest from zero; of equals, the deepest. */
export function largestOf (points, measure, axis) {
  const size = point => Math.abs(point[measure][axis])
  return points.reduce((largest, point) => !largest || size(point) > size(largest) ? point : largest, null)
}

function leanAt (row) {
  const { a, b } = combinedTilt(row)
  return { depthM: row.depthM, a: sineOf(a), b: sineOf(b) }
}

// A reading spans one wheelbase but stands for one spacing of casing.
function sumFromBottom (leans, wheelbaseM, spacingM) {
  let cumulative = { a: 0, b: 0 }
  return leans.map(({ depthM, a, b }) => {
    cumulative = { a: cumulative.a + a * spacingM * 1000, b: cumulative.b + b * spacingM * 1000 }
    return { depthM, incremental: { a: a * wheelbaseM * 1000, b: b * wheelbaseM * 1000 }, cumulative }
  })
}

// Measured on the two grids, not on the readings, so that a skipped depth doesn't widen it.
function commonSpacingM (current, baseline) {
  const baselineGrid = new Set(baseline.rows.map(row => wholeMillimetres(row.depthM)))
  const [first, second] = current.rows.filter(row => baselineGrid.has(wholeMillimetres(row.depthM)))
  return second ? (second.index - first.index) * current.survey.intervalM : Math.max(current.survey.intervalM, baseline.survey.intervalM)
}
