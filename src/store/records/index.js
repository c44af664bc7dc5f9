export { holdRecords, openRecords } from './actions/loadRecords'
export { saveChange } from './actions/saveChange'
export { entriesChanged, mustExist, recordsDeleted, RuleError, surveyAdded } from './changes'
export { deletedSlice } from './deletedSlice'
export { emptyReadings, entriesOf, putEntry } from './readingBlocks'

/** Only what is on disk: a change shows here once it has been written. */
export const selectRecords = state => state.records.saved
