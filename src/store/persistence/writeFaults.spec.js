import { buildReading } from '../../../test/builders'
import { FakeStorage, throwDiskFull } from '../../../test/fakeStorage'
import { exported, imported, RECORDED } from '../../../test/fixtures/surveys'
import {
  createBorehole, createCompleteSurvey, createDraftSurvey, flushPromises, loadSurveyRecords, openStore
} from '../../../test/storeHarness'
import { isReading } from '../../survey'
import { selectRecords } from '../records'
import { deleteSite } from '../sites'
import { completeSurvey, importSurvey, saveEntries } from '../surveys'

/**
 * A scenario prepares `store` and returns the `initial` summary and the `steps` under test.
 * Each step has `execute`, which resolves truthy once its change is confirmed, and the summary `expected` afterwards.
 */
const SCENARIOS = {
  async 'a whole survey' (store) {
    const borehole = await createBorehole(store)
    const statuses = ['pass1', 'pass1', 'pass1', 'pass1', 'pass2', 'pass2', 'pass2', 'pass2', 'pass2', 'review']
    let survey

    async function startSurvey () {
      survey = await createDraftSurvey(store, borehole)
      return survey.id
    }

    function acceptReading (order) {
      const position = { pass: order < 5 ? 0 : 180, index: order % 5 }
      const entry = buildReading({ pass: position.pass, depthM: 2 - position.index / 2 })
      return store.dispatch(saveEntries(survey, { changes: [{ ...position, entry }] }))
    }

    return {
      initial: { 'BH-1': [] },
      steps: [
        { execute: startSurvey, expected: { 'BH-1': ['draft, 0 readings, null'] } },
        ...statuses.map((status, order) => ({
          execute: () => acceptReading(order),
          expected: { 'BH-1': [`${status}, ${order + 1} readings, good`] }
        })),
        { execute: () => store.dispatch(completeSurvey(survey)), expected: { 'BH-1': ['complete, 10 readings, good'] } }
      ]
    }
  },

  async 'an import of a GKN file and of the CSV that replaces it' (store) {
    const borehole = await createBorehole(store)
    let gknSurveyId

    async function importGkn () {
      gknSurveyId = await store.dispatch(importSurvey(borehole.id, { contents: imported(exported('gkn', RECORDED).text) }))
      return gknSurveyId
    }

    const importCsv = () => store.dispatch(importSurvey(borehole.id, { contents: RECORDED, replacesId: gknSurveyId }))

    return {
      initial: { 'BH-1': [] },
      steps: [
        { execute: importGkn, expected: { 'BH-1': ['complete, 6 readings, null'] } },
        { execute: importCsv, expected: { 'BH-1': ['complete, 7 readings, fair'] } }
      ]
    }
  },

  async 'a cascade delete of more than 500 rows' (store) {
    const otherBorehole = await createBorehole(store, { code: 'OTHER' })
    await createCompleteSurvey(store, otherBorehole)
    const borehole = await createBorehole(store)
    for (let count = 0; count < 251; count++) await createCompleteSurvey(store, borehole)

    const surveySummary = 'complete, 10 readings, good'
    return {
      initial: { OTHER: [surveySummary], 'BH-1': new Array(251).fill(surveySummary) },
      steps: [{ execute: () => store.dispatch(deleteSite(borehole.siteId)), expected: { OTHER: [surveySummary] } }]
    }
  }
}

/** Starts the app on `rows`. Returns a summary of each borehole's surveys, and the keys that belong to no record. */
async function inspectAfterRestart (rows) {
  const store = await openStore(new FakeStorage(rows))
  const summary = {}
  const ownedPrefixes = ['format', 'catalog/']

  for (const { id, code } of Object.values(selectRecords(store.getState()).boreholes)) {
    const records = await loadSurveyRecords(store, id)
    summary[code] = records.map(({ survey, rows }) => {
      const readingCount = rows.flatMap(row => [row[0], row[180]]).filter(isReading).length
      return `${survey.status}, ${readingCount} readings, ${survey.quality}`
    })
    ownedPrefixes.push(`surveys/${id}`, ...records.map(({ survey }) => `readings/${id}/${survey.id}/`))
  }

  const orphanKeys = Object.keys(store.storage.rows).filter(key => !ownedPrefixes.some(prefix => key.startsWith(prefix)))
  return { summary, orphanKeys }
}

/** Runs the scenario without faults, and copies the storage before and after each write: all that a kill can leave. */
async function captureKillPoints (prepareScenario) {
  const store = await openStore()
  const { storage } = store
  const { initial, steps } = await prepareScenario(store)
  const killPoints = [{ rows: { ...storage.rows }, expected: initial }]

  for (const { execute, expected } of steps) {
    // A step's first write makes its whole change. Any later write only removes deleted rows.
    storage.afterWrite = () => killPoints.push({ rows: { ...storage.rows }, expected })
    await execute()
    expect(killPoints.at(-1).expected).toBe(expected)
    await flushPromises()
  }
  return killPoints
}

describe.each(Object.entries(SCENARIOS))('%s', (_, prepareScenario) => {
  let killPoints

  beforeAll(async () => {
    killPoints = await captureKillPoints(prepareScenario)
  })

  it('is whole and has no orphan rows after a kill at any write', async () => {
    for (const { rows, expected } of killPoints) {
      expect(await inspectAfterRestart(rows)).toEqual({ summary: expected, orphanKeys: [] })
    }
  })

  it('changes nothing in a write that fails, and completes on retry', async () => {
    for (let failingWrite = 1; failingWrite < killPoints.length; failingWrite++) {
      const store = await openStore()
      const { storage } = store
      const { initial, steps } = await prepareScenario(store)
      storage.writeCount = 0
      storage.beforeWrite = () => storage.writeCount === failingWrite && throwDiskFull()

      let confirmedSummary = initial
      for (const { execute, expected } of steps) {
        if (!await execute()) {
          expect(await inspectAfterRestart(storage.rows)).toEqual({ summary: confirmedSummary, orphanKeys: [] })
          await execute()
        }
        confirmedSummary = expected
        await flushPromises()
      }
      expect(await inspectAfterRestart(storage.rows)).toEqual({ summary: confirmedSummary, orphanKeys: [] })
    }
  })
})
