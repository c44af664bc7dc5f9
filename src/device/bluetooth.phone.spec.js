import { Platform } from 'react-native'

import { recordLinkEvents, settleWithin } from '../../test/linkRecorder'

/** Creates the phone's link over ble-plx's own JavaScript. Modules are reloaded because its BleManager is a singleton. */
function createSession () {
  jest.resetModules()
  const simulator = require('../../test/native/nativeModules').installNativeModules()
  const { BlePlx, RNPermissions } = require('react-native').NativeModules
  const link = require('./bluetooth').createPhoneLink()
  return { ...simulator, ...recordLinkEvents(link), link, BlePlx, RNPermissions }
}

async function connectProbe (choices) {
  const session = createSession()
  session.controls.change(choices)
  return { ...session, connectOutcome: await settleWithin(2000, session.link.connect('probe', { kind: 'probe' })) }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

describe('the link over ble-plx', () => {
  it('creates no native client before first use, which would raise the iOS prompt', async () => {
    const { link, BlePlx } = createSession()
    await link.check()
    expect(BlePlx.createClient).not.toHaveBeenCalled()
  })

  it('scans for the two published services at low latency, with duplicates', async () => {
    const { link, BlePlx } = createSession()
    await settleWithin(100, link.scan())
    expect(BlePlx.startDeviceScan).toHaveBeenLastCalledWith(
      ['6b770001-52c4-4d0b-9a3e-7f1c0e8d45a2', '6b770002-52c4-4d0b-9a3e-7f1c0e8d45a2'],
      { scanMode: require('react-native-ble-plx').ScanMode.LowLatency, allowDuplicates: true }
    )
  })

  it('finds the probe and the reel', async () => {
    const { link, getFoundNames } = createSession()
    await settleWithin(1000, link.scan())
    expect(getFoundNames()).toEqual(['PRB-0421', 'REL-0107'])
  })

  it.each([[{ bluetooth: 'off' }, 'bluetooth-off'], [{ location: 'off' }, 'location-off']])('with %j reports %s', async (choices, code) => {
    const { link, controls, getRadioProblem } = createSession()
    controls.change(choices)
    await settleWithin(100, link.scan())
    expect(getRadioProblem()).toBe(code)
  })

  it('streams 20 samples a second in 20-byte packets when the MTU request fails', async () => {
    const { getEvents } = await connectProbe({ packets: 'small' })
    const countBefore = getEvents('sample').length
    await jest.advanceTimersByTimeAsync(1000)
    expect(getEvents('sample').length - countBefore).toBe(20)
  })

  it('connects after GATT error 133', async () => {
    expect((await connectProbe({ connects: 'flaky' })).connectOutcome).toMatchObject({ serial: 'PRB-0421' })
  })

  it('rejects a device that lacks the service', async () => {
    expect((await connectProbe({ probe: 'foreign' })).connectOutcome).toMatchObject({ code: 'not-an-instrument' })
  })

  it('reports a disconnection once, and reconnects', async () => {
    const { radio, getEvents } = await connectProbe()
    radio.drop('probe')
    await jest.advanceTimersByTimeAsync(10_000)
    const statuses = getEvents('status').filter(({ kind }) => kind === 'probe').map(({ status }) => status)
    expect(statuses).toEqual(['connecting', 'connected', 'lost', 'connected'])
  })
})

describe('the Bluetooth permission', () => {
  const EXPECTED_REQUESTS = {
    android: [
      [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
      [30, ['android.permission.ACCESS_FINE_LOCATION']]
    ],
    ios: [['18.0', ['ios.permission.BLUETOOTH']]]
  }

  it.each(EXPECTED_REQUESTS[Platform.OS])('on system version %s requests %j', async (version, expected) => {
    const { link, RNPermissions } = createSession()
    jest.spyOn(require('react-native').Platform, 'Version', 'get').mockReturnValue(version)
    RNPermissions.check.mockReturnValue('denied')
    await settleWithin(100, link.scan())
    expect(RNPermissions.request.mock.calls.flat()).toEqual(expected)
  })

  it.each([['denied', 'permission-denied'], ['blocked', 'permission-blocked']])('answered %s rejects with %s', async (answer, code) => {
    const { link, RNPermissions } = createSession()
    RNPermissions.check.mockReturnValue('denied')
    RNPermissions.request.mockReturnValue(answer)
    expect(await settleWithin(100, link.scan())).toMatchObject({ code })
  })

  it('reported as unavailable while Bluetooth is off rejects with bluetooth-off', async () => {
    const { link, controls, RNPermissions } = createSession()
    controls.change({ bluetooth: 'off' })
    RNPermissions.check.mockReturnValue('unavailable')
    expect(await settleWithin(100, link.scan())).toMatchObject({ code: 'bluetooth-off' })
  })
})
