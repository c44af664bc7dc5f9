import { FakeStorage } from '../../../test/fakeStorage'
import VERSION_1_ROWS from '../../../test/fixtures/storage/version1.json'
import { RECORDED } from '../../../test/fixtures/surveys'
import { RunHarness } from '../../../test/runHarness'
import { loadSurveyRecords, openStore } from '../../../test/storeHarness'
import { depthRows, displacementProfile } from '../../survey'
import { selectInstrument, selectZeroChecks } from '../instruments'
import { holdRecords, selectRecords } from '../records'
import { selectSettings } from '../settings'
import { selectSiteList } from '../sites'

// The fixture is what release 1.0 stored. Never regenerate or edit it: a later format must migrate it.
describe('a store of format version 1', () => {
  let store

  beforeEach(async () => {
    store = await openStore(new FakeStorage(VERSION_1_ROWS))
  })

  const findBorehole = code => Object.values(selectRecords(store.getState()).boreholes).find(borehole => borehole.code === code)
  const loadOnlySurvey = async code => (await loadSurveyRecords(store, findBorehole(code).id))[0]

  it('has its settings', () => {
    expect(selectSettings(store.getState()))
      .toMatchObject({ units: 'ft', handsFree: true, sound: false, goodStdDeg: 0.003, operator: 'AB' })
  })

  it('has its site', () => {
    expect(selectSiteList(store.getState()))
      .toMatchObject([{ name: 'North Cut', notes: 'Zufahrt über Tor 2', boreholeCount: 3, surveyCount: 3, unexportedCount: 2 }])
  })

  it('has every field of a complete survey', async () => {
    expect(await loadOnlySurvey('BH-1')).toMatchObject({
      survey: { ...RECORDED.survey, exportedAt: '2027-01-08T10:00:00.000+00:00' },
      rows: depthRows(RECORDED.survey, RECORDED.entries)
    })
  })

  it('has its baseline', async () => {
    expect(findBorehole('BH-1').baselineSurveyId).toBe((await loadOnlySurvey('BH-1')).survey.id)
  })

  it('has the skips and readings of an unfinished survey across two blocks', async () => {
    const { rows } = await loadOnlySurvey('BH-2')
    expect(rows.slice(48, 53).map(row => row[0]))
      .toMatchObject([{ skipReason: 'Casing blocked' }, { tiltADeg: 0.61 }, { tiltADeg: 0.72 }, { tiltADeg: 0.83 }, null])
  })

  it('resumes an unfinished survey at its pending re-take', async () => {
    expect(new RunHarness(await loadOnlySurvey('BH-2')).summary.target).toEqual({ pass: 0, index: 51 })
  })

  it('has a survey imported from GKN', async () => {
    expect(displacementProfile(await loadOnlySurvey('BH-3')).at(-1).cumulative.a).toBeCloseTo(120.4265, 3)
  })

  it('has the probe\'s typed certificate', () => {
    expect(selectInstrument(store.getState(), 'probe:PRB-0421').certificate)
      .toEqual({ calibrationDate: '2026-09-01', calibrationDue: '2027-09-01' })
  })

  it('has the probe\'s zero check', async () => {
    await store.dispatch(holdRecords({ probeId: 'probe:PRB-0421' })).loaded
    expect(selectZeroChecks(store.getState(), 'probe:PRB-0421')).toMatchObject([{ checksum: { a: 0.03, b: -0.01 }, result: 'pass' }])
  })

  it('finishes an interrupted delete', () => {
    const [deletedId] = Object.keys(JSON.parse(VERSION_1_ROWS['catalog/deleted']))
    expect(Object.keys(store.storage.rows).filter(key => key.includes(deletedId))).toEqual([])
  })

  it('reads a row that is stored in parts', async () => {
    const text = VERSION_1_ROWS['catalog/sites']
    const parts = { 'catalog/sites': '2', 'catalog/sites#0': text.slice(0, 90), 'catalog/sites#1': text.slice(90) }
    const { getState } = await openStore(new FakeStorage({ ...VERSION_1_ROWS, ...parts }))
    expect(selectSiteList(getState())[0].name).toBe('North Cut')
  })
})
