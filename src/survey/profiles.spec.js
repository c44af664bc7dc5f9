import fc from 'fast-check'

import { depthRows } from './model'
import { changeFromBaseline, combinedTilt, displacementProfile, largestOf, overlaidOnBaseline } from './profiles'

/** `sines` holds sin θ on axis A from the bottom up, or null where the 180° pass was skipped. B leans half as far the other way. */
function recordOf (sines, { bottomDepthM = 6, intervalM = 0.5, wheelbaseM = 0.5, biasDeg = 0.03 } = {}) {
  const survey = { topDepthM: bottomDepthM - (sines.length - 1) * intervalM, bottomDepthM, intervalM, wheelbaseM }
  const tilt = sine => Math.asin(sine) * 180 / Math.PI + biasDeg
  const entries = sines.flatMap((sine, index) => {
    const depthM = bottomDepthM - index * intervalM
    const reading = (pass, lean) => ({ pass, depthM, tiltADeg: tilt(lean), tiltBDeg: tilt(-lean / 2) })
    return sine === null ? [reading(0, 0.3), { pass: 180, depthM, skipReason: '' }] : [reading(0, sine), reading(180, -sine)]
  })
  return { survey, rows: depthRows(survey, entries) }
}

const near = values => values.map(value => expect.closeTo(value, 8))
const series = (points, kind, axis = 'a') => points.map(point => point[kind][axis])
const depthsOf = points => points.map(point => point.depthM)

describe('combinedTilt', () => {
  it('is half the difference of the passes', () => {
    expect(combinedTilt({ 0: { tiltADeg: 1.25, tiltBDeg: -0.5 }, 180: { tiltADeg: -0.75, tiltBDeg: 1 } })).toEqual({ a: 1, b: -0.75 })
  })
})

describe('displacementProfile', () => {
  it('sums L·sin θ from the bottom, each depth’s own included', () => {
    const points = displacementProfile(recordOf([0.01, 0.5, -0.02]))
    expect(depthsOf(points)).toEqual([6, 5.5, 5])
    expect(series(points, 'incremental')).toEqual(near([5, 250, -10]))
    expect(series(points, 'cumulative')).toEqual(near([5, 255, 245]))
    expect(series(points, 'cumulative', 'b')).toEqual(near([-2.5, -127.5, -122.5]))
  })

  it('lets each reading stand for one interval of casing', () => {
    const points = displacementProfile(recordOf([0.01, 0.01], { intervalM: 1 }))
    expect(series(points, 'incremental')).toEqual(near([5, 5]))
    expect(series(points, 'cumulative')).toEqual(near([10, 20]))
  })

  it('leaves out a depth that lacks a pass', () => {
    const points = displacementProfile(recordOf([0.01, null, 0.02]))
    expect(depthsOf(points)).toEqual([6, 5])
    expect(series(points, 'cumulative')).toEqual(near([5, 15]))
  })
})

describe('changeFromBaseline', () => {
  it('shows a shear as a step that all depths above it share', () => {
    const { points, depthsLeftOut } = changeFromBaseline(recordOf([0.1, 0.108, 0.1]), recordOf([0.1, 0.1, 0.1]))
    expect(series(points, 'incremental')).toEqual(near([0, 4, 0]))
    expect(series(points, 'cumulative')).toEqual(near([0, 4, 4]))
    expect(depthsLeftOut).toEqual([])
  })

  it('lists the depths that either survey lacks', () => {
    const blocked = recordOf([0.1, 0.1, 0.102, 0.1], { bottomDepthM: 5.5 })
    const { points, depthsLeftOut } = changeFromBaseline(blocked, recordOf([0.1, 0.1, null, 0.1]))
    expect(depthsLeftOut).toEqual([4, 5, 6])
    expect(series(points, 'cumulative')).toEqual(near([0, 1]))
  })

  it('shows no movement in a still hole, whatever its lean, the bias and the depths skipped', () => {
    const depth = fc.record({ sine: fc.double({ min: -0.5, max: 0.5, noNaN: true }), skippedIn: fc.constantFrom('', 'now', 'before') })
    const bias = fc.double({ min: -1, max: 1, noNaN: true })
    fc.assert(fc.property(fc.array(depth, { minLength: 2, maxLength: 13 }), bias, (depths, biasDeg) => {
      const sinesIn = visit => depths.map(({ sine, skippedIn }) => skippedIn === visit ? null : sine)
      const { points } = changeFromBaseline(recordOf(sinesIn('now'), { biasDeg }), recordOf(sinesIn('before')))
      expect(series(points, 'cumulative')).toEqual(near(depths.filter(({ skippedIn }) => !skippedIn).map(() => 0)))
    }))
  })

  it.each([
    [1, 0.5, [6, 5, 4, 3], [2, 4, 6, 8]],
    [0.5, 1, [6, 5, 4, 3], [2, 4, 6, 8]],
    [0.5, 0.75, [6, 4.5, 3], [3, 6, 9]]
  ])('weights %d m steps against %d m steps by the spacing of their common depths', (intervalM, baselineIntervalM, depths, change) => {
    const leaning = (sine, stepM) => recordOf(Array(3 / stepM + 1).fill(sine), { intervalM: stepM })
    const { points } = changeFromBaseline(leaning(0.012, intervalM), leaning(0.01, baselineIntervalM))
    expect(depthsOf(points)).toEqual(depths)
    expect(series(points, 'cumulative')).toEqual(near(change))
  })

  it('does not take a skipped depth for a wider spacing', () => {
    const { points } = changeFromBaseline(recordOf([0.002, null, 0.002]), recordOf([0, 0, 0]))
    expect(series(points, 'cumulative')).toEqual(near([1, 2]))
  })

  it('has no points when no depth is common', () => {
    expect(changeFromBaseline(recordOf([0, 0], { bottomDepthM: 5.75 }), recordOf([0, 0])))
      .toEqual({ points: [], depthsLeftOut: [5.25, 5.5, 5.75, 6] })
  })
})

describe('overlaidOnBaseline', () => {
  it('coincides with the baseline when the casing is blocked but has not moved', () => {
    const baseline = recordOf([0.02, 0.01, 0.04])
    const { points } = changeFromBaseline(recordOf([null, 0.01, 0.04]), baseline)
    expect(series(overlaidOnBaseline(points, displacementProfile(baseline)), 'cumulative')).toEqual(near([15, 35]))
  })
})

describe('largestOf', () => {
  const points = [1, -7, 7, 3].map((a, index) => ({ depthM: 9 - index, cumulative: { a, b: index } }))

  it.each([['a', 8], ['b', 6]])('on axis %s is the deepest point with the largest absolute value', (axis, expectedDepthM) => {
    expect(largestOf(points, 'cumulative', axis).depthM).toBe(expectedDepthM)
  })

  it('is null without points', () => {
    expect(largestOf([], 'cumulative', 'a')).toBeNull()
  })
})
