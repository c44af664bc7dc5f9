export { FormatError } from './FormatError'
export { planImport } from './planImport'
export { readSurveyFile } from './readSurveyFile'
export { writeSurveyFile } from './writeSurveyFile'
