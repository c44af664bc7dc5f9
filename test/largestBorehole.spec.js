import { admitToRun, openRun, sendToRun } from '../src/store/run'
import { chooseReadingMode } from '../src/store/settings'
import { completeSurvey, exportSurvey, importSurvey, pickImportFiles, saveEntries } from '../src/store/surveys'
import { displacementProfile, surveyConcerns } from '../src/survey'
import { createEmitter } from '../src/tools/emitter'
import { buildReading, buildSeries } from './builders'
import { FakeStorage } from './fakeStorage'
import { createBorehole, flushPromises, loadSurveyRecords, openStore, restartStore } from './storeHarness'

const GEOMETRY = { topDepthM: 0, bottomDepthM: 1000, intervalM: 0.25 }
const DEPTH_COUNT = 4001
// To keep the test fast, the readings below this index are saved in one write, and only the rest go through the run.
const FIRST_STREAMED_INDEX = 3900

let store
let record

function connectInstruments (link) {
  for (const kind of ['probe', 'reel']) {
    link.emit({ type: 'info', kind, serial: kind, deviceId: kind, calibrationDate: '2020-01-01', calibrationDue: '2999-01-01' })
    link.emit({ type: 'status', kind, status: 'connected' })
  }
}

function buildDeepChanges (pass, tiltADeg) {
  return buildSeries(FIRST_STREAMED_INDEX, index => ({ pass, index, entry: buildReading({ pass, depthM: 1000 - index / 4, tiltADeg }) }))
}

async function streamPass (link, tiltADeg) {
  for (let index = FIRST_STREAMED_INDEX; index < DEPTH_COUNT; index++) {
    link.emit({ type: 'depth', depthM: 1000 - index / 4 })
    for (let t = 0; t < 2000; t += 50) link.emit({ type: 'sample', tiltADeg, tiltBDeg: 0, tempC: 11, t })
    await flushPromises()
  }
}

async function recordSurvey () {
  const link = createEmitter()
  const recordingStore = await openStore(new FakeStorage(), { links: { scripted: link }, cues: { play () {} } })
  const { dispatch } = recordingStore
  const { id: boreholeId } = await createBorehole(recordingStore, GEOMETRY)
  connectInstruments(link)
  await dispatch(chooseReadingMode('hands-free'))

  const { surveyId } = await dispatch(admitToRun({ boreholeId }))
  await loadSurveyRecords(recordingStore, boreholeId)
  for (const [pass, tiltADeg] of [[0, 30], [180, -30]]) {
    await dispatch(saveEntries({ id: surveyId, boreholeId }, { changes: buildDeepChanges(pass, tiltADeg) }))
    dispatch(openRun(boreholeId, surveyId))
    dispatch(sendToRun({ type: 'start' }))
    await streamPass(link, tiltADeg)
  }
  await dispatch(completeSurvey({ id: surveyId, boreholeId }))
  return { recordingStore, boreholeId }
}

describe('a 1,000 m borehole at 0.25 m', () => {
  let savedFiles

  const files = {
    async save (exportedFiles) {
      savedFiles = exportedFiles
      return { outcome: 'handed-off' }
    }
  }
  const filePicker = {
    pick: async () => savedFiles.map(({ name, text }) => ({ name, size: Buffer.byteLength(text), read: async () => Buffer.from(text) }))
  }

  beforeAll(async () => {
    const { recordingStore, boreholeId } = await recordSurvey()
    store = await restartStore(recordingStore, { files, filePicker })
    record = (await loadSurveyRecords(store, boreholeId))[0]
  })

  it('is recorded to completion', () => {
    expect(record.survey.status).toBe('complete')
  })

  it('has nothing to re-take in review', () => {
    expect(surveyConcerns(record)).toEqual({ mistakes: [], depths: [] })
  })

  it.each(['csv', 'gkn'])('gives the same displacement after export and import as %s', async format => {
    await store.dispatch(exportSurvey(record, { formats: [format], destination: 'folder' }))
    const { id: boreholeId } = await createBorehole(store, GEOMETRY)
    const [line] = await store.dispatch(pickImportFiles(boreholeId))
    await store.dispatch(importSurvey(boreholeId, line))

    const [importedRecord] = await loadSurveyRecords(await restartStore(store), boreholeId)
    // 4,001 depths × 250 mm × sin 30°.
    expect(displacementProfile(importedRecord).at(-1).cumulative.a).toBeCloseTo(500_125, 3)
  })
})
