import Papa from 'papaparse'

import { depthCount, indexOfDepth } from '../../survey/depths'
import { FormatError } from '../FormatError'
import { OPENING_LENGTH, parseRows } from '../table'
import { BYTE_ORDER_MARK, DEPTH_COLUMN, ENCODING_CHECK_NAME, ENCODING_MARK, plainName, TILT_COLUMNS, VERSION_FIELD } from './layout'
import { readCsvHeader } from './readCsvHeader'
import { readCsvTable } from './readCsvTable'

const SEPARATORS = [',', ';', '\t']
const MAIN_COLUMN_NAMES = [DEPTH_COLUMN, ...TILT_COLUMNS].map(column => plainName(column.name))
const UNDECODED_BYTE = '\uFFFD'

// A quote opens only at the start of a cell or as the second of a pair; the one in 3" casing does not.
const QUOTED = /(?<![^,;\t\r\n"\uFEFF])"[^"]*"/g
const QUOTED_OR_LINE_END = new RegExp(`(${QUOTED.source})|\r\n?`, 'g')

/** @returns {string|undefined} The separator under which the text has Keyway's format line or columns; none for any other file. */
export function csvSeparatorOf (text) {
  // Under the wrong separator, a line within a quoted note would pass for a row.
  const opening = withPlainLineEnds(text.slice(0, OPENING_LENGTH)).replace(QUOTED, quoted => quoted.replace(/\n/g, ' '))
  const isKeyways = cells => startsWithName(cells, VERSION_FIELD.name) || isColumnNames({ cells })
  return SEPARATORS.find(delimiter => Papa.parse(opening, { delimiter, newline: '\n' }).data.some(isKeyways))
}

export function readCsv (text, separator) {
  const rows = parseRows(withPlainLineEnds(text), separator)
  const tableStart = rows.findIndex(isColumnNames)
  const headerRows = tableStart < 0 ? rows : rows.slice(0, tableStart)
  if (isGarbled(text, headerRows)) throw new FormatError('garbledText')
  if (tableStart < 0) throw new FormatError('cutShort')

  const header = readCsvHeader(headerRows)
  const fileRows = readCsvTable(rows.slice(tableStart))
  if (!reachesBothEnds(header.survey, fileRows)) throw new FormatError('cutShort')
  return { format: 'csv', ...header, fileRows, warnings: [] }
}

// Line breaks within quotes are the user's own text, and stay as they are.
function withPlainLineEnds (text) {
  return text.replace(QUOTED_OR_LINE_END, (_, quoted) => quoted ?? '\n')
}

function startsWithName (cells, name) {
  return plainName(cells[0]) === plainName(name)
}

// It takes two, because one could be a header line's value.
function isColumnNames ({ cells }) {
  return cells.filter(text => MAIN_COLUMN_NAMES.includes(plainName(text))).length >= 2
}

function isGarbled (text, headerRows) {
  const hasLostMark = headerRows.some(({ cells }) => startsWithName(cells, ENCODING_CHECK_NAME) && cells[1]?.trim() !== ENCODING_MARK)
  return hasLostMark || (!text.startsWith(BYTE_ORDER_MARK) && text.includes(UNDECODED_BYTE))
}

function reachesBothEnds (geometry, fileRows) {
  const indexes = fileRows.map(row => indexOfDepth(geometry, row.depthM))
  const topIndex = depthCount(geometry) - 1
  return indexes.some(index => index <= 0) && indexes.some(index => index >= topIndex)
}
