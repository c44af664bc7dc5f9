import { parseDateOnly } from '../tools/dates'

const DUE_SOON_DAYS = 30
const FLAGS_BEST_FIRST = ['ok', 'due', 'unknown', 'expired']

/**
 * @param {{ calibrationDate: string|null, calibrationDue: string|null }} dates
 * @param {string} today The phone's local date.
 * @returns {{ flag: 'ok'|'due'|'expired'|'unknown', daysLeft?: number, reason?: string }} `daysLeft` is negative when overdue.
 */
export function calibrationVerdict ({ calibrationDate, calibrationDue }, today) {
  const [calibrated, due, now] = [calibrationDate, calibrationDue, today].map(parseDateOnly)
  if (!due.isValid()) return { flag: 'unknown', reason: 'no-due-date' }

  const daysLeft = due.diff(now, 'days')
  if (daysLeft < 0) return { flag: 'expired', daysLeft }
  if (!calibrated.isValid()) return { flag: 'unknown', reason: 'no-date' }
  // The due date is today or later here, so this also covers a calibration dated after it.
  if (calibrated.isAfter(now)) return { flag: 'unknown', reason: 'future-date' }
  return { flag: daysLeft > DUE_SOON_DAYS ? 'ok' : 'due', daysLeft }
}

/** The dates to judge a probe by. A date typed from its certificate only stands in for one that the probe doesn't send. */
export function calibrationDates (info, certificate) {
  const calibrationDate = info.calibrationDate ?? certificate?.calibrationDate ?? null
  const calibrationDue = info.calibrationDue ?? certificate?.calibrationDue ?? null
  const calibrationTyped = calibrationDate !== info.calibrationDate || calibrationDue !== info.calibrationDue
  return { calibrationDate, calibrationDue, calibrationTyped }
}

export function blocksRecording (flag) {
  return flag === 'expired' || flag === 'unknown'
}

export function worseFlag (first, second) {
  return FLAGS_BEST_FIRST.indexOf(first) >= FLAGS_BEST_FIRST.indexOf(second) ? first : second
}

/**
 * What keeps this probe from recording a new survey, or from going on with `survey`.
 * @param {{ serial: string, flag: string }|null} probe The connected probe.
 * @returns {'no-probe'|'different-probe'|'calibration'|null}
 */
export function gateObstacle (probe, survey) {
  if (!probe) return 'no-probe'
  if (survey && survey.probeSerial !== probe.serial) return 'different-probe'
  return blocksRecording(probe.flag) && !survey?.recordAnyway ? 'calibration' : null
}
