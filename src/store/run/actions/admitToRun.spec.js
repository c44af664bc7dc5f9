import { createSimulator } from '../../../../dev/simulator'
import { FakeStorage } from '../../../../test/fakeStorage'
import { settleWithin } from '../../../../test/linkRecorder'
import { createBorehole, openStore } from '../../../../test/storeHarness'
import { connectDevice } from '../../link'
import { holdRecords } from '../../records'
import { saveSettings } from '../../settings'
import { selectSurveysOf } from '../../surveys'
import { admitToRun } from './admitToRun'
import { amendRunSetup } from './driveRun'

let simulator
let store
let boreholeId

beforeEach(async () => {
  jest.useFakeTimers()
  simulator = createSimulator({ spare: 'on' })
  store = await openStore(new FakeStorage(), { links: { simulator: simulator.link } })
  boreholeId = (await createBorehole(store)).id
  await store.dispatch(holdRecords({ boreholeId })).loaded
})

afterEach(() => jest.clearAllTimers())

function connectProbe (calibration, id = 'probe') {
  simulator.controls.change({ calibration })
  return settleWithin(1000, store.dispatch(connectDevice({ id, kind: 'probe' })))
}

const requestAdmission = request => store.dispatch(admitToRun({ boreholeId, ...request }))
const getSurveys = () => selectSurveysOf(store.getState(), boreholeId)

describe('a new survey', () => {
  it('needs a connected probe', async () => {
    expect(await requestAdmission({ recordAnyway: true })).toEqual({ obstacle: 'no-probe' })
  })

  it.each([['valid', 'ok'], ['soon', 'due']])('with calibration "%s" starts with flag %s', async (calibration, calibrationFlag) => {
    await connectProbe(calibration)
    await requestAdmission()
    expect(getSurveys()).toMatchObject([{ status: 'draft', calibrationFlag }])
  })

  it.each(['expired', 'none'])('with calibration "%s" is not created', async calibration => {
    await connectProbe(calibration)
    expect([await requestAdmission(), getSurveys()]).toEqual([{ obstacle: 'calibration' }, []])
  })

  it('does not inherit recordAnyway from the previous survey', async () => {
    await connectProbe('expired')
    await requestAdmission({ recordAnyway: true })
    expect(await requestAdmission()).toEqual({ obstacle: 'calibration' })
  })

  it('replaces an earlier draft', async () => {
    await connectProbe('valid')
    await requestAdmission()
    const { surveyId } = await requestAdmission()
    expect(getSurveys()).toMatchObject([{ id: surveyId }])
  })

  it('keeps the thresholds that were set when it started', async () => {
    await connectProbe('valid')
    await store.dispatch(saveSettings({ goodStdDeg: 0.003 }))
    await requestAdmission()
    await store.dispatch(saveSettings({ goodStdDeg: 0.005 }))
    expect(getSurveys()[0].goodStdDeg).toBe(0.003)
  })
})

describe('a resumed survey', () => {
  it('is refused when the calibration has expired since it started', async () => {
    await connectProbe('valid')
    const { surveyId } = await requestAdmission()
    await connectProbe('expired')
    expect(await requestAdmission({ surveyId })).toEqual({ obstacle: 'calibration' })
  })

  it('is admitted on its earlier recordAnyway', async () => {
    await connectProbe('expired')
    const { surveyId } = await requestAdmission({ recordAnyway: true })
    expect(await requestAdmission({ surveyId })).toEqual({ surveyId })
  })

  it('keeps its worst flag after the probe is recalibrated', async () => {
    await connectProbe('expired')
    const { surveyId } = await requestAdmission({ recordAnyway: true })
    await connectProbe('fresh')
    await requestAdmission({ surveyId })
    expect(getSurveys()[0].calibrationFlag).toBe('expired')
  })

  it('keeps a depth reference that was set on a reel connected after the start', async () => {
    const depthReference = { markDepthM: 1, offsetM: 0.2 }
    await connectProbe('valid')
    const { surveyId } = await requestAdmission()
    await settleWithin(1000, store.dispatch(connectDevice({ id: 'reel', kind: 'reel' })))
    await store.dispatch(amendRunSetup({ id: surveyId, boreholeId }, { depthSource: 'reel', depthReference }))
    await requestAdmission({ surveyId })
    expect(getSurveys()[0].depthReference).toEqual(depthReference)
  })

  it('is refused with a different probe', async () => {
    await connectProbe('valid')
    const { surveyId } = await requestAdmission()
    await connectProbe('valid', 'spare')
    expect(await requestAdmission({ surveyId, recordAnyway: true })).toEqual({ obstacle: 'different-probe' })
  })
})
