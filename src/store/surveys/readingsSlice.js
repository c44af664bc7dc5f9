import { createSelector, createSlice } from '@reduxjs/toolkit'

import { depthRows, indexOfDepth } from '../../survey'
import { emptyReadings, entriesChanged, entriesOf, mustExist, putEntry, recordsDeleted, selectRecords, surveyAdded } from '../records'
import { selectSurvey } from './surveysSlice'

/** Readings and skips, as `readings[surveyId][pass][block]`. */
export const readingsSlice = createSlice({
  name: 'readings',
  initialState: {},
  reducers: {},
  extraReducers: builder => builder
    .addCase(surveyAdded, (readings, { payload: { survey, entries, replacesId } }) => {
      const added = emptyReadings(survey)
      entries.forEach(entry => putEntry(added, { pass: entry.pass, index: indexOfDepth(survey, entry.depthM), entry }))
      readings[survey.id] = added
      if (replacesId) delete readings[replacesId]
    })
    .addCase(entriesChanged, (readings, { payload: { surveyId, changes } }) => {
      changes.forEach(change => putEntry(mustExist(readings[surveyId]), change))
    })
    .addCase(recordsDeleted, (readings, { payload: { boreholeIds, surveyIds } }) => {
      for (const [surveyId, { boreholeId }] of Object.entries(readings)) {
        if (surveyIds.includes(surveyId) || boreholeIds.includes(boreholeId)) delete readings[surveyId]
      }
    })
})

/** @returns {import('../../survey/profiles').SurveyRecord|undefined} Only while the survey's readings are held. */
export const selectSurveyRecord = createSelector(
  [selectSurvey, (state, _boreholeId, surveyId) => selectRecords(state).readings[surveyId]],
  (survey, readings) => survey && readings && { survey, rows: depthRows(survey, entriesOf(readings)) }
)
