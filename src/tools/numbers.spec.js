import { formatDecimal, formatSigned, parseDecimal, roundTo } from './numbers'

describe('parseDecimal', () => {
  it.each([
    ['12.5', 12.5], ['12,5', 12.5], ['  0,5 ', 0.5], ['.5', 0.5], ['5.', 5], ['+3', 3], ['−2', -2], ['\u00a07\u00a0', 7]
  ])('parses %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected)
  })

  it.each(['', ' ', '1e3', '0x10', '1,000.5', '1.2.3', '12 m', 'Infinity', '1 000'])('returns NaN for %j', text => {
    expect(parseDecimal(text)).toBeNaN()
  })
})

describe('roundTo', () => {
  it('returns positive zero for a small negative value', () => {
    expect(roundTo(-0.00001, 3)).toBe(0)
  })
})

describe('formatDecimal', () => {
  it.each([[5, '5.0'], [0.25, '0.25'], [0.6096, '0.61'], [1.2192, '1.219']])('formats %d with 1 to 3 decimals as %s', (value, expected) => {
    expect(formatDecimal(value, 1, 3)).toBe(expected)
  })
})

describe('formatSigned', () => {
  it.each([[0.25, '+0.2500'], [-0.75234, '−0.7523'], [-0.00001, '+0.0000']])('formats %d as %s', (value, expected) => {
    expect(formatSigned(value, 4)).toBe(expected)
  })
})
