import { formatDate, formatDateTime, newestFirst, parseDateOnly } from './dates'

describe('parseDateOnly', () => {
  it.each([undefined, null, '', '2027-02-30', '2027-1-7', '07/01/2027'])('is invalid for %j', text => {
    expect(parseDateOnly(text).isValid()).toBe(false)
  })
})

describe('formatDateTime', () => {
  it('uses the UTC offset of the timestamp', () => {
    expect(formatDateTime('2027-01-07T23:30:00.000-08:00')).toBe('7 Jan 2027, 23:30')
  })
})

describe('formatDate', () => {
  it('accepts a date-only string', () => {
    expect(formatDate('2026-09-01')).toBe('1 Sep 2026')
  })
})

describe('newestFirst', () => {
  it('sorts by instant when the offsets differ', () => {
    const earlier = '2027-01-07T12:00:00+09:00'
    const later = '2027-01-07T08:00:00+01:00'
    expect([earlier, later].sort(newestFirst)).toEqual([later, earlier])
  })
})
