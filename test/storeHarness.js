import { simulatedSurvey } from '../dev/simulatedSurvey'
import { createAppStore } from '../src/store'
import { saveBorehole, selectBorehole } from '../src/store/boreholes'
import { holdRecords, openRecords } from '../src/store/records'
import { saveSite } from '../src/store/sites'
import { addSurvey, selectSurveyRecord, selectSurveysOf } from '../src/store/surveys'
import { FakeStorage } from './fakeStorage'

const BOREHOLE_FIELDS = { code: 'BH-1', topDepthM: 0, bottomDepthM: 2, intervalM: 0.5, wheelbaseM: 0.5, a0AzimuthDeg: 0, notes: '' }

/** Resolves once the store's background work, which uses only promises, has finished. */
export function flushPromises () {
  return new Promise(jest.requireActual('node:timers').setImmediate)
}

/** Starts the app's store on `storage`. The returned store also has that `storage`. */
export async function openStore (storage = new FakeStorage(), services = {}) {
  const store = createAppStore({ links: {}, storage, ...services })
  await store.dispatch(openRecords())
  await flushPromises()
  return { ...store, storage }
}

/** Starts a new store on a copy of what `store` has written. */
export function restartStore (store, services) {
  return openStore(new FakeStorage(store.storage.rows), services)
}

/** Creates a borehole, in a new site unless `overrides` has a `siteId`. */
export async function createBorehole ({ dispatch, getState }, overrides = {}) {
  const siteId = overrides.siteId ?? await dispatch(saveSite({ name: 'North Cut', notes: '' }))
  const boreholeId = await dispatch(saveBorehole({ ...BOREHOLE_FIELDS, ...overrides, siteId }))
  return selectBorehole(getState(), boreholeId)
}

export async function createCompleteSurvey ({ dispatch }, borehole, startedAt = '2026-06-01T09:00:00Z') {
  return { id: await dispatch(addSurvey(simulatedSurvey(borehole, startedAt))), boreholeId: borehole.id }
}

export async function createDraftSurvey ({ dispatch }, borehole) {
  const { survey } = simulatedSurvey(borehole, '2027-01-07T09:00:00Z')
  const draft = { ...survey, status: 'draft', quality: null, completedAt: null, exportedAt: null }
  return { id: await dispatch(addSurvey({ survey: draft, entries: [] })), boreholeId: borehole.id }
}

/** Loads every survey of a borehole with its rows, newest first. */
export async function loadSurveyRecords ({ dispatch, getState }, boreholeId) {
  await dispatch(holdRecords({ boreholeId })).loaded
  const surveyIds = selectSurveysOf(getState(), boreholeId).map(survey => survey.id)
  await dispatch(holdRecords({ boreholeId, surveyIds })).loaded
  return surveyIds.map(surveyId => selectSurveyRecord(getState(), boreholeId, surveyId))
}
