import { hasBothPasses } from '../../survey/model'
import { asRecorded } from '../../tools/dates'
import { formatDecimal, roundTo } from '../../tools/numbers'
import { lengthIn, sineOf } from '../../tools/units'
import { FormatError } from '../FormatError'
import { COLUMN_NAMES, FULL_SCALE } from './layout'

const SCALE_MARK = '2.0'
const FIELD_WIDTH = 6
const BREAKS_AND_CONTROLS = /[\p{Cc}\u2028\u2029]+/gu

/** Other programs go by line position, so no line or column may be added. */
export function writeGkn ({ site, borehole, survey, rows }, fileName) {
  const complete = rows.filter(hasBothPasses)
  if (!complete.length) throw new FormatError('nothingForGkn')

  const units = rows.every(isWholeTenthOfFoot) ? 'ft' : 'm'
  const start = asRecorded(survey.startedAt)
  return [
    '***',
    `GK 604${units === 'ft' ? 'E' : 'M'}(v1.0,${start.format('MM/YY')});${SCALE_MARK};FORMAT II`,
    `PROJECT  :${onOneLine(site.name)}`,
    `HOLE NO. :${onOneLine(borehole.code)}`,
    `DATE     :${start.format('MM/DD/YY')}`,
    `TIME     :${start.format('HH:mm:ss')}`,
    `PROBE NO.:${onOneLine(survey.probeSerial)}`,
    `FILE NAME:${fileName}`,
    `#READINGS:${complete.length}`,
    aligned(COLUMN_NAMES),
    ...complete.map(row => aligned(fieldsOf(row, units))),
    ''
  ].join('\r\n')
}

function isWholeTenthOfFoot ({ depthM }) {
  const feet = lengthIn('ft', depthM)
  return roundTo(feet, 1) === roundTo(feet, 5)
}

function fieldsOf (row, units) {
  const tilts = [row[0].tiltADeg, row[180].tiltADeg, row[0].tiltBDeg, row[180].tiltBDeg]
  return [formatDecimal(lengthIn(units, row.depthM), 1, 6), ...tilts.map(tilt => formatDecimal(FULL_SCALE[SCALE_MARK] * sineOf(tilt), 0))]
}

function aligned (fields) {
  return fields.map(field => field.padStart(FIELD_WIDTH)).join(',')
}

function onOneLine (text) {
  return text.replace(BREAKS_AND_CONTROLS, ' ').trim()
}
