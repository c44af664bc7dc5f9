import { createSimulator } from '../../dev/simulator'
import { recordLinkEvents, settleWithin } from '../../test/linkRecorder'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

async function startScan (options) {
  const simulator = createSimulator(options)
  const recorder = recordLinkEvents(simulator.link)
  const scanOutcome = await settleWithin(1000, simulator.link.scan())
  return { ...simulator, ...recorder, scanOutcome }
}

describe('scan', () => {
  it('finds each instrument with its kind, name and signal strength', async () => {
    const { getEvents } = await startScan()
    expect(getEvents('found').slice(0, 2)).toMatchObject([
      { kind: 'probe', name: 'PRB-0421', rssi: expect.any(Number) },
      { kind: 'reel', name: 'REL-0107', rssi: expect.any(Number) }
    ])
  })

  it('sets the status to scanning until stopScan', async () => {
    const { link, getEvents } = await startScan()
    await link.stopScan()
    expect(getEvents('status').filter(({ kind }) => kind === 'probe').map(({ status }) => status)).toEqual(['scanning', 'disconnected'])
  })

  it.each([
    [{ bluetooth: 'off' }, 'bluetooth-off'],
    [{ bluetooth: 'unsupported' }, 'unsupported'],
    [{ permission: 'denied' }, 'permission-denied'],
    [{ permission: 'blocked' }, 'permission-blocked']
  ])('with %j rejects with %s', async (options, code) => {
    expect((await startScan(options)).scanOutcome).toMatchObject({ name: 'LinkError', code })
  })

  it('reports location-off, which arrives through the scan listener', async () => {
    expect((await startScan({ location: 'off' })).getRadioProblem()).toBe('location-off')
  })

  it.each([
    ['bluetooth', 'off', 'on'],
    ['permission', 'denied', 'granted'],
    ['permission', 'blocked', 'granted'],
    ['location', 'off', 'on']
  ])('resumes by itself when %s changes from %s to %s', async (control, faultyValue, workingValue) => {
    const { controls, getRadioProblem, getFoundNames } = await startScan({ [control]: faultyValue })
    await jest.advanceTimersByTimeAsync(40_000)
    controls.change({ [control]: workingValue })
    await jest.advanceTimersByTimeAsync(9000)
    expect([getRadioProblem(), getFoundNames()]).toEqual([null, ['PRB-0421', 'REL-0107']])
  })

  it('stays within Android\'s limit of five scans in 30 s', async () => {
    const { link, getEvents } = await startScan()
    for (let scanCount = 1; scanCount < 8; scanCount++) await settleWithin(500, link.scan())
    expect(getEvents('radio').filter(({ problem }) => problem)).toEqual([])
  })
})
