import { writeCsv } from './csv/writeCsv'
import { surveyFileName } from './fileName'
import { writeGkn } from './gkn/writeGkn'

const FORMATS = {
  csv: { write: writeCsv, mimeType: 'text/csv' },
  // As text/plain, Android would rename the file to .gkn.txt.
  gkn: { write: writeGkn, mimeType: 'application/octet-stream' }
}

/**
 * @param {'csv'|'gkn'} format
 * @param {{ site: { name: string }, borehole: { code: string } } & import('../survey/profiles').SurveyRecord} record
 * @returns {{ name: string, text: string, mimeType: string }} The text is to be saved as UTF-8.
 * @throws {import('./FormatError').FormatError} For GKN, when no depth has both passes.
 */
export function writeSurveyFile (format, record) {
  const { write, mimeType } = FORMATS[format]
  const name = surveyFileName(record, format)
  return { name, text: write(record, name), mimeType }
}
