import { selectLatestCompleteSurvey, selectSurveyRecord } from '../../surveys'

/** The readings of the survey, and of the borehole's latest complete one, must be held while the run is open. */
export const openRun = (boreholeId, surveyId) => (_dispatch, getState, { runDriver }) => {
  const recordOf = id => selectSurveyRecord(getState(), boreholeId, id)
  runDriver.open(recordOf(surveyId), recordOf(selectLatestCompleteSurvey(getState(), boreholeId)?.id)?.rows)
}

export const sendToRun = event => (_dispatch, _getState, { runDriver }) => runDriver.send(event)

export const closeRun = () => (_dispatch, _getState, { runDriver }) => runDriver.close()
