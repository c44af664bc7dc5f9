import { depthCount } from '../../survey/depths'
import { cellError } from '../cells'
import { FormatError } from '../FormatError'
import { gridDetails, isWithinMillimetre } from '../grid'
import { isBlank } from '../table'
import { FORMAT_VERSION, HEADER_FIELDS, plainName, VERSION_FIELD } from './layout'

const FIELDS_BY_NAME = new Map(HEADER_FIELDS.map(field => [plainName(field.name), field]))
const GIVEN_TOGETHER = [['goodStdDeg', 'fairStdDeg'], ['markDepthM', 'offsetM']]

/**
 * @param {import('../table').TableRow[]} rows Those above the column names. Any with an unknown key is a title or a remark.
 * @returns {{ siteName: string, boreholeCode: string, survey: object }}
 */
export function readCsvHeader (rows) {
  const rowOf = rowsByField(rows)
  const read = field => readField(field, rowOf.get(field))

  if (!rowOf.has(VERSION_FIELD)) throw new FormatError('missingHeader')
  const version = read(VERSION_FIELD)
  if (version > FORMAT_VERSION) throw new FormatError('newerVersion', { version })

  const values = Object.fromEntries(HEADER_FIELDS.filter(field => field !== VERSION_FIELD).map(field => [field.key, read(field)]))
  if (values.status !== 'complete') throw new FormatError('unfinishedSurvey')
  checkGivenTogether(values)
  checkDepthRange(values)

  const { siteName, boreholeCode, markDepthM, offsetM, ...survey } = values
  return { siteName, boreholeCode, survey: { ...survey, depthReference: markDepthM === null ? null : { markDepthM, offsetM } } }
}

function rowsByField (rows) {
  const found = new Map()
  for (const row of rows) {
    const field = FIELDS_BY_NAME.get(plainName(row.cells[0]))
    if (found.has(field)) throw new FormatError('fieldTwice', { line: row.line, field: field.name })
    if (field) found.set(field, row)
  }
  return found
}

function readField ({ name, type }, row) {
  if (!row) throw new FormatError('missingField', { field: name })
  const [value, beside] = [1, 2].map(position => ({ text: row.cells[position] ?? '', line: row.line, field: name }))
  // Text right beside the value may be the rest of it, split off at a comma. Further right it is a remark.
  if (!isBlank(beside.text)) throw cellError('cellBesideValue', beside)
  return type.read(value)
}

function checkGivenTogether (values) {
  for (const keys of GIVEN_TOGETHER) {
    const empty = HEADER_FIELDS.filter(({ key }) => keys.includes(key) && values[key] === null)
    if (empty.length === 1) throw new FormatError('missingField', { field: empty[0].name })
  }
}

function checkDepthRange (geometry) {
  const rangeM = geometry.bottomDepthM - geometry.topDepthM
  const wholeStepsM = (depthCount(geometry) - 1) * geometry.intervalM
  if (rangeM < 0 || !isWithinMillimetre(rangeM, wholeStepsM)) throw new FormatError('unevenDepthRange', gridDetails(geometry))
}
