import { parseDecimal } from '../tools/numbers'
import { FormatError } from './FormatError'

/** @typedef {{ text: string, line: number, field: string }} Cell A value in a file, with where to find it. */

const NO_VALUE = /^(|-|nan|null|#?n\/?a)$/i
const EXPONENT = /e[+-]?\d{1,3}$/i
const MAX_NUMBER_LENGTH = 40
const MAX_SHOWN_LENGTH = 40

export const hasNoValue = text => NO_VALUE.test(text.trim())

/** A refusal that names the cell's line and field, and shows the start of its text on one line. */
export function cellError (code, { text, line, field }, details) {
  const shown = text.trim().replace(/\s+/g, ' ')
  if (!shown) return new FormatError('missingValue', { line, field })
  const value = shown.length > MAX_SHOWN_LENGTH ? `${shown.slice(0, MAX_SHOWN_LENGTH)}…` : shown
  return new FormatError(code, { line, field, value, ...details })
}

/** A number as a spreadsheet may save it, such as 0,5 or 1E-04. NaN for anything else. */
export function parseNumber (text) {
  const trimmed = text.trim()
  if (trimmed.length > MAX_NUMBER_LENGTH) return NaN
  const exponent = EXPONENT.exec(trimmed)
  const value = exponent ? Number(parseDecimal(trimmed.slice(0, exponent.index)) + exponent[0]) : parseDecimal(trimmed)
  // Adding zero turns −0 into 0.
  return value + 0
}

export function readNumber (cell, { min, max }) {
  const value = parseNumber(cell.text)
  if (Number.isNaN(value)) throw cellError('badNumber', cell)
  if (value < min || value > max) throw cellError('outOfRange', cell, { min, max })
  return value
}

export function readLimitedText ({ text, line, field }, max) {
  if (text.length > max) throw new FormatError('textTooLong', { line, field, max })
  return text
}
