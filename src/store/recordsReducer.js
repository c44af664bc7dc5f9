import { combineSlices } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'

import { statusFromEntries, worstQuality } from '../survey'
import { boreholesSlice, summariseSurveys } from './boreholes'
import { instrumentsSlice, zeroChecksSlice } from './instruments'
import { deletedSlice, entriesOf, mustExist, RuleError } from './records'
import { settingsSlice } from './settings'
import { sitesSlice } from './sites'
import { readingsSlice, surveysSlice } from './surveys'

const reduceSlices = combineSlices(
  settingsSlice, sitesSlice, boreholesSlice, surveysSlice, readingsSlice, instrumentsSlice, zeroChecksSlice, deletedSlice
)

/** The slices, and then what follows across them, so that a change and its consequences are one write. */
export function recordsReducer (before, action) {
  const changed = reduceSlices(before, action)
  if (!before || changed === before) return changed

  const after = withSummaries(withProgress(changed, before), before)
  changedIds(after.boreholes, before.boreholes).forEach(id => checkReferences(after, after.boreholes[id]))
  return after
}

function changedIds (after, before) {
  return after === before ? [] : Object.keys(after).filter(id => after[id] !== before[id])
}

function withProgress (records, before) {
  let { surveys } = records
  for (const id of changedIds(records.readings, before.readings)) {
    const { boreholeId } = records.readings[id]
    const survey = surveys[boreholeId][id]
    const entries = entriesOf(records.readings[id])
    const status = survey.status === 'complete' ? 'complete' : statusFromEntries(survey, entries)
    const updated = { ...survey, status, quality: worstQuality(entries) }
    if (!shallowEqual(updated, survey)) surveys = { ...surveys, [boreholeId]: { ...surveys[boreholeId], [id]: updated } }
  }
  return { ...records, surveys }
}

function withSummaries (records, before) {
  let { boreholes } = records
  for (const id of changedIds(records.surveys, before.surveys)) {
    const summary = summariseSurveys(Object.values(records.surveys[id]))
    if (!shallowEqual(summary, boreholes[id].summary)) boreholes = { ...boreholes, [id]: { ...boreholes[id], summary } }
  }
  return { ...records, boreholes }
}

function checkReferences ({ sites, surveys }, { id, siteId, baselineSurveyId }) {
  mustExist(sites[siteId])
  if (baselineSurveyId && surveys[id] && mustExist(surveys[id][baselineSurveyId]).status !== 'complete') {
    throw new RuleError('survey-unfinished')
  }
}
