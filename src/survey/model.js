import { depthAt, depthCount, indexOfDepth } from './depths'

/**
 * @typedef {object} Survey Holds its own copy of the geometry, thresholds and calibration it was recorded under.
 * @property {string} id
 * @property {string} boreholeId
 * @property {'draft'|'pass1'|'pass2'|'review'|'complete'} status
 * @property {Quality|null} quality Its worst reading's; null when none is recorded.
 * @property {string} startedAt ISO 8601 with the offset where it was recorded, like every timestamp here.
 * @property {string|null} completedAt
 * @property {string|null} exportedAt
 * @property {string} operator
 * @property {string} notes
 * @property {number} topDepthM
 * @property {number} bottomDepthM
 * @property {number} intervalM
 * @property {number} wheelbaseM
 * @property {number} a0AzimuthDeg
 * @property {number|null} goodStdDeg
 * @property {number|null} fairStdDeg
 * @property {string} probeSerial
 * @property {string} reelSerial Empty without a reel.
 * @property {'ok'|'due'|'expired'|'unknown'} calibrationFlag
 * @property {string|null} calibrationDate Date only.
 * @property {string|null} calibrationDue Date only.
 * @property {boolean} calibrationTyped The dates came from a certificate, not from the probe.
 * @property {boolean} recordAnyway
 * @property {'reel'|'marks'} depthSource
 * @property {{ markDepthM: number, offsetM: number }|null} depthReference `offsetM` is added to the reel's depth.
 * @property {string[]} warningKinds The MISTAKE_KINDS that were warned of and whose readings have not been replaced.
 * @property {boolean} [changedSinceExport] Readings were taken after the last export.
 * @property {import('./run/memory').RunMemory} [runMemory]
 *
 * @typedef {'good'|'fair'|'poor'} Quality
 *
 * @typedef {object} Reading A GKN file gives only the first four; the others are then null. The store adds `id` and `surveyId`.
 * @property {0|180} pass
 * @property {number} depthM
 * @property {number} tiltADeg
 * @property {number} tiltBDeg
 * @property {number|null} stdA
 * @property {number|null} stdB
 * @property {number|null} sampleCount
 * @property {number|null} rejectedCount
 * @property {Quality|null} quality
 * @property {number|null} retakes
 * @property {boolean|null} manual
 * @property {number|null} reelDepthM
 * @property {number|null} tempC
 * @property {string|null} takenAt
 *
 * @typedef {{ pass: 0|180, depthM: number, skipReason: string }} Skip A depth left out. The reason is empty when a file gave none.
 * @typedef {Reading|Skip} Entry What one pass holds at one depth. A finished survey has one for every depth and pass.
 * @typedef {{ index: number, depthM: number, 0: Entry|null, 180: Entry|null }} DepthRow
 */

export const PASSES = [0, 180]
export const DEFAULT_THRESHOLDS = { goodStdDeg: 0.002, fairStdDeg: 0.01 }
export const MISTAKE_KINDS = ['not-turned', 'wrong-groove', 'missed-mark']
export const QUALITY_LEVELS = { good: 3, fair: 2, poor: 1 }

/** Angles and σ are kept to a millionth of a degree, so that a file can hold them exactly. */
export const ANGLE_DECIMALS = 6

export const isSkip = entry => entry?.skipReason !== undefined
export const isReading = entry => entry != null && !isSkip(entry)
export const hasBothPasses = row => isReading(row[0]) && isReading(row[180])

/** @returns {DepthRow[]} One row for every depth of the survey, deepest first. */
export function depthRows (survey, entries) {
  const rows = Array.from({ length: depthCount(survey) }, (_, index) => ({ index, depthM: depthAt(survey, index), 0: null, 180: null }))
  for (const entry of entries) rows[indexOfDepth(survey, entry.depthM)][entry.pass] = entry
  return rows
}

/** @returns {Quality|null} */
export function worstQuality (entries) {
  let worst = null
  for (const entry of entries) {
    if (entry?.quality && (!worst || QUALITY_LEVELS[entry.quality] < QUALITY_LEVELS[worst])) worst = entry.quality
  }
  return worst
}

/** How far the entries have brought a survey. Only the user moves it on from 'review'. */
export function statusFromEntries (survey, entries) {
  const isFinished = pass => entries.reduce((count, entry) => count + (entry.pass === pass), 0) === depthCount(survey)
  if (isFinished(0)) return isFinished(180) ? 'review' : 'pass2'
  return entries.some(isReading) ? 'pass1' : 'draft'
}

export function hasDepthsToRead ({ status, runMemory }) {
  return status !== 'complete' && (status !== 'review' || runMemory?.redo.length > 0)
}

export function isFullyExported ({ exportedAt, changedSinceExport }) {
  return exportedAt !== null && !changedSinceExport
}
