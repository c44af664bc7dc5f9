import fc from 'fast-check'
import Papa from 'papaparse'

import { exported, imported, outcomeOf, RECORDED, refusalOf, sampleText } from '../../../test/fixtures/surveys'
import { awkwardText } from '../../../test/fixtures/surveys/arbitraries'

const GKN = sampleText('baseline.gkn')

const linesOf = record => exported('gkn', record).text.split('\r\n')

function resaved (delimiter, decimalMark) {
  const respell = cell => /^ *-?[\d.]+$/.test(cell) ? String(Number(cell)).replace('.', decimalMark) : cell
  const rows = GKN.split('\r\n').map(line => Array.from({ length: 5 }, (_, index) => respell(line.split(',')[index] ?? '')))
  return Papa.unparse(rows, { delimiter })
}

describe('writing GKN', () => {
  it('writes the depths with both passes, deepest first, as 20000·sin θ', () => {
    expect(exported('gkn', RECORDED).mimeType).toBe('application/octet-stream')
    expect(linesOf(RECORDED)).toEqual([
      '***',
      'GK 604M(v1.0,01/27);2.0;FORMAT II',
      'PROJECT  :North Cut',
      'HOLE NO. :BH-1',
      'DATE     :01/07/27',
      'TIME     :09:15:00',
      'PROBE NO.:PRB-0421',
      'FILE NAME:North-Cut_BH-1_20270107_0915.gkn',
      '#READINGS:3',
      'FLEVEL,    A+,    A-,    B+,    B-',
      '   2.0,   300,  -279,   -51,    39',
      '   1.0,  -102,   184,  -128,   137',
      '   0.5,  -108,   192,  -192,   232',
      ''
    ])
  })

  it.each(['baseline.gkn', 'feet.gkn'])('writes %s back as it was', name => {
    const file = exported('gkn', imported(sampleText(name)))
    expect(file.text).toBe(sampleText(name).replace(name, file.name))
  })

  it('gives a depth the decimals that it needs', () => {
    const survey = { ...RECORDED.survey, topDepthM: 0.25, bottomDepthM: 1, intervalM: 0.25 }
    const entries = RECORDED.entries.map(entry => ({ ...entry, depthM: entry.depthM / 2 }))
    expect(linesOf({ ...RECORDED, survey, entries }).slice(10, 13).map(line => line.slice(0, 6))).toEqual(['   1.0', '   0.5', '  0.25'])
  })

  it('keeps every line in its place, whatever the names', () => {
    const { entries } = imported(exported('gkn', RECORDED).text)
    fc.assert(fc.property(awkwardText(80), awkwardText(40), awkwardText(40), (siteName, boreholeCode, probeSerial) => {
      const { text } = exported('gkn', { ...RECORDED, siteName, boreholeCode, survey: { ...RECORDED.survey, probeSerial } })
      expect(text.split(/\r\n|[\r\n\u2028\u2029]/)).toHaveLength(14)
      expect(imported(text).entries).toEqual(entries)
    }))
  })

  it('refuses a survey with one pass', () => {
    expect(() => linesOf({ ...RECORDED, entries: RECORDED.entries.slice(0, 4) })).toThrow('nothingForGkn')
  })
})

describe('reading GKN', () => {
  it('takes the interval from the file, wheelbase and azimuth from the borehole, and invents no quality', () => {
    const { entries, ...contents } = imported(GKN)
    expect(contents).toMatchObject({ format: 'gkn', siteName: 'North Cut', boreholeCode: 'BH-1', depthsLeftOut: [], warnings: [] })
    expect(contents.survey).toMatchObject({ topDepthM: 0.5, bottomDepthM: 10, intervalM: 0.5, wheelbaseM: 0.6, a0AzimuthDeg: 135 })
    expect(contents.survey).toMatchObject({ status: 'complete', calibrationFlag: 'unknown', quality: null, goodStdDeg: null })
    expect(Object.keys(contents.survey).sort()).toEqual(Object.keys(RECORDED.survey).sort())
    expect(new Date(contents.survey.startedAt)).toEqual(new Date(2026, 0, 7, 9, 15))
    expect(entries).toHaveLength(40)
    expect(Object.keys(entries[0]).sort()).toEqual(Object.keys(RECORDED.entries[0]).sort())
    expect(20000 * Math.sin(entries[0].tiltADeg * Math.PI / 180)).toBeCloseTo(300, 10)
  })

  it.each([['2.0', '10000'], ['2.5', '12500']])('reads half of the ;%s; scale as 30°', (mark, reading) => {
    expect(imported(GKN.replace(';2.0;', `;${mark};`).replace('300', reading)).entries[0].tiltADeg).toBeCloseTo(30, 10)
  })

  it.each([
    ['LF and no final newline', GKN.replaceAll('\r', '').trimEnd()],
    ['blank lines and a byte-order mark', `\uFEFF${GKN.replaceAll('\r\n', '\r\n\r\n')}`],
    ['trailing commas', GKN.replaceAll('\r\n', ',,,\r\n')],
    ['rows from the top down', [...GKN.split('\r\n').slice(0, 10), ...GKN.split('\r\n').slice(10).reverse()].join('\r\n')],
    ['decimals on whole numbers', GKN.replace('-279', '-279.0')],
    ['a last column named B+', GKN.replace(' B-', ' B+')],
    ['too low a count', GKN.replace('#READINGS:20', '#READINGS:3')],
    ['too high a count, and a footer', `${GKN.replace('#READINGS:20', '#READINGS:21')}End of report`],
    ['a row of totals and a dated footer', `${GKN}Total,8469,-8055,-2835,2629\r\nChecked January 8, 2026`],
    ['a spreadsheet’s commas', resaved(',', '.')],
    ['a spreadsheet’s semicolons', resaved(';', ',')]
  ])('gives the clean result with %s', (_, text) => {
    expect(imported(text)).toEqual(imported(GKN))
  })

  it.each([
    ['1/7/2026', '9', '2026-01-07T09:00:00'],
    ['12/3/99', '9:05', '1999-12-03T09:05:00'],
    ['1/07/26', '2:05:09 PM', '2026-01-07T14:05:09'],
    ['2026-03-29', '02:30:00', '2026-03-29T02:30:00']
  ])('reads the start %s %s', (date, time, clock) => {
    expect(imported(GKN.replace('01/07/26', date).replace('09:15:00', time)).survey.startedAt.slice(0, 19)).toBe(clock)
  })

  it('turns missing values and missing rows into skips', () => {
    const { entries, depthsLeftOut } = imported(GKN.replace('-398', 'nan').replace('569', '').replace(/^ +5\.0.*/m, ''))
    expect(depthsLeftOut).toEqual([3, 5, 8])
    expect(entries.filter(entry => entry.skipReason === '').map(({ pass, depthM }) => [pass, depthM]))
      .toEqual([[0, 8], [0, 5], [180, 5], [180, 3]])
  })

  it('gives a single depth the borehole’s interval', () => {
    expect(imported(GKN.slice(0, GKN.indexOf('   9.5'))).survey).toMatchObject({ topDepthM: 10, bottomDepthM: 10, intervalM: 1 })
  })

  it.each([
    ['604M', '604X', { code: 'badGknUnits' }],
    [';2.0;', ';3.0;', { code: 'badGknUnits' }],
    [/^DATE.*/m, '', { code: 'missingField', field: 'DATE' }],
    ['01/07/26', '', { code: 'missingValue', line: 5 }],
    ['01/07/26', '13/07/26', { code: 'badGknDate', value: '13/07/26' }],
    ['01/07/26', '01.07.26', { code: 'badGknDate' }],
    ['01/07/26', '02/30/26', { code: 'badGknDate' }],
    ['01/07/26', '01/07/0026', { code: 'badGknDate' }],
    ['FILE NAME', 'DATE', { code: 'fieldTwice', line: 8 }],
    ['09:15:00', '25:15:00', { code: 'badGknTime', line: 6 }],
    ['09:15:00', '24:00:00', { code: 'badGknTime' }],
    ['PRB-0421', 'P'.repeat(41), { code: 'textTooLong', max: 40 }],
    ['A-,    B+', 'B+,    A-', { code: 'badGknColumns', line: 10 }],
    ['300', '20001', { code: 'outOfRange', line: 11, field: 'A+', max: 20000 }],
    ['300', '3OO', { code: 'badNumber', value: '3OO' }],
    ['   300', '"1,300"', { code: 'ambiguousNumber', value: '1,300' }],
    ['300', '1,300', { code: 'wrongCellCount', line: 11 }],
    ['300,', '', { code: 'wrongCellCount', line: 11 }],
    ['   300', '"300', { code: 'badQuotes', line: 11 }],
    [' 0.5,', ' O.5,', { code: 'badNumber', line: 30 }],
    [' 0.5,', 'top,', { code: 'badNumber', line: 30 }],
    [' 0.5,', ',', { code: 'missingValue', line: 30 }],
    [' 0.5,', '-0.5,', { code: 'outOfRange', field: 'FLEVEL' }],
    ['10.0,', '1000.5,', { code: 'outOfRange', max: 1000 }],
    [' 9.5,', '10.0,', { code: 'depthTwice', firstLine: 11, line: 12 }],
    [' 9.5,', ' 9.6,', { code: 'depthOffGrid', interval: 0.4 }],
    [' 9.5,', ' 9.9,', { code: 'intervalOutOfRange', interval: 0.1 }],
    [/, +\d+\r/g, ',nan\r', { code: 'noCompleteDepth' }]
  ])('refuses %s changed to %j', (from, to, refusal) => {
    expect(refusalOf(GKN.replace(from, to))).toMatchObject(refusal)
  })

  it('refuses a point that may mark thousands among decimal commas', () => {
    expect(refusalOf(resaved(';', ',').replace('300', '1.300'))).toMatchObject({ code: 'ambiguousNumber' })
  })

  it('refuses two surveys in one file', () => {
    expect(refusalOf(GKN + sampleText('moved.gkn'))).toMatchObject({ line: 31 })
  })

  it('refuses or warns of the file cut at any character, and never reads half a number', () => {
    const whole = imported(GKN).entries
    const accepted = Array.from(GKN.trimEnd(), (_, length) => outcomeOf(GKN.slice(0, length)).contents).filter(Boolean)
    expect(accepted.length).toBeGreaterThan(0)
    for (const { entries, warnings } of accepted) {
      expect(warnings).toEqual([{ code: 'fewerRowsThanDeclared', details: { declared: 20, found: entries.length / 2 } }])
      expect(whole).toEqual(expect.arrayContaining(entries))
    }
  })
})
