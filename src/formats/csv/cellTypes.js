import { parseDateOnly } from '../../tools/dates'
import { cellError, hasNoValue, readLimitedText, readNumber } from '../cells'
import { guardText, unguardText } from './textGuard'

/**
 * @typedef {object} CellType How one kind of value goes into a CSV cell and comes back, also by way of a spreadsheet.
 * @property {(value: any) => string} write
 * @property {(cell: import('../cells').Cell) => any} read Throws a FormatError that names the cell.
 */

const TIMESTAMP = /^(\d{4}-\d\d-(\d\d)T\d\d:\d\d:\d\d)(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/
const ANSWERS = new Map([['yes', true], ['no', false], ['true', true], ['false', false]])

export const text = maxLength => ({
  write: value => value ? guardText(value) : '',
  read: cell => readLimitedText({ ...cell, text: unguardText(cell.text) }, maxLength)
})

export const number = range => ({ write: String, read: cell => readNumber(cell, range) })

export const wholeNumber = range => ({
  write: String,
  read (cell) {
    const value = readNumber(cell, range)
    if (!Number.isInteger(value)) throw cellError('notWholeNumber', cell)
    return value
  }
})

export const oneOf = choices => ({
  write: String,
  read (cell) {
    const choice = cell.text.trim().toLowerCase()
    if (!choices.includes(choice)) throw cellError('badChoice', cell, { choices: choices.join(', ') })
    return choice
  }
})

/** Not true and false, which a spreadsheet translates into its own language. */
export const yesOrNo = {
  write: value => value ? 'yes' : 'no',
  read (cell) {
    const answer = ANSWERS.get(cell.text.trim().toLowerCase())
    if (answer === undefined) throw cellError('badChoice', cell, { choices: 'yes, no' })
    return answer
  }
}

/** Guarded like text, or a spreadsheet would put day and month in its own order. */
export const dateOnly = {
  write: date => parseDateOnly(date).isValid() ? guardText(date) : '',
  read (cell) {
    const date = unguardText(cell.text).trim()
    if (!parseDateOnly(date).isValid()) throw cellError('badDate', cell)
    return date
  }
}

/** Spreadsheets leave a time with an offset alone. Every reading has one, so it is checked without the cost of a moment. */
export const timestamp = {
  write: String,
  read (cell) {
    const time = cell.text.trim().toUpperCase().replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')
    const [, clockTime, day] = TIMESTAMP.exec(time) ?? []
    if (!clockTime || new Date(`${clockTime}Z`).getUTCDate() !== Number(day)) throw cellError('badTimestamp', cell)
    return time
  }
}

/** Distinct values of `itemType`, separated by spaces. */
export const createListType = itemType => ({
  write: values => values.map(itemType.write).join(' '),
  read: cell => [...new Set(cell.text.split(/\s+/).filter(Boolean).map(text => itemType.read({ ...cell, text })))]
})

/** Null is an empty cell. */
export const optional = type => ({
  write: value => value == null ? '' : type.write(value),
  read: cell => hasNoValue(cell.text) ? null : type.read(cell)
})
