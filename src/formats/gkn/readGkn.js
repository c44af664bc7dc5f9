import { INTERVAL_RANGE_M } from '../../survey/limits'
import { roundTo } from '../../tools/numbers'
import { FormatError } from '../FormatError'
import { isWithinMillimetre } from '../grid'
import { OPENING_LENGTH } from '../table'
import { readGknHeader } from './readGknHeader'
import { readGknTable } from './readGknTable'

const COLUMN_LINE = /^[ "]*FLEVEL[ "]*([,;\t])/im

const NOT_RECORDED = {
  completedAt: null,
  operator: '',
  notes: '',
  warningKinds: [],
  goodStdDeg: null,
  fairStdDeg: null,
  reelSerial: '',
  calibrationFlag: 'unknown',
  calibrationDate: null,
  calibrationDue: null,
  calibrationTyped: false,
  recordAnyway: false,
  depthSource: 'marks',
  depthReference: null
}

export function isGkn (text) {
  return COLUMN_LINE.test(text.slice(0, OPENING_LENGTH))
}

export function readGkn (fileText, { intervalM, wheelbaseM, a0AzimuthDeg }) {
  const text = fileText.replace(/\r\n?/g, '\n')
  const { index: tableStart, 1: separator } = COLUMN_LINE.exec(text)
  const headerLines = text.slice(0, tableStart).split('\n')

  const { siteName, boreholeCode, probeSerial, startedAt, declared, units, fullScale } = readGknHeader(headerLines, separator)
  const { fileRows, hasFooter } = readGknTable(text.slice(tableStart), { firstLine: headerLines.length, separator, units, fullScale })
  // Converters often miscount, so this is no refusal. But it is the only sign of a file cut between two rows.
  const mayBeCut = declared > fileRows.length && !hasFooter

  return {
    format: 'gkn',
    siteName,
    boreholeCode,
    survey: { ...NOT_RECORDED, ...geometryOf(fileRows, intervalM), status: 'complete', startedAt, probeSerial, wheelbaseM, a0AzimuthDeg },
    fileRows,
    warnings: mayBeCut ? [{ code: 'fewerRowsThanDeclared', details: { declared, found: fileRows.length } }] : []
  }
}

// The interval is the smallest step. A single depth has none, and takes the borehole's.
function geometryOf (fileRows, boreholeIntervalM) {
  const depths = fileRows.map(row => row.depthM).sort((a, b) => a - b)
  const steps = depths.slice(1).map((depthM, index) => depthM - depths[index]).filter(stepM => !isWithinMillimetre(stepM, 0))
  const intervalM = steps.length ? roundTo(Math.min(...steps), 9) : boreholeIntervalM
  if (intervalM < INTERVAL_RANGE_M.min || intervalM > INTERVAL_RANGE_M.max) {
    throw new FormatError('intervalOutOfRange', { interval: intervalM, ...INTERVAL_RANGE_M })
  }
  return { topDepthM: depths[0], bottomDepthM: depths.at(-1), intervalM }
}
