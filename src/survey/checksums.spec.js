import { CHECKSUM_LIMIT_DEG, checksumOf, checksumSpread } from './checksums'

const rowOf = ([a, b], index, leanDeg = 2) => ({
  index,
  depthM: 20 - index,
  0: { tiltADeg: leanDeg + a, tiltBDeg: b - leanDeg },
  180: { tiltADeg: -leanDeg, tiltBDeg: leanDeg }
})
const rowsOf = checksums => checksums.map((pair, index) => rowOf(pair, index))
const usual = count => Array(count).fill([0.06, -0.03])
const outliers = rows => checksumSpread(rows).points.filter(point => point.outlying.length).map(point => [point.depthM, point.outlying])

describe('checksumOf', () => {
  it('is the sum of the passes', () => {
    expect(checksumOf({ 0: { tiltADeg: 1.25, tiltBDeg: -0.5 }, 180: { tiltADeg: -0.75, tiltBDeg: 0.25 } })).toEqual({ a: 0.5, b: -0.25 })
  })

  it('has a limit of 1 mm over a 0.5 m wheelbase', () => {
    expect(500 * Math.sin(CHECKSUM_LIMIT_DEG * Math.PI / 180)).toBeCloseTo(1, 2)
  })
})

describe('checksumSpread', () => {
  it('gives each axis its mean and sample σ', () => {
    const { a, b } = checksumSpread(rowsOf([[0.25, -1], [0.5, 0], [0.75, 1]]))
    expect({ a, b }).toEqual({ a: { mean: 0.5, sigma: 0.25 }, b: { mean: 0, sigma: 1 } })
  })

  it('leaves out depths that lack a pass', () => {
    const [first, skipped, unread] = rowsOf([[0.25, 0], [9, 9], [9, 9]])
    const { a, points } = checksumSpread([first, { ...skipped, 0: { skipReason: '' } }, { ...unread, 180: null }])
    expect(points).toEqual([{ index: 0, depthM: 20, a: 0.25, b: 0, outlying: [] }])
    expect(a).toEqual({ mean: 0.25, sigma: 0 })
  })

  // One odd value among n lies (n − 1)/√n σ from the mean: 2.85σ among ten, and 3.02σ among eleven.
  it('marks a depth only beyond 3σ', () => {
    expect(outliers(rowsOf([[0.9, -0.03], ...usual(9)]))).toEqual([])
    expect(outliers(rowsOf([[0.9, -0.03], ...usual(10)]))).toEqual([[20, ['a']]])
  })

  it('judges the axes apart, on both sides of the mean', () => {
    expect(outliers(rowsOf([[-0.9, -0.03], [0.06, 0.4], ...usual(18)]))).toEqual([[20, ['a']], [19, ['b']]])
  })

  it('does not mark rounding dust among equal checksums', () => {
    const rows = usual(20).map((pair, index) => rowOf(pair, index, index ? 0 : 33.3))
    expect(checksumOf(rows[0]).a).not.toBe(checksumOf(rows[1]).a)
    expect(outliers(rows)).toEqual([])
  })
})
