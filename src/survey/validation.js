import { parseDateOnly } from '../tools/dates'
import { roundTo } from '../tools/numbers'
import { depthCount } from './depths'
import { AZIMUTH_RANGE_DEG, DEPTH_RANGE_M, INTERVAL_RANGE_M, MAX_LENGTH, THRESHOLD_RANGE_DEG, WHEELBASE_RANGE_M } from './limits'

/** @typedef {{ code: string, min?: number, max?: number }|null} Problem The `…Problems` functions give one for each field. */

const EVEN_STEPS_TOLERANCE_M = 0.001

export function textProblem (text, max, { required = false } = {}) {
  if (required && !text) return { code: 'required' }
  return text.length > max ? { code: 'too-long', max } : null
}

export function rangeProblem (value, range) {
  return value >= range.min && value <= range.max ? null : { code: 'out-of-range', ...range }
}

export function siteProblems ({ name, notes }) {
  return { name: textProblem(name, MAX_LENGTH.siteName, { required: true }), notes: textProblem(notes, MAX_LENGTH.notes) }
}

/** @param {string[]} takenCodes The IDs of the site's other boreholes. */
export function boreholeProblems (borehole, takenCodes) {
  const { code, topDepthM, bottomDepthM, intervalM, wheelbaseM, a0AzimuthDeg, notes } = borehole
  const comparable = text => text.trim().normalize('NFC').toLowerCase()
  const isTaken = takenCodes.some(taken => comparable(taken) === comparable(code))

  const top = rangeProblem(topDepthM, DEPTH_RANGE_M)
  const bottom = rangeProblem(bottomDepthM, DEPTH_RANGE_M) ?? (bottomDepthM <= topDepthM ? { code: 'not-below-top' } : null)

  return {
    code: textProblem(code, MAX_LENGTH.boreholeCode, { required: true }) ?? (isTaken ? { code: 'code-taken' } : null),
    topDepthM: top,
    bottomDepthM: bottom,
    intervalM: rangeProblem(intervalM, INTERVAL_RANGE_M) ?? (top || bottom || hasEvenSteps(borehole) ? null : { code: 'uneven-steps' }),
    wheelbaseM: rangeProblem(wheelbaseM, WHEELBASE_RANGE_M),
    a0AzimuthDeg: rangeProblem(a0AzimuthDeg, AZIMUTH_RANGE_DEG),
    notes: textProblem(notes, MAX_LENGTH.notes)
  }
}

function hasEvenSteps (geometry) {
  const steps = depthCount(geometry) - 1
  const remainderM = geometry.bottomDepthM - geometry.topDepthM - steps * geometry.intervalM
  return steps > 0 && roundTo(Math.abs(remainderM), 9) <= EVEN_STEPS_TOLERANCE_M
}

export function thresholdProblems ({ goodStdDeg, fairStdDeg }) {
  return {
    goodStdDeg: rangeProblem(goodStdDeg, THRESHOLD_RANGE_DEG) ?? (goodStdDeg >= fairStdDeg ? { code: 'good-not-below-fair' } : null),
    fairStdDeg: rangeProblem(fairStdDeg, THRESHOLD_RANGE_DEG)
  }
}

export function certificateProblems ({ calibrationDate, calibrationDue }, today) {
  const unreadable = date => parseDateOnly(date).isValid() ? null : { code: 'not-a-date' }
  const isBackwards = !unreadable(calibrationDate) && calibrationDue < calibrationDate
  return {
    calibrationDate: unreadable(calibrationDate) ?? (calibrationDate > today ? { code: 'in-the-future' } : null),
    calibrationDue: unreadable(calibrationDue) ?? (isBackwards ? { code: 'due-before-calibration' } : null)
  }
}
