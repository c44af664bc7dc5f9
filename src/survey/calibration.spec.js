import { calibrationDates, calibrationVerdict, gateObstacle, worseFlag } from './calibration'

const TODAY = '2027-03-01'

describe('calibrationVerdict', () => {
  it.each([
    ['2027-04-01', 'ok', 31],
    ['2027-03-31', 'due', 30],
    ['2027-03-01', 'due', 0],
    ['2027-02-28', 'expired', -1]
  ])('for a due date of %s is %s with %d days left', (calibrationDue, flag, daysLeft) => {
    expect(calibrationVerdict({ calibrationDate: '2026-03-01', calibrationDue }, TODAY)).toEqual({ flag, daysLeft })
  })

  it.each([
    ['no due date', '2026-03-01', null],
    ['an invalid due date', '2026-03-01', '2027-02-30'],
    ['no calibration date', null, '2027-09-01'],
    ['a calibration date of tomorrow', '2027-03-02', '2027-09-01'],
    ['a calibration date after the due date', '2027-10-01', '2027-09-01']
  ])('is unknown with %s', (_, calibrationDate, calibrationDue) => {
    expect(calibrationVerdict({ calibrationDate, calibrationDue }, TODAY).flag).toBe('unknown')
  })

  it('accepts a calibration date of today', () => {
    expect(calibrationVerdict({ calibrationDate: TODAY, calibrationDue: '2028-03-01' }, TODAY).flag).toBe('ok')
  })

  it('is expired, not unknown, when the due date has passed and the calibration date is missing', () => {
    expect(calibrationVerdict({ calibrationDate: null, calibrationDue: '2027-01-01' }, TODAY).flag).toBe('expired')
  })
})

describe('calibrationDates', () => {
  const certificate = { calibrationDate: '2027-01-01', calibrationDue: '2028-01-01' }

  it('uses the certificate when the probe sends no dates', () => {
    expect(calibrationDates({ calibrationDate: null, calibrationDue: null }, certificate))
      .toEqual({ ...certificate, calibrationTyped: true })
  })

  it('ignores the certificate when the probe sends dates', () => {
    const sentDates = { calibrationDate: '2025-01-01', calibrationDue: '2026-01-01' }
    expect(calibrationDates(sentDates, certificate)).toEqual({ ...sentDates, calibrationTyped: false })
  })
})

describe('worseFlag', () => {
  it.each([['ok', 'due', 'due'], ['expired', 'ok', 'expired'], ['due', 'unknown', 'unknown']])('of %s and %s is %s', (a, b, expected) => {
    expect(worseFlag(a, b)).toBe(expected)
  })
})

describe('gateObstacle', () => {
  it.each([
    ['ok', null], ['due', null], ['expired', 'calibration'], ['unknown', 'calibration']
  ])('for a new survey with flag %s is %s', (flag, expected) => {
    expect(gateObstacle({ serial: 'P1', flag })).toBe(expected)
  })

  it('admits an expired probe to a survey that has recordAnyway', () => {
    expect(gateObstacle({ serial: 'P1', flag: 'expired' }, { probeSerial: 'P1', recordAnyway: true })).toBeNull()
  })

  it('rejects a probe whose serial differs from the survey\'s', () => {
    expect(gateObstacle({ serial: 'P2', flag: 'ok' }, { probeSerial: 'P1', recordAnyway: true })).toBe('different-probe')
  })
})
