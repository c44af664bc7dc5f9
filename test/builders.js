import { depthRows } from '../src/survey'

export const SAMPLE_PERIOD_MS = 50

/** One sample for each value in `tiltsA`, at 20 Hz from `startMs`. `tiltsB` defaults to zeros. */
export function buildSamples (tiltsA, { tiltsB = [], startMs = 0, periodMs = SAMPLE_PERIOD_MS } = {}) {
  return tiltsA.map((tiltADeg, index) => ({
    type: 'sample',
    tiltADeg,
    tiltBDeg: tiltsB[index] ?? 0,
    tempC: 11.4,
    t: startMs + index * periodMs
  }))
}

export function buildSeries (length, getValue) {
  return Array.from({ length }, (_, index) => getValue(index))
}

/** `length` values that alternate between `mean + amplitude` and `mean - amplitude`. */
export function buildSquareWave (length, mean, amplitude) {
  return buildSeries(length, index => index % 2 === 0 ? mean + amplitude : mean - amplitude)
}

export function buildReading (overrides) {
  return {
    pass: 0,
    depthM: 0,
    tiltADeg: 0,
    tiltBDeg: 0,
    stdA: 0.001,
    stdB: 0.001,
    sampleCount: 40,
    rejectedCount: 0,
    quality: 'good',
    retakes: 0,
    manual: false,
    reelDepthM: null,
    tempC: 11.4,
    takenAt: '2027-01-07T09:15:00.000+01:00',
    ...overrides
  }
}

/**
 * The rows of an unbiased survey at 0.5 m intervals whose top depth is 0.5 m.
 * @param {[number, number][]} casingTilts `[a, b]` in degrees for each depth, deepest first.
 */
export function buildRows (casingTilts) {
  const geometry = { topDepthM: 0.5, bottomDepthM: casingTilts.length / 2, intervalM: 0.5 }
  return depthRows(geometry, []).map(({ index, depthM }) => {
    const [a, b] = casingTilts[index]
    return {
      index,
      depthM,
      0: buildReading({ pass: 0, depthM, tiltADeg: a, tiltBDeg: b }),
      180: buildReading({ pass: 180, depthM, tiltADeg: -a, tiltBDeg: -b })
    }
  })
}

/** A 5 m casing whose tilt differs by at least 0.15° between adjacent depths. */
export const CASING_TILTS = [
  [0.8, -0.3], [0.6, -0.45], [0.95, -0.2], [0.7, -0.4], [0.5, -0.25],
  [0.85, -0.5], [0.65, -0.3], [0.9, -0.15], [0.55, -0.35], [0.75, -0.55]
]
