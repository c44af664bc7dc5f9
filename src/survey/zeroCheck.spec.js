import { buildReading } from '../../test/builders'
import { judgeZeroCheck, looksUnturned } from './zeroCheck'

const NOW = '2027-01-07T09:00:00.000+01:00'

function buildReadingPair (checksumA, checksumB = 0) {
  return {
    0: buildReading({ tiltADeg: 0.8, tiltBDeg: -0.3 }),
    180: buildReading({ tiltADeg: checksumA - 0.8, tiltBDeg: checksumB + 0.3 })
  }
}

const buildEarlierCheck = (takenAt, checksumA) => ({ takenAt, checksum: { a: checksumA, b: 0 } })

describe('judgeZeroCheck', () => {
  it.each([
    [0.115, 'pass'], [0.116, 'watch'], [-0.116, 'watch'], [0.229, 'watch'], [0.23, 'fail'], [-0.23, 'fail']
  ])('judges an A checksum of %d° as %s', (checksumA, expected) => {
    expect(judgeZeroCheck(buildReadingPair(checksumA), [], NOW).result).toBe(expected)
  })

  it('applies the limits to axis B', () => {
    expect(judgeZeroCheck(buildReadingPair(0, 0.3), [], NOW).result).toBe('fail')
  })

  it.each([[0.067, 'pass'], [0.068, 'watch']])('judges %d° as %s when yesterday\'s checksum was 0.01°', (checksumA, expected) => {
    const history = [buildEarlierCheck('2027-01-06T17:00:00.000+01:00', 0.01)]
    expect(judgeZeroCheck(buildReadingPair(checksumA), history, NOW).result).toBe(expected)
  })

  it('still reports a shift when the check is repeated on the same day', () => {
    const history = [buildEarlierCheck('2027-01-06T17:00:00.000+01:00', 0.01), buildEarlierCheck('2027-01-07T08:55:00.000+01:00', 0.1)]
    expect(judgeZeroCheck(buildReadingPair(0.1), history, NOW).reason).toBe('shifted')
  })

  it('reports the larger σ of the two readings as the noise of each axis', () => {
    const readings = { 0: buildReading({ stdA: 0.003, stdB: 0.001 }), 180: buildReading({ stdA: 0.001, stdB: 0.002 }) }
    expect(judgeZeroCheck(readings, [], NOW).noise).toEqual({ a: 0.003, b: 0.002 })
  })
})

describe('looksUnturned', () => {
  const buildRepeatedPair = tiltADeg => ({ 0: buildReading({ tiltADeg }), 180: buildReading({ tiltADeg }) })

  it('is true when the second reading repeats a clear tilt', () => {
    expect(looksUnturned(buildRepeatedPair(0.8))).toBe(true)
  })

  it('is false near the vertical', () => {
    expect(looksUnturned(buildRepeatedPair(0.02))).toBe(false)
  })

  it('is false for a turned probe with a large bias', () => {
    expect(looksUnturned(buildReadingPair(0.4))).toBe(false)
  })
})
