import moment from 'moment'
import Papa from 'papaparse'

import { MAX_LENGTH } from '../../survey/limits'
import { cellError, parseNumber, readLimitedText } from '../cells'
import { FormatError } from '../FormatError'
import { isBlank } from '../table'
import { FULL_SCALE } from './layout'

const UNITS_LINE = /^GK[ -]?604([ME])\b.*; *(2\.[05]) *;/i

// Strict parsing tells 7 from 07, so each spelling is a format of its own.
const DATE_FORMATS = [...['MM/DD', 'M/D', 'MM/D', 'M/DD'].flatMap(day => [`${day}/YY`, `${day}/YYYY`]), 'YYYY-MM-DD', 'YYYY/MM/DD']
const TIME_FORMATS = [':mm:ss', ':mm', ''].flatMap(rest => [`HH${rest}`, `H${rest}`, `hh${rest} A`, `h${rest} A`])
const EARLIEST_YEAR = 1950

/**
 * @param {string[]} lines Those above the column names.
 * @returns {object} The names, `startedAt`, the depths' `units`, the readings' `fullScale`, and the `declared` row count or NaN.
 */
export function readGknHeader (lines, separator) {
  const texts = lines.map(line => withoutPadding(line, separator))
  const [, model, scaleMark] = texts.map(text => UNITS_LINE.exec(text)).find(Boolean) ?? []
  if (!model) throw new FormatError('badGknUnits')

  const optional = field => findField(texts, field) ?? { text: '' }
  const required = field => {
    const cell = findField(texts, field)
    if (!cell) throw new FormatError('missingField', { field })
    return cell
  }

  return {
    units: model.toUpperCase() === 'E' ? 'ft' : 'm',
    fullScale: FULL_SCALE[scaleMark],
    siteName: readLimitedText(optional('PROJECT'), MAX_LENGTH.siteName),
    boreholeCode: readLimitedText(optional('HOLE NO.'), MAX_LENGTH.boreholeCode),
    probeSerial: readLimitedText(optional('PROBE NO.'), MAX_LENGTH.serial),
    startedAt: readStart(required('DATE'), required('TIME')),
    declared: parseNumber(optional('#READINGS').text)
  }
}

// A spreadsheet pads a header line with separators and may quote it. Anywhere else, a quote is part of a name.
function withoutPadding (line, separator) {
  const trimmed = line.trim()
  const cells = trimmed.startsWith('"') ? Papa.parse(trimmed, { delimiter: separator }).data[0] : trimmed.split(separator)
  while (cells.length && isBlank(cells.at(-1))) cells.pop()
  return cells.join(separator)
}

function findField (texts, field) {
  const letters = label => label.toUpperCase().replace(/[^A-Z]/g, '')
  const [cell, second] = texts.flatMap((text, index) => {
    const colon = text.indexOf(':')
    const isMatch = colon > 0 && letters(text.slice(0, colon)) === letters(field)
    return isMatch ? [{ text: text.slice(colon + 1).trim(), line: index + 1, field }] : []
  })
  if (second) throw new FormatError('fieldTwice', { line: second.line, field })
  return cell
}

function readStart (dateCell, timeCell) {
  const date = moment.utc(dateCell.text, DATE_FORMATS, true)
  if (!date.isValid() || date.year() < EARLIEST_YEAR) throw cellError('badGknDate', dateCell)
  const time = moment.utc(timeCell.text, TIME_FORMATS, true)
  // moment takes 24:00, which would lose a day here.
  if (!time.isValid() || timeCell.text.startsWith('24')) throw cellError('badGknTime', timeCell)

  // The file has no offset, so it takes this phone's. The clock time stays as written, even in an hour that summer time skips here.
  const clock = date.set({ hour: time.hour(), minute: time.minute(), second: time.second() }).format('YYYY-MM-DDTHH:mm:ss.SSS')
  return clock + moment(clock, moment.ISO_8601, true).format('Z')
}
