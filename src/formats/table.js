import Papa from 'papaparse'

import { MAX_DEPTHS } from '../survey/limits'
import { parseNumber } from './cells'
import { FormatError } from './FormatError'

/** @typedef {{ line: number, cells: string[] }} TableRow `line` counts as a spreadsheet does: a quoted line break adds none. */

/** Either format shows what it is within this many characters. */
export const OPENING_LENGTH = 16_000

// Room for a title, a header and a footer around the largest survey.
const MAX_ROWS = MAX_DEPTHS + 100

const SUMMARY_LABEL = /^\s*(total|sum|mean|average)/i

export const isBlank = text => text.trim() === ''

/** @returns {TableRow[]} The rows that hold anything. The text's lines end in LF. */
export function parseRows (text, separator, firstLine = 1) {
  const rows = []
  let line = firstLine
  Papa.parse(text, {
    delimiter: separator,
    newline: '\n',
    step ({ data: cells, errors }) {
      if (errors.length) throw new FormatError('badQuotes', { line })
      if (!cells.every(isBlank)) rows.push({ line, cells })
      if (rows.length > MAX_ROWS) throw new FormatError('tooManyDepths', { max: MAX_DEPTHS })
      line++
    }
  })
  return rows
}

/** Of the rows under the column names, those that stand for a depth: all but the text after the last one. */
export function withoutFooter (rows, depthPosition) {
  let end = rows.length
  while (end > 0 && isFooter(rows[end - 1], depthPosition)) end--
  if (end > MAX_DEPTHS) throw new FormatError('tooManyDepths', { max: MAX_DEPTHS })
  return rows.slice(0, end)
}

/** A value beyond the last column means that the others have shifted, as an unquoted decimal comma makes them. */
export function checkNothingBeyond ({ line, cells }, columnCount) {
  if (!cells.slice(columnCount).every(isBlank)) throw new FormatError('wrongCellCount', { line })
}

// Numbers beside a mistyped or missing depth are a damaged row, to be refused and not passed over.
function isFooter ({ cells }, depthPosition) {
  const depth = cells[depthPosition] ?? ''
  const isNumber = text => !Number.isNaN(parseNumber(text))
  return SUMMARY_LABEL.test(depth) || (!isNumber(depth) && cells.filter(isNumber).length < 2)
}
