import { roundTo } from '../tools/numbers'
import { ANGLE_DECIMALS } from './model'
import { WINDOW_MS } from './sampleWindow'
import { fitLine, mean, median, standardDeviation } from './statistics'

const CLIP_SIGMAS = 2
const MAX_REJECTED_SHARE = 0.3

/** The most that a steady signal may drift across a window. σ alone would pass a probe that is still creeping. */
export const DRIFT_LIMIT_DEG = 0.0019

/**
 * @typedef {object} Measurement
 * @property {object} values A Reading's tilts, σ, counts, quality and temperature.
 * @property {number} driftDeg The fitted change across the window, on the axis where it is larger.
 * @property {boolean} isSettling The drift is beyond what noise could explain.
 * @property {'noisy'|'moved'|null} cause Why the quality is less than good.
 */

/** @returns {Measurement} */
export function measure (samples, thresholds) {
  const a = filterAxis(samples, 'tiltADeg')
  const b = filterAxis(samples, 'tiltBDeg')
  const worse = a.std >= b.std ? a : b

  const rejectedCount = samples.filter(sample => !a.isKept(sample) || !b.isKept(sample)).length
  const isTorn = rejectedCount / samples.length > MAX_REJECTED_SHARE
  const quality = isTorn ? 'poor' : qualityOf(worse.std, thresholds)

  // Noise shows between neighbouring samples; movement shows only across the window.
  const hasMoved = isTorn || worse.neighbourNoise < worse.std / 2

  return {
    values: {
      tiltADeg: a.tilt,
      tiltBDeg: b.tilt,
      stdA: a.std,
      stdB: b.std,
      sampleCount: samples.length,
      rejectedCount,
      quality,
      tempC: roundTo(mean(samples.map(sample => sample.tempC)), 2)
    },
    driftDeg: Math.max(a.drift, b.drift),
    isSettling: [a, b].some(axis => axis.drift > DRIFT_LIMIT_DEG + 3 * axis.driftError),
    cause: quality === 'good' ? null : hasMoved ? 'moved' : 'noisy'
  }
}

export function qualityOf (stdDeg, { goodStdDeg, fairStdDeg }) {
  if (stdDeg <= goodStdDeg) return 'good'
  return stdDeg <= fairStdDeg ? 'fair' : 'poor'
}

function filterAxis (samples, field) {
  const values = samples.map(sample => sample[field])
  const centre = median(values)
  const std = standardDeviation(values)
  const isKept = sample => Math.abs(sample[field] - centre) <= CLIP_SIGMAS * std
  const kept = samples.filter(isKept)

  // Fitted to the kept samples, so that a lone spike doesn't pass for drift.
  const { slope, slopeError } = fitLine(kept.map(sample => [(sample.t - samples[0].t) / WINDOW_MS, sample[field]]))

  return {
    tilt: roundTo(mean(kept.map(sample => sample[field])), ANGLE_DECIMALS),
    std: roundTo(std, ANGLE_DECIMALS),
    isKept,
    drift: Math.abs(slope),
    driftError: slopeError,
    neighbourNoise: standardDeviation(values.slice(1).map((value, index) => value - values[index])) / Math.SQRT2
  }
}
