import { FakeStorage } from '../../../test/fakeStorage'
import { createBorehole, createCompleteSurvey, loadSurveyRecords, openStore } from '../../../test/storeHarness'
import { selectApp } from '../app'
import { holdRecords, openRecords } from '../records'
import { saveSite, selectSiteList } from '../sites'
import { deleteSurvey, selectSurveyRecord } from '../surveys'

let storage
let borehole
let surveys

beforeEach(async () => {
  const store = await openStore()
  borehole = await createBorehole(store)
  surveys = [await createCompleteSurvey(store, borehole), await createCompleteSurvey(store, borehole)]
  storage = new FakeStorage(store.storage.rows)
})

afterEach(() => jest.useRealTimers())

const getSiteNames = store => selectSiteList(store.getState()).map(site => site.name)

function makeUnreadable () {
  storage.beforeRead = () => Promise.reject(new Error('disk I/O error'))
}

function replaceRow (key, text) {
  storage.rows[key] = text
}

describe.each([
  ['is unreadable', 'read-failed', makeUnreadable],
  ['has a truncated catalog row', 'damaged', () => replaceRow('catalog/sites', '{"a":')],
  ['has a catalog row of the wrong type', 'damaged', () => replaceRow('catalog/boreholes', '[]')],
  ['lacks a catalog row', 'damaged', () => delete storage.rows['catalog/boreholes']],
  ['lacks its format row', 'damaged', () => delete storage.rows.format],
  ['has a newer format version', 'newer-version', () => replaceRow('format', '{"version":2}')]
])('a store that %s', (_, code, injectFault) => {
  it(`fails to open with ${code}`, async () => {
    injectFault()
    const store = await openStore(storage)
    expect(selectApp(store.getState())).toMatchObject({ isOpen: false, openError: { code } })
  })

  it('is never written to', async () => {
    injectFault()
    const store = await openStore(storage)
    await store.dispatch(saveSite({ name: 'South Cut', notes: '' }))
    expect(storage.writeCount).toBe(0)
  })
})

describe('opening the store', () => {
  it('succeeds on retry once the storage is readable', async () => {
    makeUnreadable()
    const store = await openStore(storage)
    storage.beforeRead = null
    await store.dispatch(openRecords())
    expect(getSiteNames(store)).toEqual(['North Cut'])
  })

  it('waits for reads that take 30 s each, and writes nothing', async () => {
    jest.useFakeTimers()
    storage.beforeRead = () => new Promise(resolve => setTimeout(resolve, 30_000))
    const opening = openStore(storage)
    await jest.advanceTimersByTimeAsync(120_000)
    expect([getSiteNames(await opening), storage.writeCount]).toEqual([['North Cut'], 0])
  })

  it('reads no survey', async () => {
    jest.spyOn(storage, 'getMany')
    await openStore(storage)
    expect(storage.getMany.mock.calls.flat(2).filter(key => /^(surveys|readings)/.test(key))).toEqual([])
  })
})

describe.each([
  ['is truncated', text => text.slice(0, 100)],
  ['is missing', () => undefined],
  ['has a null tilt', text => text.replace(/"tiltADeg":[^,]+/, '"tiltADeg":null')],
  ['has a reading at the wrong depth', text => text.replace('"depthM":2', '"depthM":1')]
])('when a block of readings %s', (_, corruptText) => {
  async function openWithCorruptBlock () {
    const key = `readings/${borehole.id}/${surveys[0].id}/180/0`
    replaceRow(key, corruptText(storage.rows[key]))
    const store = await openStore(storage)
    const damagedIds = await store.dispatch(holdRecords({ boreholeId: borehole.id, surveyIds: surveys.map(({ id }) => id) })).loaded
    return { store, damagedIds }
  }

  it('its survey is reported as damaged', async () => {
    expect((await openWithCorruptBlock()).damagedIds).toEqual([surveys[0].id])
  })

  it('the other survey opens', async () => {
    const { store } = await openWithCorruptBlock()
    expect(selectSurveyRecord(store.getState(), borehole.id, surveys[1].id).rows).toHaveLength(5)
  })

  it('its survey can be deleted', async () => {
    const { store } = await openWithCorruptBlock()
    await store.dispatch(deleteSurvey(surveys[0]))
    expect(await loadSurveyRecords(store, borehole.id)).toHaveLength(1)
  })
})

describe('a corrupt row of survey headers', () => {
  it('is not overwritten by a new survey', async () => {
    replaceRow(`surveys/${borehole.id}`, '{"a":')
    await createCompleteSurvey(await openStore(storage), borehole)
    expect(storage.writeCount).toBe(0)
  })
})
