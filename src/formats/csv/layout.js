import { checksumOf } from '../../survey/checksums'
import { AZIMUTH_RANGE_DEG, DEPTH_RANGE_M, INTERVAL_RANGE_M, MAX_LENGTH, WHEELBASE_RANGE_M } from '../../survey/limits'
import { MISTAKE_KINDS, PASSES, QUALITY_LEVELS } from '../../survey/model'
import { combinedTilt } from '../../survey/profiles'
import { createListType, dateOnly, number, oneOf, optional, text, timestamp, wholeNumber, yesOrNo } from './cellTypes'

/** @typedef {{ name: string, key: string, type: import('./cellTypes').CellType }} Field `name` is the file's, `key` the app's. */

export const FORMAT_VERSION = 1
export const BYTE_ORDER_MARK = '\uFEFF'

/** In no ANSI code page, so it is lost whenever a re-save may have turned other characters into question marks. */
export const ENCODING_MARK = '✓'

const TILT_RANGE_DEG = { min: -90, max: 90 }
const SIGMA_RANGE_DEG = { min: 0, max: 180 }
const COUNT_RANGE = { min: 0, max: 1_000_000 }
// No result depends on these, so whatever an instrument reported is taken back.
const AS_REPORTED = { min: -1e9, max: 1e9 }

const field = (name, key, type) => ({ name, key, type })
const quality = optional(oneOf(Object.keys(QUALITY_LEVELS)))

/** Names match whatever their letter case, spacing and punctuation: `Depth (m)` is `depth_m`. */
export const plainName = name => name.toLowerCase().replace(/[^a-z0-9]/g, '')

export const VERSION_FIELD = field('keyway_format', 'version', wholeNumber({ ...COUNT_RANGE, min: 1 }))

export const HEADER_FIELDS = [
  field('site', 'siteName', text(MAX_LENGTH.siteName)),
  field('borehole', 'boreholeCode', text(MAX_LENGTH.boreholeCode)),
  field('probe_serial', 'probeSerial', text(MAX_LENGTH.serial)),
  field('date', 'startedAt', timestamp),
  field('calibration_flag', 'calibrationFlag', oneOf(['ok', 'due', 'expired', 'unknown'])),
  VERSION_FIELD,
  field('status', 'status', oneOf(['draft', 'pass1', 'pass2', 'review', 'complete'])),
  field('completed_at', 'completedAt', optional(timestamp)),
  field('quality', 'quality', quality),
  field('operator', 'operator', text(MAX_LENGTH.operator)),
  field('top_depth_m', 'topDepthM', number(DEPTH_RANGE_M)),
  field('bottom_depth_m', 'bottomDepthM', number(DEPTH_RANGE_M)),
  field('interval_m', 'intervalM', number(INTERVAL_RANGE_M)),
  field('wheelbase_m', 'wheelbaseM', number(WHEELBASE_RANGE_M)),
  field('a0_azimuth_deg', 'a0AzimuthDeg', number(AZIMUTH_RANGE_DEG)),
  field('good_std_deg', 'goodStdDeg', optional(number(SIGMA_RANGE_DEG))),
  field('fair_std_deg', 'fairStdDeg', optional(number(SIGMA_RANGE_DEG))),
  field('calibration_date', 'calibrationDate', optional(dateOnly)),
  field('calibration_due', 'calibrationDue', optional(dateOnly)),
  field('calibration_typed', 'calibrationTyped', yesOrNo),
  field('record_anyway', 'recordAnyway', yesOrNo),
  field('reel_serial', 'reelSerial', text(MAX_LENGTH.serial)),
  field('depth_source', 'depthSource', oneOf(['reel', 'marks'])),
  field('reference_mark_m', 'markDepthM', optional(number(AS_REPORTED))),
  field('reference_offset_m', 'offsetM', optional(number(AS_REPORTED))),
  field('warnings', 'warningKinds', createListType(oneOf(MISTAKE_KINDS))),
  field('notes', 'notes', text(MAX_LENGTH.notes))
]

/** The header's last line, written only when the file has text beyond ASCII. */
export const ENCODING_CHECK_NAME = 'encoding_check'

export const DEPTH_COLUMN = field('depth_m', 'depthM', number(DEPTH_RANGE_M))

const passColumn = (pass, name, key, type) => ({ pass, ...field(name, key, type) })
const tilt = optional(number(TILT_RANGE_DEG))

export const TILT_COLUMNS = [
  ...PASSES.map(pass => passColumn(pass, `a${pass}_deg`, 'tiltADeg', tilt)),
  ...PASSES.map(pass => passColumn(pass, `b${pass}_deg`, 'tiltBDeg', tilt))
]

/** Worked out from one row's four readings, so on the way in they show whether those were altered. */
export const DERIVED_COLUMNS = [
  { name: 'checksum_a_deg', derive: row => checksumOf(row).a },
  { name: 'checksum_b_deg', derive: row => checksumOf(row).b },
  { name: 'combined_a_deg', derive: row => combinedTilt(row).a },
  { name: 'combined_b_deg', derive: row => combinedTilt(row).b }
]

export const DETAIL_COLUMNS = PASSES.flatMap(pass => [
  passColumn(pass, `std_a${pass}_deg`, 'stdA', optional(number(SIGMA_RANGE_DEG))),
  passColumn(pass, `std_b${pass}_deg`, 'stdB', optional(number(SIGMA_RANGE_DEG))),
  passColumn(pass, `samples_${pass}`, 'sampleCount', optional(wholeNumber(COUNT_RANGE))),
  passColumn(pass, `rejected_${pass}`, 'rejectedCount', optional(wholeNumber(COUNT_RANGE))),
  passColumn(pass, `quality_${pass}`, 'quality', quality),
  passColumn(pass, `retakes_${pass}`, 'retakes', optional(wholeNumber(COUNT_RANGE))),
  passColumn(pass, `manual_${pass}`, 'manual', optional(yesOrNo)),
  passColumn(pass, `reel_depth_${pass}_m`, 'reelDepthM', optional(number(AS_REPORTED))),
  passColumn(pass, `temperature_${pass}_c`, 'tempC', optional(number(AS_REPORTED))),
  passColumn(pass, `time_${pass}`, 'takenAt', optional(timestamp)),
  passColumn(pass, `skip_reason_${pass}`, 'skipReason', text(MAX_LENGTH.skipReason))
])

/** Last in the row, one digit and never empty: a row that has it was neither cut short nor shifted left. */
export const PASS_COUNT_NAME = 'passes_read'
