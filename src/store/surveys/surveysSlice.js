import { createSelector, createSlice } from '@reduxjs/toolkit'

import { getWarningKinds, worseFlag } from '../../survey'
import { newestFirst } from '../../tools/dates'
import { entriesChanged, mustExist, recordsDeleted, RuleError, selectRecords, surveyAdded } from '../records'

const OPEN_AFTER_COMPLETION = ['notes', 'exportedAt', 'changedSinceExport']

const surveyIn = (surveys, { boreholeId, surveyId }) => mustExist(surveys[boreholeId]?.[surveyId])

function refuseIfComplete (survey) {
  if (survey.status === 'complete') throw new RuleError('survey-locked')
}

/** Survey headers, as `surveys[boreholeId][surveyId]`. */
export const surveysSlice = createSlice({
  name: 'surveys',
  initialState: {},
  reducers: {
    surveyAmended (surveys, { payload }) {
      const survey = surveyIn(surveys, payload)
      if (Object.keys(payload.changes).some(field => !OPEN_AFTER_COMPLETION.includes(field))) refuseIfComplete(survey)
      Object.assign(survey, payload.changes)
    },
    surveyCompleted (surveys, { payload }) {
      const survey = surveyIn(surveys, payload)
      refuseIfComplete(survey)
      if (survey.status !== 'review') throw new RuleError('survey-unfinished')
      Object.assign(survey, { status: 'complete', completedAt: payload.completedAt })
    }
  },
  extraReducers: builder => builder
    .addCase(surveyAdded, (surveys, { payload: { survey, replacesId } }) => {
      const siblings = mustExist(surveys[survey.boreholeId])
      siblings[survey.id] = survey
      if (replacesId) delete siblings[replacesId]
    })
    .addCase(entriesChanged, (surveys, { payload }) => {
      const survey = surveyIn(surveys, payload)
      refuseIfComplete(survey)
      if (payload.memory) Object.assign(survey, { runMemory: payload.memory, warningKinds: getWarningKinds(payload.memory) })
      if (payload.calibrationFlag) survey.calibrationFlag = worseFlag(survey.calibrationFlag, payload.calibrationFlag)
      if (survey.exportedAt) survey.changedSinceExport = true
    })
    .addCase(recordsDeleted, (surveys, { payload: { boreholeIds, surveyIds } }) => {
      boreholeIds.forEach(id => delete surveys[id])
      for (const siblings of Object.values(surveys)) surveyIds.forEach(id => delete siblings[id])
    })
})

export const { surveyAmended, surveyCompleted } = surveysSlice.actions

export const selectSurvey = (state, boreholeId, surveyId) => selectRecords(state).surveys[boreholeId]?.[surveyId]

/** Newest first. */
export const selectSurveysOf = createSelector(
  [(state, boreholeId) => selectRecords(state).surveys[boreholeId]],
  surveys => Object.values(surveys ?? {}).sort((a, b) => newestFirst(a.startedAt, b.startedAt))
)

export const selectLatestCompleteSurvey = (state, boreholeId) =>
  selectSurveysOf(state, boreholeId).find(survey => survey.status === 'complete')
