import { planImport } from '../../../formats'
import { selectBorehole } from '../../boreholes'
import { selectSurveysOf } from '../surveysSlice'
import { addSurvey } from './editSurveys'

/** Lets the user pick files, and resolves with a line on each. The borehole's surveys must be held. */
export const pickImportFiles = boreholeId => async (_dispatch, getState, { filePicker }) => {
  const files = await filePicker.pick()
  return planImport(files, selectBorehole(getState(), boreholeId), selectSurveysOf(getState(), boreholeId))
}

export function importSurvey (boreholeId, { contents: { survey, entries }, replacesId }) {
  return addSurvey({ survey: { ...survey, boreholeId }, entries, replacesId })
}
