import uuid from 'react-native-uuid'

import { timestampNow } from '../../../tools/dates'
import { entriesChanged, recordsDeleted, saveChange, surveyAdded } from '../../records'
import { surveyAmended, surveyCompleted } from '../surveysSlice'

const identified = (entry, surveyId) => ({ ...entry, id: uuid.v4(), surveyId })

/** Adds a survey with whatever entries it has, in one write. Resolves with its id, or null when it could not be saved. */
export const addSurvey = ({ survey, entries, replacesId }) => async dispatch => {
  const id = uuid.v4()
  const added = surveyAdded({ survey: { ...survey, id }, entries: entries.map(entry => identified(entry, id)), replacesId })
  return await dispatch(saveChange(added, { boreholeId: survey.boreholeId })) ? id : null
}

export function saveEntries ({ id, boreholeId }, { changes, memory, calibrationFlag }) {
  const stamped = changes.map(change => ({ ...change, entry: change.entry && identified(change.entry, id) }))
  const action = entriesChanged({ boreholeId, surveyId: id, changes: stamped, memory, calibrationFlag })
  return saveChange(action, { boreholeId, surveyIds: [id] })
}

export const amendSurvey = ({ id, boreholeId }, changes) => saveChange(surveyAmended({ boreholeId, surveyId: id, changes }), { boreholeId })

export const completeSurvey = ({ id, boreholeId }) =>
  saveChange(surveyCompleted({ boreholeId, surveyId: id, completedAt: timestampNow() }), { boreholeId })

export const deleteSurvey = ({ id, boreholeId }) => saveChange(recordsDeleted({ surveyIds: [id] }), { boreholeId })
