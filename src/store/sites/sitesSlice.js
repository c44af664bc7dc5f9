import { createSelector, createSlice } from '@reduxjs/toolkit'

import { newestFirst } from '../../tools/dates'
import { compareNames } from '../../tools/names'
import { recordsDeleted, selectRecords } from '../records'

export const sitesSlice = createSlice({
  name: 'sites',
  initialState: {},
  reducers: {
    siteSaved (sites, { payload: site }) {
      sites[site.id] = { createdAt: site.updatedAt, ...sites[site.id], ...site }
    }
  },
  extraReducers: builder => builder.addCase(recordsDeleted, (sites, { payload }) => {
    payload.siteIds.forEach(id => delete sites[id])
  })
})

export const { siteSaved } = sitesSlice.actions

export const selectSite = (state, siteId) => selectRecords(state).sites[siteId]

/** Every site by name, with its boreholes' summaries added up. */
export const selectSiteList = createSelector(
  [state => selectRecords(state).sites, state => selectRecords(state).boreholes],
  (sites, boreholes) => {
    const blank = { boreholeCount: 0, surveyCount: 0, unexportedCount: 0, unfinishedCount: 0, lastSurveyAt: null }
    const listed = new Map(Object.values(sites).map(site => [site.id, { ...site, ...blank }]))

    for (const { siteId, summary } of Object.values(boreholes)) {
      const site = listed.get(siteId)
      site.boreholeCount++
      site.surveyCount += summary.surveyCount
      site.unexportedCount += summary.unexportedCount
      site.unfinishedCount += summary.unfinishedCount
      site.lastSurveyAt = [site.lastSurveyAt, summary.lastSurveyAt].filter(Boolean).sort(newestFirst)[0] ?? null
    }
    return [...listed.values()].sort((a, b) => compareNames(a.name, b.name))
  }
)
