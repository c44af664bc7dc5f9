import Papa from 'papaparse'

import { AXES } from '../../survey/checksums'
import { ANGLE_DECIMALS, hasBothPasses, isReading, PASSES } from '../../survey/model'
import { displacementProfile } from '../../survey/profiles'
import { roundTo } from '../../tools/numbers'
import {
  BYTE_ORDER_MARK, DEPTH_COLUMN, DERIVED_COLUMNS, DETAIL_COLUMNS, ENCODING_CHECK_NAME, ENCODING_MARK,
  FORMAT_VERSION, HEADER_FIELDS, PASS_COUNT_NAME, TILT_COLUMNS
} from './layout'

const LINE_END = '\r\n'
const DISPLACEMENT_DECIMALS = 4
const BEYOND_ASCII = /[\u0080-\uFFFF]/

export function writeCsv (record) {
  const header = toLines(headerRows(record))
  const table = toLines(tableRows(record))
  const encodingCheck = BEYOND_ASCII.test(header + table) ? toLines([[ENCODING_CHECK_NAME, ENCODING_MARK]]) : ''
  return BYTE_ORDER_MARK + header + encodingCheck + LINE_END + table
}

// LibreOffice also splits at semicolons and tabs by default, and could find a formula after one.
function toLines (rows) {
  return Papa.unparse(rows, { newline: LINE_END, quotes: cell => /[;\t]/.test(cell) }) + LINE_END
}

function headerRows ({ site, borehole, survey }) {
  const values = { ...survey, ...survey.depthReference, siteName: site.name, boreholeCode: borehole.code, version: FORMAT_VERSION }
  return HEADER_FIELDS.map(({ name, key, type }) => [name, type.write(values[key])])
}

function tableRows ({ survey, rows }) {
  const cumulativeAt = new Map(displacementProfile({ survey, rows }).map(point => [point.depthM, point.cumulative]))
  const stored = ({ name, pass, key, type }) => ({ name, cellOf: row => type.write(row[pass]?.[key]) })
  const derived = (name, derive, decimals) => ({ name, cellOf: row => hasBothPasses(row) ? roundTo(derive(row), decimals) : '' })

  const columns = [
    { name: DEPTH_COLUMN.name, cellOf: row => row.depthM },
    ...TILT_COLUMNS.map(stored),
    ...DERIVED_COLUMNS.map(({ name, derive }) => derived(name, derive, ANGLE_DECIMALS)),
    ...AXES.map(axis => derived(`cumulative_${axis}_mm`, row => cumulativeAt.get(row.depthM)[axis], DISPLACEMENT_DECIMALS)),
    ...DETAIL_COLUMNS.map(stored),
    { name: PASS_COUNT_NAME, cellOf: row => PASSES.filter(pass => isReading(row[pass])).length }
  ]
  const topDown = [...rows].reverse()
  return [columns.map(column => column.name), ...topDown.map(row => columns.map(column => column.cellOf(row)))]
}
