import { depthAt, depthCount, firstIndexAtOrAbove, isOnTarget } from './depths'

const GEOMETRY = { topDepthM: 0, bottomDepthM: 2, intervalM: 0.5 }

describe('the depth grid', () => {
  it('includes both the top and the bottom depth', () => {
    expect(depthCount(GEOMETRY)).toBe(5)
  })

  it('starts at the bottom', () => {
    expect([0, 1, 4].map(index => depthAt(GEOMETRY, index))).toEqual([2, 1.5, 0])
  })

  it('accumulates no rounding error over 2–100 ft at 2 ft', () => {
    expect(depthAt({ topDepthM: 0.6096, bottomDepthM: 30.48, intervalM: 0.6096 }, 49)).toBe(0.6096)
  })
})

describe('firstIndexAtOrAbove', () => {
  it.each([[1.5, 1], [1.9, 1], [1.499, 2]])('maps %d m to index %d', (depthM, expected) => {
    expect(firstIndexAtOrAbove(GEOMETRY, depthM)).toBe(expected)
  })
})

describe('isOnTarget', () => {
  it.each([[24.55, true], [24.45, true], [24.551, false], [24.449, false]])('at %d m for a 24.5 m target is %s', (depthM, expected) => {
    expect(isOnTarget(depthM, 24.5)).toBe(expected)
  })
})
