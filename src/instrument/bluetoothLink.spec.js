import { createSimulator } from '../../dev/simulator'
import { recordLinkEvents, settleWithin } from '../../test/linkRecorder'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

async function connectProbe (options) {
  const simulator = createSimulator(options)
  const recorder = recordLinkEvents(simulator.link)
  const connectOutcome = await settleWithin(6000, simulator.link.connect('probe', { kind: 'probe', serial: 'PRB-0421' }))
  return { ...simulator, ...recorder, connectOutcome }
}

async function changeControls ({ controls }, choices, durationMs) {
  controls.change(choices)
  await jest.advanceTimersByTimeAsync(durationMs)
}

/** Returns a list that receives `{ startMs, endMs }` for each later connection attempt, relative to now. */
function recordAttempts ({ radio: { manager } }) {
  const attempts = []
  const originMs = Date.now()
  const { connectToDevice } = manager
  manager.connectToDevice = (...args) => {
    const attempt = { startMs: Date.now() - originMs }
    attempts.push(attempt)
    return connectToDevice(...args).finally(() => {
      attempt.endMs = Date.now() - originMs
    })
  }
  return attempts
}

describe('connect', () => {
  it('resolves with the probe\'s info', async () => {
    const { connectOutcome } = await connectProbe({ calibrationDue: '2027-09-01' })
    expect(connectOutcome).toMatchObject({ serial: 'PRB-0421', firmware: '2.1', wheelbaseM: 0.5, calibrationDue: '2027-09-01' })
  })

  it('retries after GATT error 133', async () => {
    expect((await connectProbe({ connects: 'flaky' })).getStatus('probe').status).toBe('connected')
  })

  it.each([
    ['away', 'connect-failed'],
    ['foreign', 'not-an-instrument'],
    ['silent', 'silent'],
    ['swapped', 'different-instrument']
  ])('to a probe that is %s rejects with %s', async (probe, code) => {
    expect((await connectProbe({ probe })).connectOutcome).toMatchObject({ name: 'LinkError', code })
  })

  it('starts the reel only after the probe has connected', async () => {
    const simulator = createSimulator()
    const attempts = recordAttempts(simulator)
    await settleWithin(2000, Promise.all(['probe', 'reel'].map(kind => simulator.link.connect(kind, { kind }))))
    expect(attempts[1].startMs).toBeGreaterThanOrEqual(attempts[0].endMs)
  })

  it('rejects as cancelled after disconnect', async () => {
    const { link } = createSimulator({ probe: 'away' })
    setTimeout(() => link.disconnect('probe'), 1000)
    expect(await settleWithin(1100, link.connect('probe', { kind: 'probe' }))).toMatchObject({ code: 'cancelled' })
  })
})

describe('the sample stream', () => {
  it.each(['whole', 'small', 'merged', 'garbage'])('loses and adds no sample with %s packets', async packets => {
    const times = (await connectProbe({ packets })).getEvents('sample').map(sample => sample.t)
    expect(new Set(times.slice(1).map((t, index) => t - times[index]))).toEqual(new Set([50]))
  })

  it('delivers each sample once after a reconnect', async () => {
    const { radio, getEvents } = await connectProbe()
    radio.drop('probe')
    await jest.advanceTimersByTimeAsync(1000)
    const countBefore = getEvents('sample').length
    await jest.advanceTimersByTimeAsync(1000)
    expect(getEvents('sample').length - countBefore).toBe(20)
  })
})

describe('a lost connection', () => {
  it('causes one attempt, although the library reports the loss twice', async () => {
    const session = await connectProbe()
    const attempts = recordAttempts(session)
    session.radio.drop('probe')
    await jest.advanceTimersByTimeAsync(10_000)
    expect(attempts).toHaveLength(1)
  })

  it('is detected after 3 s of silence', async () => {
    const session = await connectProbe()
    await changeControls(session, { probe: 'silent' }, 3600)
    expect(session.getStatus('probe')).toMatchObject({ status: 'lost', retrying: true })
  })

  it('is retried every 3 s for 60 s', async () => {
    const session = await connectProbe()
    const attempts = recordAttempts(session)
    await changeControls(session, { probe: 'swapped' }, 120_000)
    expect(attempts.map(attempt => attempt.startMs)).toEqual(Array.from({ length: 20 }, (_, index) => index * 3000))
  })

  it('has no overlapping attempts when each takes 5 s to time out', async () => {
    const session = await connectProbe()
    const attempts = recordAttempts(session)
    await changeControls(session, { probe: 'away' }, 12_000)
    expect(attempts).toEqual([{ startMs: 0, endMs: 5000 }, { startMs: 5000, endMs: 10_000 }, { startMs: 10_000 }])
  })

  it.each([[59_000, true], [61_000, false]])('after %d ms has retrying = %s', async (durationMs, retrying) => {
    const session = await connectProbe()
    await changeControls(session, { probe: 'away' }, durationMs)
    expect(session.getStatus('probe')).toMatchObject({ status: 'lost', retrying })
  })

  it('reconnects on retry() after the 60 s have ended', async () => {
    const session = await connectProbe()
    await changeControls(session, { probe: 'away' }, 70_000)
    session.link.retry()
    await changeControls(session, { probe: 'on' }, 1000)
    expect(session.getStatus('probe').status).toBe('connected')
  })

  it('reconnects when Bluetooth is turned on after the 60 s have ended', async () => {
    const session = await connectProbe()
    await changeControls(session, { bluetooth: 'off' }, 70_000)
    await changeControls(session, { bluetooth: 'on' }, 1000)
    expect(session.getStatus('probe').status).toBe('connected')
  })

  it('emits no sample from a probe with a different serial', async () => {
    const session = await connectProbe()
    const countBefore = session.getEvents('sample').length
    await changeControls(session, { probe: 'swapped' }, 10_000)
    expect(session.getEvents('sample')).toHaveLength(countBefore)
  })

  it('is not retried after disconnect', async () => {
    const session = await connectProbe()
    await changeControls(session, { probe: 'away' }, 1000)
    await session.link.disconnect('probe')
    await changeControls(session, { probe: 'on' }, 10_000)
    expect(session.getStatus('probe').status).toBe('disconnected')
  })
})
