import { Buffer } from 'buffer'

import { hasBothPasses, PASSES, worstQuality } from '../survey/model'
import { csvSeparatorOf, readCsv } from './csv/readCsv'
import { FormatError } from './FormatError'
import { isGkn, readGkn } from './gkn/readGkn'
import { placeOnGrid } from './grid'

const MAX_FILE_MEGABYTES = 5

/**
 * @typedef {object} FileContents
 * @property {'csv'|'gkn'} format
 * @property {string} siteName As the file spells it.
 * @property {string} boreholeCode As the file spells it.
 * @property {object} survey A complete Survey, without `id` and `boreholeId`.
 * @property {import('../survey/model').Entry[]} entries One for every depth and pass, in the order of a run.
 * @property {number[]} depthsLeftOut The depths that lack a pass, in metres from the top down.
 * @property {{ code: string, details: object }[]} warnings Doubts to show the user, worded like a FormatError.
 */

/**
 * Recognises the format by content.
 * @param {Uint8Array} bytes
 * @param {{ intervalM: number, wheelbaseM: number, a0AzimuthDeg: number }} borehole Supplies what a GKN file lacks.
 * @returns {FileContents}
 * @throws {FormatError}
 */
export function readSurveyFile (bytes, borehole) {
  checkFileSize(bytes.length)
  const { survey, fileRows, ...file } = readText(Buffer.from(bytes).toString('utf8'), borehole)

  const rows = placeOnGrid(survey, fileRows)
  if (!rows.some(hasBothPasses)) throw new FormatError('noCompleteDepth')
  const entries = PASSES.flatMap(pass => rows.map(row => row[pass]))

  return {
    ...file,
    survey: { ...survey, quality: worstQuality(entries), exportedAt: null },
    entries,
    depthsLeftOut: rows.filter(row => !hasBothPasses(row)).map(row => row.depthM).reverse()
  }
}

export function checkFileSize (byteCount) {
  if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) throw new FormatError('fileTooLarge', { megabytes: MAX_FILE_MEGABYTES })
}

function readText (text, borehole) {
  // CSV goes first, because its notes may quote a GKN file.
  const separator = csvSeparatorOf(text)
  if (separator) return readCsv(text, separator)
  if (isGkn(text)) return readGkn(text, borehole)
  throw new FormatError(text.trim() ? 'unknownFormat' : 'emptyFile')
}
