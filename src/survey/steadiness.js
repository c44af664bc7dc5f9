import { DRIFT_LIMIT_DEG, measure } from './filter'
import { fullness, isReadable } from './sampleWindow'

const PATIENCE_MS = 8000
const FEWEST_TO_JUDGE = 5

export function isSteady ({ values, driftDeg }) {
  return values.quality === 'good' && driftDeg <= DRIFT_LIMIT_DEG
}

export function hasWaitedTooLong (window) {
  return window.waitedMs >= PATIENCE_MS
}

/** The window's measurement once it is steady, or as it stands after 8 s of waiting. Null until then. */
export function measureWhenSteady (window, thresholds) {
  if (!isReadable(window)) return null
  const measurement = measure(window.samples, thresholds)
  return isSteady(measurement) || hasWaitedTooLong(window) ? measurement : null
}

/** For the stability bar: from 0 to 1, and 1 only when the window is steady. */
export function stabilityLevel (window, thresholds) {
  if (window.samples.length < FEWEST_TO_JUDGE) return 0
  const measurement = measure(window.samples, thresholds)
  if (isReadable(window) && isSteady(measurement)) return 1

  const { stdA, stdB } = measurement.values
  const excess = Math.max(1, Math.max(stdA, stdB) / thresholds.goodStdDeg, measurement.driftDeg / DRIFT_LIMIT_DEG)
  // Ringing dies away exponentially, so on a log scale the bar fills evenly.
  return 0.9 * fullness(window) * Math.max(0.1, 1 - Math.log10(excess) / 2)
}
