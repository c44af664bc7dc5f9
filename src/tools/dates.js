import moment from 'moment'

const DATE_ONLY = 'YYYY-MM-DD'

/** ISO 8601 with the phone's offset, so that a record keeps the local time at which it was made. */
export function timestampNow () {
  return moment().toISOString(true)
}

export function localDateToday () {
  return moment().format(DATE_ONLY)
}

/** A `YYYY-MM-DD` string as a UTC moment, so that days between two are whole. Invalid for anything else. */
export function parseDateOnly (text) {
  return moment.utc(text ?? '', DATE_ONLY, true)
}

/** A timestamp or date-only string as a moment in the zone where it was recorded. */
export function asRecorded (timestamp) {
  return moment.parseZone(timestamp, moment.ISO_8601, true)
}

export function formatDate (timestamp) {
  return asRecorded(timestamp).format('D MMM YYYY')
}

export function formatDateTime (timestamp) {
  return asRecorded(timestamp).format('D MMM YYYY, HH:mm')
}

/** Sorts timestamps by the instant, which their text can't do across offsets. */
export function newestFirst (first, second) {
  return Date.parse(second) - Date.parse(first)
}
