import { MAX_LENGTH, WHEELBASE_RANGE_M } from '../survey/limits'
import { parseDateOnly } from '../tools/dates'

const TILT_RANGE_DEG = { min: -90, max: 90 }
const TEMPERATURE_RANGE_C = { min: -60, max: 150 }
// A reel counts from wherever it was switched on, so it may read far below zero.
const ENCODER_RANGE_M = { min: -1100, max: 1100 }

const isWithin = (value, { min, max }) => typeof value === 'number' && value >= min && value <= max

/** What an instrument of that kind sent as a checked message, or null when it is anything else. */
export function readMessage (fields, kind) {
  if (fields?.type === 'info' && fields.kind === kind) return readInfo(fields)
  if (fields?.type === 'sample' && kind === 'probe') return readSample(fields)
  if (fields?.type === 'depth' && kind === 'reel') return readDepth(fields)
  return null
}

function readSample ({ type, tiltADeg, tiltBDeg, tempC, t }) {
  const isSound = isWithin(tiltADeg, TILT_RANGE_DEG) && isWithin(tiltBDeg, TILT_RANGE_DEG) &&
    isWithin(tempC, TEMPERATURE_RANGE_C) && isWithin(t, { min: 0, max: 8.64e15 })
  return isSound ? { type, tiltADeg, tiltBDeg, tempC, t: Math.round(t) } : null
}

function readDepth ({ type, depthM }) {
  return isWithin(depthM, ENCODER_RANGE_M) ? { type, depthM } : null
}

function readInfo (fields) {
  const serial = readLabel(fields.serial)
  if (!serial) return null
  return {
    type: 'info',
    kind: fields.kind,
    serial,
    model: readLabel(fields.model),
    firmware: readLabel(fields.firmware),
    wheelbaseM: isWithin(fields.wheelbaseM, WHEELBASE_RANGE_M) ? fields.wheelbaseM : null,
    calibrationDate: readDate(fields.calibrationDate),
    calibrationDue: readDate(fields.calibrationDue)
  }
}

function readLabel (value) {
  return typeof value === 'string' && value.length <= MAX_LENGTH.serial && !/\p{Cc}/u.test(value) ? value.trim() : ''
}

// A full ISO timestamp gives its date as written, whatever the phone's zone.
function readDate (value) {
  const date = typeof value === 'string' ? value.split('T')[0] : null
  return parseDateOnly(date).isValid() ? date : null
}
