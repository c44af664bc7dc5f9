import { selectConnected } from '../../link'
import { amendSurvey, selectLatestCompleteSurvey, selectSurveyRecord } from '../../surveys'

/** The readings of the survey, and of the borehole's latest complete one, must be held while the run is open. */
export const openRun = (boreholeId, surveyId) => (_dispatch, getState, { runDriver }) => {
  const recordOf = id => selectSurveyRecord(getState(), boreholeId, id)
  runDriver.open(recordOf(surveyId), recordOf(selectLatestCompleteSurvey(getState(), boreholeId)?.id)?.rows)
}

export const sendToRun = event => (_dispatch, _getState, { runDriver }) => runDriver.sendEvent(event)

/** Saves `changes` to the survey's set-up, with the serial of the connected reel, to which a depth reference belongs. */
export const amendRunSetup = (survey, changes) => (dispatch, getState) => {
  const reel = selectConnected(getState(), 'reel')
  return dispatch(amendSurvey(survey, reel ? { ...changes, reelSerial: reel.serial } : changes))
}

export const closeRun = () => (_dispatch, _getState, { runDriver }) => runDriver.close()
