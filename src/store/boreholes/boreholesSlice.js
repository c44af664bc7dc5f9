import { createSelector, createSlice } from '@reduxjs/toolkit'

import { compareNames } from '../../tools/names'
import { mustExist, recordsDeleted, selectRecords, surveyAdded } from '../records'
import { summariseSurveys } from './summary'

export const boreholesSlice = createSlice({
  name: 'boreholes',
  initialState: {},
  reducers: {
    boreholeSaved (boreholes, { payload: borehole }) {
      boreholes[borehole.id] = { baselineSurveyId: null, summary: summariseSurveys([]), ...boreholes[borehole.id], ...borehole }
    },
    baselineChosen (boreholes, { payload: { boreholeId, surveyId } }) {
      mustExist(boreholes[boreholeId]).baselineSurveyId = surveyId
    }
  },
  extraReducers: builder => builder
    .addCase(recordsDeleted, (boreholes, { payload: { boreholeIds, surveyIds } }) => {
      boreholeIds.forEach(id => delete boreholes[id])
      for (const borehole of Object.values(boreholes)) {
        if (surveyIds.includes(borehole.baselineSurveyId)) borehole.baselineSurveyId = null
      }
    })
    .addCase(surveyAdded, (boreholes, { payload: { survey, replacesId } }) => {
      const borehole = mustExist(boreholes[survey.boreholeId])
      if (replacesId && borehole.baselineSurveyId === replacesId) borehole.baselineSurveyId = survey.id
    })
})

export const { boreholeSaved, baselineChosen } = boreholesSlice.actions

export const selectBorehole = (state, boreholeId) => selectRecords(state).boreholes[boreholeId]

export const selectBoreholesAt = createSelector(
  [state => selectRecords(state).boreholes, (_state, siteId) => siteId],
  (boreholes, siteId) => Object.values(boreholes).filter(each => each.siteId === siteId).sort((a, b) => compareNames(a.code, b.code))
)
