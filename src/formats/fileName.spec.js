import fc from 'fast-check'

import { surveyFileName } from './fileName'

const nameOf = (name, code, startedAt = '2027-01-07T09:15:59.000+01:00') =>
  surveyFileName({ site: { name }, borehole: { code }, survey: { startedAt } }, 'csv')

describe('surveyFileName', () => {
  it.each([
    ['North Cut', 'BH-1', 'North-Cut_BH-1'],
    [' ../A_B: "east" ', 'BH #4/2', 'A-B-east_BH-4-2'],
    ['Bo\u0308schung', '北坡 1', 'Böschung_北坡-1'],
    ['पहाड़ी', 'Скв. 7', 'पहाड़ी_Скв-7'],
    ['⚠️🚧', '***', 'site_borehole']
  ])('names %j and %j', (site, code, start) => {
    expect(nameOf(site, code)).toBe(`${start}_20270107_0915.csv`)
  })

  it('uses the clock time where the survey was recorded', () => {
    expect(nameOf('A', 'B', '2026-12-31T23:45:00.000-08:00')).toBe('A_B_20261231_2345.csv')
  })

  it('is always a safe name with room for a suffix', () => {
    const text = fc.string({ unit: 'binary', maxLength: 80, size: 'max' })
    fc.assert(fc.property(text, text, (site, code) => {
      expect(nameOf(site, code)).toMatch(/^([\p{L}\p{N}][\p{L}\p{M}\p{N}-]*_){2}20270107_0915\.csv$/u)
      expect(Buffer.byteLength(nameOf(site, code))).toBeLessThanOrEqual(220)
    }), { examples: [['北'.repeat(80), '𠮷'.repeat(40)]] })
  })
})
