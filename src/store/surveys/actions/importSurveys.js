import { planImport } from '../../../formats'
import { selectBorehole } from '../../boreholes'
import { selectSurvey, selectSurveysOf } from '../surveysSlice'
import { addSurvey } from './editSurveys'

/** Lets the user pick files, and resolves with a line on each. The borehole's surveys must be held. */
export const pickImportFiles = boreholeId => async (_dispatch, getState, { filePicker }) => {
  const files = await filePicker.pick()
  return planImport(files, selectBorehole(getState(), boreholeId), selectSurveysOf(getState(), boreholeId))
}

export const importSurvey = (boreholeId, { contents: { survey, entries }, replacesId }) => (dispatch, getState) => {
  // Notes typed on this phone outlive the GKN copy that they were typed on.
  const typedHere = selectSurvey(getState(), boreholeId, replacesId)?.notes
  const notes = [...new Set([survey.notes, typedHere])].filter(Boolean).join('\n\n')
  return dispatch(addSurvey({ survey: { ...survey, boreholeId, notes }, entries, replacesId }))
}
