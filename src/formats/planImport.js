import { MAX_LENGTH } from '../survey/limits'
import { asRecorded } from '../tools/dates'
import { FormatError } from './FormatError'
import { checkFileSize, readSurveyFile } from './readSurveyFile'

/**
 * @typedef {object} ImportLine What to do with one picked file: add its survey, unless it has a refusal.
 * @property {string} name
 * @property {import('./readSurveyFile').FileContents} [contents] Also on a file that is refused as a duplicate.
 * @property {{ code: string, details: object }} [refusal]
 * @property {string} [replacesId] The survey, known so far only from a GKN file, of which this is the full record.
 */

/**
 * Reads picked files and changes nothing.
 * @param {{ name: string, size: number|null, read: () => Promise<Uint8Array> }[]} files
 * @param {import('../survey/model').Survey[]} existingSurveys Those that the borehole holds.
 * @returns {Promise<ImportLine[]>} One line a file, in order.
 */
export async function planImport (files, borehole, existingSurveys) {
  const lines = []
  // One at a time, so that only one file's bytes are in memory.
  for (const file of files) lines.push(await readPicked(file, borehole))

  const held = existingSurveys.map(survey => ({ ...identityOf(survey), id: survey.id, notes: survey.notes }))
  const taken = []
  for (const line of fullestFirst(lines.filter(line => line.contents))) {
    const identity = identityOf(line.contents.survey)
    const heldTwin = held.find(other => isSameSurvey(identity, other))
    const takenTwin = taken.find(other => isSameSurvey(identity, other))

    if (heldTwin && (identity.isFromGkn || !heldTwin.isFromGkn)) {
      line.refusal = { code: 'alreadyImported', details: {} }
    } else if (takenTwin) {
      line.refusal = { code: 'pickedTwice', details: { name: takenTwin.name } }
    } else {
      if (heldTwin) Object.assign(line, planReplacement(line.contents, heldTwin))
      taken.push({ ...identity, name: line.name })
    }
  }
  return lines
}

// The replacement keeps the notes that were typed on `storedSurvey`.
function planReplacement (contents, storedSurvey) {
  const notes = [...new Set([contents.survey.notes, storedSurvey.notes])].filter(Boolean).join('\n\n')
  if (notes.length > MAX_LENGTH.notes) return { refusal: { code: 'mergedNotesTooLong', details: { max: MAX_LENGTH.notes } } }
  return { replacesId: storedSurvey.id, contents: { ...contents, survey: { ...contents.survey, notes } } }
}

async function readPicked (file, borehole) {
  try {
    checkFileSize(file.size)
    return { name: file.name, contents: readSurveyFile(await bytesOf(file), borehole) }
  } catch (error) {
    if (!(error instanceof FormatError)) throw error
    return { name: file.name, refusal: { code: error.code, details: error.details } }
  }
}

async function bytesOf (file) {
  try {
    return await file.read()
  } catch {
    throw new FormatError('unreadableFile')
  }
}

const isFromGkn = survey => survey.goodStdDeg === null

function fullestFirst (lines) {
  const fullness = ({ contents }) => (contents.format === 'csv') + !isFromGkn(contents.survey)
  return [2, 1, 0].flatMap(level => lines.filter(line => fullness(line) === level))
}

function identityOf (survey) {
  const start = asRecorded(survey.startedAt)
  return {
    // A GKN header loses line breaks, outer spaces and trailing commas.
    serial: survey.probeSerial.replace(/[\s,]/g, '').toUpperCase(),
    instant: start.unix(),
    clockTime: start.format('YYYY-MM-DD HH:mm:ss'),
    isFromGkn: isFromGkn(survey)
  }
}

// A GKN file has only the clock time, in whole seconds, and may be imported in another time zone.
function isSameSurvey (one, other) {
  const time = one.isFromGkn || other.isFromGkn ? 'clockTime' : 'instant'
  return one.serial === other.serial && one[time] === other[time]
}
