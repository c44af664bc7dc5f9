import { DEPTH_RANGE_M } from '../../survey/limits'
import { roundTo } from '../../tools/numbers'
import { degreesFromSine, lengthIn, metresFrom } from '../../tools/units'
import { cellError, hasNoValue, readNumber } from '../cells'
import { FormatError } from '../FormatError'
import { checkNothingBeyond, isBlank, parseRows, withoutFooter } from '../table'
import { COLUMN_NAMES } from './layout'

// Some converters misname the last column.
const COLUMN_LINE = /^FLEVEL,A\+,A-,B\+,B[-+]$/i
const LAST_COLUMN = COLUMN_NAMES.length - 1
const MAYBE_THOUSANDS = /^[^\d.,]?[1-9]\d?([.,])\d{3}$/

const NOT_RECORDED = {
  stdA: null,
  stdB: null,
  sampleCount: null,
  rejectedCount: null,
  quality: null,
  retakes: null,
  manual: null,
  reelDepthM: null,
  tempC: null,
  takenAt: null
}

/**
 * @param {string} text From the column names to the end of the file.
 * @returns {{ fileRows: import('../grid').FileRow[], hasFooter: boolean }}
 */
export function readGknTable (text, { firstLine, separator, units, fullScale }) {
  const [namesRow, ...below] = parseRows(text, separator, firstLine)
  const names = namesRow.cells.filter(name => !isBlank(name)).map(name => name.trim())
  if (!COLUMN_LINE.test(names.join(','))) throw new FormatError('badGknColumns', { line: namesRow.line })

  const rows = withoutFooter(below, 0)
  if (!rows.length) throw new FormatError('noCompleteDepth')
  const hasFooter = rows.length < below.length
  const endsWithinRow = !hasFooter && !isBlank(text.slice(text.lastIndexOf('\n')))
  if (endsWithinRow && isLastRowCut(rows, namesRow)) throw new FormatError('cutShort')

  const depthRange = { min: DEPTH_RANGE_M.min, max: roundTo(lengthIn(units, DEPTH_RANGE_M.max), 1) }
  const fileRows = rows.map(row => {
    const [depthCell, ...readingCells] = cellsOf(row)
    const depthM = metresFrom(units, readNumber(depthCell, depthRange))
    const [a0, a180, b0, b180] = readingCells.map(cell => readTilt(cell, separator, fullScale))
    return { line: row.line, depthM, 0: readingOf(a0, b0), 180: readingOf(a180, b180) }
  })
  return { fileRows, hasFooter }
}

// 51 cut to 5 is still a number. What gives it away is that it falls short of the column that the rows above align on.
function isLastRowCut (rows, namesRow) {
  const { cells } = rows.at(-1)
  if (cells.length !== COLUMN_NAMES.length) return cells.length < COLUMN_NAMES.length
  const rowsAbove = rows.length > 1 ? rows.slice(0, -1) : [namesRow]
  const above = rowsAbove.map(row => row.cells[LAST_COLUMN] ?? '').filter(text => !hasNoValue(text))
  const isAligned = above.some(text => text.startsWith('  ')) && above.every(text => text.length === above[0].length)
  return isAligned && cells[LAST_COLUMN].length < above[0].trimEnd().length
}

function cellsOf (row) {
  const { line, cells } = row
  if (cells.length < COLUMN_NAMES.length) throw new FormatError('wrongCellCount', { line })
  checkNothingBeyond(row, COLUMN_NAMES.length)
  return COLUMN_NAMES.map((field, index) => ({ text: cells[index], line, field }))
}

function readTilt (cell, separator, fullScale) {
  if (hasNoValue(cell.text)) return null
  // 1,234 and 1.234 are both plausible readings either way. Only between commas is a point sure to be a decimal point.
  const [, mark] = MAYBE_THOUSANDS.exec(cell.text.trim()) ?? []
  if (mark === ',' || (mark === '.' && separator !== ',')) throw cellError('ambiguousNumber', cell)
  return degreesFromSine(readNumber(cell, { min: -fullScale, max: fullScale }) / fullScale)
}

function readingOf (tiltADeg, tiltBDeg) {
  return tiltADeg === null || tiltBDeg === null ? null : { tiltADeg, tiltBDeg, ...NOT_RECORDED }
}
