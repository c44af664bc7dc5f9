import { buildReading } from '../../test/builders'
import { throwDiskFull } from '../../test/fakeStorage'
import {
  createBorehole, createCompleteSurvey, createDraftSurvey, flushPromises, loadSurveyRecords, openStore, restartStore
} from '../../test/storeHarness'
import { selectApp } from './app'
import { chooseBaseline, saveBorehole, selectBorehole } from './boreholes'
import { holdRecords, selectRecords } from './records'
import { saveSite, selectSiteList } from './sites'
import { amendSurvey, completeSurvey, deleteSurvey, markExported, saveEntries } from './surveys'

const FIRST_READING = { changes: [{ pass: 0, index: 0, entry: buildReading({ depthM: 2 }) }] }

let store
let borehole

beforeEach(async () => {
  store = await openStore()
  borehole = await createBorehole(store)
})

const getSaveErrorCode = () => selectApp(store.getState()).saveError?.code
const getSiteNames = ({ getState }) => selectSiteList(getState()).map(site => site.name)
const createSite = name => store.dispatch(saveSite({ name, notes: '' }))

describe('a complete survey', () => {
  it('refuses a changed reading', async () => {
    await store.dispatch(saveEntries(await createCompleteSurvey(store, borehole), FIRST_READING))
    expect(getSaveErrorCode()).toBe('survey-locked')
  })

  it('refuses a changed wheelbase', async () => {
    await store.dispatch(amendSurvey(await createCompleteSurvey(store, borehole), { wheelbaseM: 1 }))
    expect(getSaveErrorCode()).toBe('survey-locked')
  })

  it('accepts changed notes', async () => {
    await store.dispatch(amendSurvey(await createCompleteSurvey(store, borehole), { notes: 'Cap replaced' }))
    const [{ survey }] = await loadSurveyRecords(await restartStore(store), borehole.id)
    expect(survey.notes).toBe('Cap replaced')
  })

  it('keeps its depths when the borehole is edited', async () => {
    await createCompleteSurvey(store, borehole)
    await store.dispatch(saveBorehole({ id: borehole.id, bottomDepthM: 10, intervalM: 1 }))
    const [{ rows }] = await loadSurveyRecords(store, borehole.id)
    expect(rows.map(row => row.depthM)).toEqual([2, 1.5, 1, 0.5, 0])
  })
})

describe('an unfinished survey', () => {
  it('cannot be completed', async () => {
    await store.dispatch(completeSurvey(await createDraftSurvey(store, borehole)))
    expect(getSaveErrorCode()).toBe('survey-unfinished')
  })

  it('cannot be the baseline', async () => {
    await store.dispatch(chooseBaseline(await createDraftSurvey(store, borehole)))
    expect(getSaveErrorCode()).toBe('survey-unfinished')
  })

  it('counts as unexported again after a new reading', async () => {
    const survey = await createDraftSurvey(store, borehole)
    await store.dispatch(markExported(survey))
    await store.dispatch(saveEntries(survey, FIRST_READING))
    expect(selectBorehole(store.getState(), borehole.id).summary.unexportedCount).toBe(1)
  })
})

describe('deleting the baseline survey', () => {
  it('clears baselineSurveyId', async () => {
    const survey = await createCompleteSurvey(store, borehole)
    await store.dispatch(chooseBaseline(survey))
    expect(selectBorehole(store.getState(), borehole.id).baselineSurveyId).toBe(survey.id)
    await store.dispatch(deleteSurvey(survey))
    expect(selectBorehole(store.getState(), borehole.id).baselineSurveyId).toBeNull()
  })
})

describe('a change', () => {
  it('is not visible until it has been written', async () => {
    store.storage.beforeWrite = () => new Promise(() => {})
    createSite('South Cut')
    await flushPromises()
    expect(getSiteNames(store)).toEqual(['North Cut'])
  })

  it('is not lost to a concurrent change', async () => {
    await Promise.all(['A', 'B', 'C'].map(createSite))
    expect(getSiteNames(await restartStore(store))).toEqual(['A', 'B', 'C', 'North Cut'])
  })

  it('to one reading rewrites only its block', async () => {
    const survey = await createDraftSurvey(store, borehole)
    await store.dispatch(saveEntries(survey, FIRST_READING))
    store.storage.afterWrite = jest.fn()
    await store.dispatch(saveEntries(survey, { changes: [{ pass: 0, index: 1, entry: buildReading({ depthM: 1.5 }) }] }))
    expect(store.storage.afterWrite.mock.calls.flat(2)).toEqual([`readings/${borehole.id}/${survey.id}/0/0`])
  })
})

describe('on a full disk', () => {
  beforeEach(async () => {
    store.storage.beforeWrite = throwDiskFull
    await createSite('South Cut')
  })

  it('the error is reported', () => {
    expect(getSaveErrorCode()).toBe('write-failed')
  })

  it('the previous state remains', () => {
    expect(getSiteNames(store)).toEqual(['North Cut'])
  })

  it('the next successful write does not include the failed change', async () => {
    store.storage.beforeWrite = null
    await createSite('West Cut')
    expect(getSiteNames(await restartStore(store))).toEqual(['North Cut', 'West Cut'])
  })
})

describe('held records', () => {
  it('are evicted from memory on release', async () => {
    const survey = await createCompleteSurvey(store, borehole)
    const { loaded, release } = store.dispatch(holdRecords({ boreholeId: borehole.id, surveyIds: [survey.id] }))
    await loaded
    expect(Object.keys(selectRecords(store.getState()).readings)).toEqual([survey.id])
    release()
    await flushPromises()
    expect(selectRecords(store.getState()).readings).toEqual({})
  })
})
