import fc from 'fast-check'
import Papa from 'papaparse'

import { exported, imported, outcomeOf, RECORDED, refusalOf, sampleText } from '../../../test/fixtures/surveys'
import { completeSurvey } from '../../../test/fixtures/surveys/arbitraries'

const CSV = sampleText('recorded.csv')
const NAMES_ROW = 28

const cellsOf = text => Papa.parse(text, { delimiter: ',', newline: '\r\n' }).data
const surveyIn = ({ siteName, boreholeCode, survey, entries }) => ({ siteName, boreholeCode, survey, entries })
const withSurvey = changes => ({ ...RECORDED, survey: { ...RECORDED.survey, ...changes } })

function withTable (change) {
  const rows = cellsOf(CSV.trimEnd())
  return Papa.unparse([...rows.slice(0, NAMES_ROW), ...change(rows.slice(NAMES_ROW))])
}

/** Saves again as spreadsheets are known to: numbers, dates and truth values respelled, rows padded, quotes only where needed. */
function resaved (text, { delimiter, decimalMark }) {
  const respell = cell => {
    if (/^\d{4}-\d\d-\d\d$/.test(cell)) return cell.split('-').reverse().join('/')
    if (/^(true|false)$/i.test(cell)) return 'WAHR'
    if (/^mar-\d$/i.test(cell)) return '01-Mar'
    if (!/^\s*[+-]?\d+(\.\d+)?(e[+-]?\d+)?\s*$/i.test(cell)) return /^[=+\-@]/.test(cell) ? '#NAME?' : cell
    const value = Number(cell)
    return (value && Math.abs(value) < 0.001 ? value.toExponential().replace('e-', 'E-0') : String(value)).replace('.', decimalMark)
  }
  const rows = cellsOf(text).map(cells => Array.from({ length: 36 }, (_, index) => respell(cells[index] ?? '')))
  return `\uFEFF${Papa.unparse(rows, { delimiter })}`
}

describe('writing CSV', () => {
  it('keeps to the layout of format 1', () => {
    expect(exported('csv', RECORDED)).toEqual({ name: 'North-Cut_BH-1_20270107_0915.csv', text: CSV, mimeType: 'text/csv' })
    expect(CSV).toMatch(/^\uFEFFsite,North Cut\r\nborehole,BH-1\r\nprobe_serial,PRB-0421\r\ndate,2027-01-07T09:15:00.250\+01:00\r\ncalibration_flag,ok\r\n/)
  })

  it('works out checksums, combined tilts and displacement', () => {
    const table = exported('csv', RECORDED).text.split('\r\n\r\n')[1]
    const rows = Papa.parse(table, { header: true, dynamicTyping: true, skipEmptyLines: true }).data
    expect(rows[3]).toMatchObject({ depth_m: 2, checksum_a_deg: 0.060166, combined_a_deg: 0.829386, combined_b_deg: -0.128916 })
    // The tilts are whole digits of 20000·sin θ, so from the bottom: (300 + 279), (−102 − 184) and (−108 − 192), each over 80.
    expect(rows.map(row => row.cumulative_a_mm)).toEqual([-0.0875, 3.6625, null, 7.2375])
  })

  it('writes an unfinished survey, which Import then refuses', () => {
    const { text } = exported('csv', { ...withSurvey({ status: 'pass1', completedAt: null }), entries: RECORDED.entries.slice(0, 1) })
    expect(cellsOf(text)[NAMES_ROW + 1].filter(Boolean)).toEqual(['0.5', '0'])
    expect(refusalOf(text)).toEqual({ code: 'unfinishedSurvey' })
  })

  it('writes no cell that a spreadsheet would run', () => {
    fc.assert(fc.property(completeSurvey, record => {
      const cells = cellsOf(exported('csv', record).text).flat()
      expect(cells.filter(cell => /^\s*[=+\-@]/.test(cell) && !/^-\d+(\.\d+)?$/.test(cell))).toEqual([])
    }))
  })
})

describe('a CSV exported and imported', () => {
  it('is the same survey, whatever its text', () => {
    fc.assert(fc.property(completeSurvey, record => {
      expect(surveyIn(imported(exported('csv', record).text))).toStrictEqual(record)
    }), { numRuns: 300 })
  })

  it.each([[',', '.'], [';', ','], [',', ','], ['\t', '.']])('survives a re-save with %j and decimal %j', (delimiter, decimalMark) => {
    fc.assert(fc.property(completeSurvey, record => {
      expect(surveyIn(imported(resaved(exported('csv', record).text, { delimiter, decimalMark })))).toEqual(record)
    }))
  })

  it.each(['untidy.gkn', 'feet.gkn'])('is the same survey when it came from %s', name => {
    const record = surveyIn(imported(sampleText(name)))
    expect(surveyIn(imported(exported('csv', record).text))).toStrictEqual(record)
  })

  it.each([
    ['readings', RECORDED.entries[0]],
    ['the longest skip reasons', { skipReason: '北'.repeat(120) }]
  ])('fits the size limit with 4,001 depths of %s', (_, filler) => {
    const record = {
      ...withSurvey({ topDepthM: 0, bottomDepthM: 1000, intervalM: 0.25, quality: 'good', notes: '北'.repeat(2000) }),
      entries: [0, 180].flatMap(pass =>
        Array.from({ length: 4001 }, (_, index) => ({ ...(index ? filler : RECORDED.entries[0]), pass, depthM: 1000 - index / 4 }))
      )
    }
    const { text } = exported('csv', record)
    expect(Buffer.byteLength(text)).toBeLessThan(5_000_000)
    expect(surveyIn(imported(text))).toEqual(record)
  })
})

describe('reading CSV', () => {
  it.each([
    ['as written', CSV],
    ['with LF and no final newline', CSV.trim().replaceAll('\r', '')],
    ['with CR', CSV.replaceAll('\n', '')],
    ['with mixed line ends and blank lines', CSV.replaceAll('2\r\n', '2\n\n')],
    ['with a title and a footer', `sep=,\r\nMonthly report; 3" casing\r\n\r\n${CSV.slice(1)}Checked, 8 January`],
    ['with every cell quoted', Papa.unparse(cellsOf(CSV), { quotes: true })],
    ['with rows and columns reordered', withTable(([names, ...rows]) => [names, ...rows.reverse()].map(cells => cells.reverse()))],
    ['with a column of remarks', withTable(rows => rows.map(cells => [...cells, 'remark']))],
    ['with padded cells', withTable(rows => rows.map(cells => cells.map(cell => ` ${cell} `)))],
    ['with capitals', CSV.replace(/^\w+|\w+_deg|good|complete|,no\b/gm, word => word.toUpperCase())],
    ['with times respelled', CSV.replaceAll('07T09', '07 09').replaceAll('+01:00', '+0100')]
  ])('reads the file %s', (_, text) => {
    expect(imported(text)).toEqual({ ...RECORDED, format: 'csv', depthsLeftOut: [1.5], warnings: [] })
  })

  it.each([
    ['nan', CSV.replace('0.527128', 'NaN')],
    ['an empty cell', CSV.replace('0.527128', '')],
    ['a cleared row', CSV.replace(/^1,.*/m, `1${','.repeat(33)}`)],
    ['a deleted row', CSV.replace(/^1,.*/m, '')]
  ])('leaves out a depth with %s', (_, text) => {
    const { entries, depthsLeftOut } = imported(text)
    expect(depthsLeftOut).toEqual([1, 1.5])
    expect(entries).toContainEqual({ pass: 180, depthM: 1, skipReason: '' })
  })

  it.each([
    ['keyway_format,1', 'keyway_format,2', { code: 'newerVersion', version: 2 }],
    [/^[^]*?\r\n\r\n/, '', { code: 'missingHeader' }],
    [/^date.*/m, '', { code: 'missingField', field: 'date' }],
    [/^date.*/m, 'date,', { code: 'missingValue', line: 4, field: 'date' }],
    [/^date.*/m, 'date,01/07/2027 09:15', { code: 'badTimestamp', line: 4, value: '01/07/2027 09:15' }],
    ['2027-01-07T09:19', '2027-02-30T09:19', { code: 'badTimestamp', line: 30, field: 'time_0' }],
    ['\'2026-09-01', '01/09/2026', { code: 'badDate', field: 'calibration_date' }],
    ['operator,AB', 'operator,AB\r\noperator,CD', { code: 'fieldTwice', line: 11 }],
    ['operator,AB', 'operator,ABCDEFGHIJKLM', { code: 'textTooLong', max: 12 }],
    ['fair_std_deg,0.01', 'fair_std_deg,', { code: 'missingField', field: 'fair_std_deg' }],
    ['top_depth_m,0.5', 'top_depth_m,0,5', { code: 'cellBesideValue', line: 11, value: '5' }],
    ['interval_m,0.5', 'interval_m,0.1', { code: 'outOfRange', field: 'interval_m' }],
    ['interval_m,0.5', 'interval_m,0.4', { code: 'unevenDepthRange' }],
    ['top_depth_m,0.5', 'top_depth_m,3', { code: 'unevenDepthRange' }],
    ['a180_deg', 'other', { code: 'missingColumn', field: 'a180_deg' }],
    ['cumulative_a_mm', 'a0_deg', { code: 'fieldTwice', field: 'a0_deg' }],
    ['0.527128', '0,527128', { code: 'wrongCellCount', line: 31 }],
    ['0.527128,', '', { code: 'wrongCellCount', line: 31 }],
    ['0.527128', '527128', { code: 'outOfRange', field: 'a180_deg' }],
    ['1.091551', '1.091.551', { code: 'badNumber', line: 32, value: '1.091.551' }],
    ['0.527128', '0.572128', { code: 'readingsAltered', line: 31, field: 'checksum_a_deg' }],
    [/\d\.\d{5,}/g, value => Number(value).toFixed(2), { code: 'readingsAltered' }],
    [',40,', ',40.5,', { code: 'notWholeNumber', field: 'samples_0' }],
    [',good,', ',fine,', { code: 'badChoice', choices: 'good, fair, poor' }],
    [':00,,2', ':00,Blocked,2', { code: 'readAndSkipped', line: 30, pass: 180 }],
    [/^1,/m, '1.5,', { code: 'depthTwice', firstLine: 31, line: 32 }],
    [/^1,/m, '1.1,', { code: 'depthOffGrid', line: 31, depth: 1.1 }],
    [/^2,/m, '2.5,', { code: 'depthOffGrid', depth: 2.5 }]
  ])('refuses %s changed to %j', (from, to, refusal) => {
    expect(refusalOf(CSV.replace(from, to))).toMatchObject(refusal)
  })

  it('refuses the file cut at any character', () => {
    const cuts = Array.from(CSV.trimEnd(), (_, length) => CSV.slice(0, length))
    expect(cuts.filter(text => outcomeOf(text).contents)).toEqual([])
    expect(refusalOf(CSV.replace(/^2,.*/m, ''))).toEqual({ code: 'cutShort' })
  })

  it('takes an ANSI re-save only when no text was lost', () => {
    const asAnsi = notes => Buffer.from(exported('csv', withSurvey({ notes })).text.slice(1).replace(/[\u0100-\uFFFF]/g, '?'), 'latin1')
    expect(imported(asAnsi('Dry')).survey.notes).toBe('Dry')
    expect(refusalOf(asAnsi('Böschung'))).toEqual({ code: 'garbledText' })
    expect(refusalOf(asAnsi('Склон'))).toEqual({ code: 'garbledText' })
    expect(refusalOf(Buffer.from(CSV.slice(1).replace('rain', 'dégel'), 'latin1'))).toEqual({ code: 'garbledText' })
  })
})
