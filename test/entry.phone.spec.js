import { Platform } from 'react-native'

const isAndroid = Platform.OS === 'android'

let app

/** Reloads all modules, because an entry point creates its store when it is required. */
async function launchEntry (entryPath = '../index') {
  jest.resetModules()
  app = await require('./native/phoneApp').launchApp(() => require(entryPath))
}

async function pressButtons (...names) {
  for (const name of names) await app.pressControl(name)
}

async function openNewBorehole () {
  await pressButtons('Create site')
  await app.fillField('Site name', 'North Cut')
  await pressButtons('Save', /^North Cut/, 'Add borehole')
  await app.fillField('Borehole ID', 'BH-1')
  await app.fillField('Bottom depth (m)', '0.5')
  await pressButtons('Save', /^BH-1/)
}

async function openRun () {
  await openNewBorehole()
  await pressButtons('Start survey', /^PRB-0421/, /^REL-0107/, 'Continue')
}

async function recordPassHandsFree (pass) {
  app.simulator.rig.turnTo(pass)
  await pressButtons(`Start ${pass}° pass`)
  for (const depthM of [0.5, 0]) {
    app.simulator.rig.moveTo(depthM)
    await app.advanceTime(7000)
  }
}

async function recordSurvey () {
  await openRun()
  await app.pressControl('Hands-free', 'radio')
  await recordPassHandsFree(0)
  await recordPassHandsFree(180)
  await app.advanceTime(1000)
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.spyOn(console, 'error')
})

afterEach(() => {
  app.closeApp()
  jest.clearAllTimers()
  const loggedErrors = console.error.mock.calls
  console.error.mockRestore()
  expect(loggedErrors).toEqual([])
})

describe('the phone entry point', () => {
  beforeEach(() => launchEntry())

  it('records a survey through the forms, Connect and the run, and opens Review', async () => {
    await recordSurvey()
    expect(app.hasText('Good to go')).toBe(true)
  })

  it('draws the charts of Review', async () => {
    await recordSurvey()
    await app.pressControl('Charts', 'radio')
    app.layOutChart('Checksum')
    expect(app.countChartPaths('Checksum')).toBe(2)
  })

  it('draws the chart of Compare', async () => {
    await recordSurvey()
    await pressButtons('Compare')
    app.layOutChart('Cumulative A')
    expect(app.countChartPaths('Cumulative A')).toBe(1)
  })

  it('attaches the CSV to a mail from Export', async () => {
    await recordSurvey()
    await pressButtons('Export', 'Email')
    expect(require('./fakeShare').apps.shown)
      .toMatchObject([{ kind: 'composer', attachments: [{ name: expect.stringMatching(/^North-Cut_BH-1_\d{8}_\d{4}\.csv$/) }] }])
  })

  it('takes a zero check', async () => {
    await pressButtons('Connect', /^PRB-0421/, 'Zero check', 'Read')
    await app.advanceTime(7000)
    app.simulator.rig.turnTo(180)
    await pressButtons('Read')
    await app.advanceTime(7000)
    expect(app.hasText('The probe’s bias is within limits.')).toBe(true)
  })

  it('opens Import', async () => {
    await openNewBorehole()
    await pressButtons('Import')
    expect(app.hasText('Choose files')).toBe(true)
  })

  it('opens Settings, which has no link row', async () => {
    await pressButtons('Settings')
    expect([app.hasText('Quality thresholds'), app.hasText('Instrument link')]).toEqual([true, false])
  })

  it('keeps the screen awake only while the run is open', async () => {
    const { activate, deactivate } = require('react-native').NativeModules.ReactNativeKCKeepAwake
    await openRun()
    expect([activate.mock.calls.length, deactivate.mock.calls.length]).toEqual([1, 0])
    await pressButtons('Back')
    expect(deactivate).toHaveBeenCalledTimes(1)
  })

  it('returns to Sites, with the data intact, after a render error', async () => {
    await openNewBorehole()
    jest.spyOn(require('../src/store/settings/settingsSlice'), 'selectDefaultIntervalM').mockImplementation(() => {
      throw new Error('Injected render error')
    })
    console.error.mockImplementation()
    await pressButtons('Edit borehole', 'Back to Sites')
    console.error.mockClear()
    expect(app.hasText(/^1 borehole/)).toBe(true)
  })
})

describe('the development entry point', () => {
  it('connects through the link that is chosen in Settings', async () => {
    await launchEntry('../dev/phone')
    app.simulator.controls.change({ bluetooth: 'off' })
    await pressButtons('Settings', /^Instrument link/)
    await app.pressControl('Simulator', 'radio')
    await pressButtons('Back', 'Connect', /^PRB-0421/)
    expect(app.hasText('Connected')).toBe(true)
  })
})

if (isAndroid) {
  describe('the hardware back button', () => {
    beforeEach(() => launchEntry())

    it('leaves an unchanged form', async () => {
      await pressButtons('Create site')
      await app.pressHardwareBack()
      expect(app.hasText('No sites yet')).toBe(true)
    })

    it('asks before leaving a changed form', async () => {
      await pressButtons('Create site')
      await app.fillField('Site name', 'North Cut')
      await app.pressHardwareBack()
      expect(app.hasText('Discard your changes?')).toBe(true)
    })

    it('asks before leaving a run', async () => {
      await openRun()
      await pressButtons('Start 0° pass')
      await app.pressHardwareBack()
      expect(app.hasText('Leave the survey?')).toBe(true)
    })

    it('closes a dialog and stays on its screen', async () => {
      await pressButtons('Settings', /^Units/)
      await app.pressHardwareBack()
      expect([app.hasText('Imperial (ft, in)'), app.hasText('Quality thresholds')]).toEqual([false, true])
    })
  })
}
