import { boreholeProblems, certificateProblems, siteProblems, thresholdProblems } from './validation'

const VALID_BOREHOLE = { code: 'BH-1', topDepthM: 0, bottomDepthM: 10, intervalM: 0.5, wheelbaseM: 0.5, a0AzimuthDeg: 0, notes: '' }

function getProblemCodes (problems) {
  return Object.fromEntries(Object.entries(problems).filter(([, problem]) => problem).map(([field, { code }]) => [field, code]))
}

describe('boreholeProblems', () => {
  const validateBorehole = overrides => getProblemCodes(boreholeProblems({ ...VALID_BOREHOLE, ...overrides }, ['BH-2']))

  it.each([
    {},
    { bottomDepthM: 1000, intervalM: 0.25 },
    { intervalM: 2, wheelbaseM: 1, a0AzimuthDeg: 359 },
    { bottomDepthM: 10.001 },
    { bottomDepthM: 9.9, intervalM: 0.3 },
    { topDepthM: 0.6096, bottomDepthM: 30.48, intervalM: 0.6096 }
  ])('accepts %j', overrides => {
    expect(validateBorehole(overrides)).toEqual({})
  })

  it.each([
    [{ code: '' }, { code: 'required' }],
    [{ code: ' bh-2 ' }, { code: 'code-taken' }],
    [{ code: 'x'.repeat(41) }, { code: 'too-long' }],
    [{ topDepthM: -0.5 }, { topDepthM: 'out-of-range' }],
    [{ topDepthM: 10 }, { bottomDepthM: 'not-below-top' }],
    [{ bottomDepthM: 1000.5 }, { bottomDepthM: 'out-of-range' }],
    [{ bottomDepthM: 10.002 }, { intervalM: 'uneven-steps' }],
    [{ bottomDepthM: 0.001 }, { intervalM: 'uneven-steps' }],
    [{ intervalM: 0.3 }, { intervalM: 'uneven-steps' }],
    [{ intervalM: 0.2 }, { intervalM: 'out-of-range' }],
    [{ wheelbaseM: 1.1 }, { wheelbaseM: 'out-of-range' }],
    [{ a0AzimuthDeg: 360 }, { a0AzimuthDeg: 'out-of-range' }]
  ])('rejects %j with %j', (overrides, expected) => {
    expect(validateBorehole(overrides)).toEqual(expected)
  })
})

describe('siteProblems', () => {
  it('accepts a name of 80 and notes of 2,000 characters', () => {
    expect(getProblemCodes(siteProblems({ name: 'x'.repeat(80), notes: 'x'.repeat(2000) }))).toEqual({})
  })

  it('rejects a name of 81 and notes of 2,001 characters', () => {
    expect(getProblemCodes(siteProblems({ name: 'x'.repeat(81), notes: 'x'.repeat(2001) })))
      .toEqual({ name: 'too-long', notes: 'too-long' })
  })
})

describe('thresholdProblems', () => {
  it('rejects goodStdDeg equal to fairStdDeg', () => {
    expect(getProblemCodes(thresholdProblems({ goodStdDeg: 0.01, fairStdDeg: 0.01 }))).toEqual({ goodStdDeg: 'good-not-below-fair' })
  })
})

describe('certificateProblems', () => {
  it.each([
    ['2026-09-01', '2027-09-01', {}],
    ['2027-01-08', '2027-09-01', { calibrationDate: 'in-the-future' }],
    ['2026-09-01', '2026-08-31', { calibrationDue: 'due-before-calibration' }],
    ['01/09/2026', '2027-09-01', { calibrationDate: 'not-a-date' }]
  ])('for %s to %s reports %j', (calibrationDate, calibrationDue, expected) => {
    expect(getProblemCodes(certificateProblems({ calibrationDate, calibrationDue }, '2027-01-07'))).toEqual(expected)
  })
})
