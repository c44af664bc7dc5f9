import fc from 'fast-check'

import { RUN_SURVEY, RunHarness } from '../../../test/runHarness'
import { isReading, PASSES } from '../model'

const SURVEY = { ...RUN_SURVEY, bottomDepthM: 2 }

/**
 * A run plus an independent model of the cable and the storage. Tilt A encodes the probe's true depth and tilt B its
 * orientation, so a reading reveals where its samples were taken.
 */
function createModel (mode) {
  const run = new RunHarness({ survey: SURVEY, mode })
  run.confirmsSaves = false
  return { run, trueDepthM: 0, truePass: 0, storedEntries: new Map(), confirmedReadings: [], erasedCount: 0 }
}

function moveCable (model, depthM) {
  model.trueDepthM = depthM
  if (model.run.state.conditions.hasReel) model.run.sendEvent('depth', { depthM })
}

function streamSamples (model, sampleCount) {
  moveCable(model, model.trueDepthM)
  model.run.sendSteadySamples(sampleCount, [model.trueDepthM, model.truePass / 1000])
}

function sendTap (model, type, fields) {
  const { run } = model
  const isIdle = !run.state.saving
  if (isIdle) model.lastTap = type
  if (isIdle && type === 'start' && run.state.phase === 'briefing') model.truePass = run.state.target.pass
  run.sendEvent(type, fields)
}

function confirmSave (model) {
  if (!model.run.state.saving) return
  for (const { pass, index, entry } of model.run.saves.at(-1).changes) {
    const key = `${pass}:${index}`
    if (isReading(model.storedEntries.get(key)) && !isReading(entry) && model.lastTap !== 'restart') model.erasedCount++
    if (isReading(entry)) model.confirmedReadings.push({ pass, index, entry })
    model.storedEntries.set(key, entry)
  }
  model.run.sendEvent('saved')
}

function readTarget (model) {
  sendTap(model, 'start')
  moveCable(model, model.run.summary.targetDepthM ?? 0)
  streamSamples(model, 1)
  sendTap(model, 'read')
}

const COMMANDS = {
  moveCable,
  streamSamples,
  sendTap,
  confirmSave,
  readTarget,
  sendEvent: (model, type, fields) => model.run.sendEvent(type, fields),
  setConditions: (model, changes) => model.run.setConditions(changes)
}

const passArbitrary = fc.constantFrom(...PASSES)
const buildCommand = (name, ...args) => fc.tuple(fc.constant(name), ...args)

const disturbanceArbitrary = fc.oneof(
  buildCommand('moveCable', fc.constantFrom(0.5, 0.8, 1, 1.5, 2)),
  buildCommand('streamSamples', fc.integer({ min: 1, max: 45 })),
  buildCommand('sendTap', fc.constantFrom('start', 'read', 'accept', 'retake', 'keep', 'trust-reel')),
  buildCommand('sendTap', fc.constantFrom('revisit', 'revisit', 'restart', 'skip'), fc.record({
    pass: passArbitrary, index: fc.nat(3), reason: fc.constant('Blocked')
  })),
  buildCommand('sendTap', fc.constant('go-back'), fc.record({ mistake: fc.record({ pass: passArbitrary, fromIndex: fc.nat(3) }) })),
  buildCommand('sendEvent', fc.constantFrom('silence', 'save-failed'), fc.record({ kind: fc.constantFrom('probe', 'reel') })),
  buildCommand('setConditions', fc.constantFrom({ hasProbe: false }, { hasReel: false }, { isForeground: false }))
)

// The commands that record one depth, each followed by a disturbance in about one case of five.
const depthArbitrary = fc.tuple(...[
  ['setConditions', { hasProbe: true, hasReel: true, isForeground: true }],
  ['sendTap', 'trust-reel'],
  ['readTarget'],
  ['streamSamples', 20],
  ['streamSamples', 20],
  ['sendTap', 'accept', { confirmed: true }],
  ['confirmSave']
].flatMap(command => [fc.constant(command), fc.oneof({ weight: 4, arbitrary: fc.constant(null) }, disturbanceArbitrary)]))

const sessionArbitrary = fc.record({
  mode: fc.constantFrom('tap', 'auto-read', 'hands-free'),
  depths: fc.array(depthArbitrary, { minLength: 8, maxLength: 16 })
})

function playSession ({ mode, depths }) {
  const model = createModel(mode)
  for (const [name, ...args] of depths.flat().filter(Boolean)) COMMANDS[name](model, ...args)
  return model
}

function assertForAllSessions (checkModel) {
  fc.assert(fc.property(sessionArbitrary, session => checkModel(playSession(session))), { numRuns: 150 })
}

describe('a run under random messages, taps, losses and failed saves', () => {
  it('accepts enough readings for the properties to be meaningful', () => {
    const readings = fc.sample(sessionArbitrary, 50).flatMap(session => playSession(session).confirmedReadings)
    expect(readings.length).toBeGreaterThan(200)
  })

  it('holds exactly the entries whose saves were confirmed', () => {
    assertForAllSessions(({ run, storedEntries }) => {
      for (const row of run.state.rows) {
        for (const pass of PASSES) expect(row[pass]).toBe(storedEntries.get(`${pass}:${row.index}`) ?? null)
      }
    })
  })

  it('erases an accepted reading only on restart', () => {
    assertForAllSessions(({ erasedCount }) => expect(erasedCount).toBe(0))
  })

  it('never saves one reading twice', () => {
    assertForAllSessions(({ confirmedReadings }) => {
      expect(new Set(confirmedReadings.map(({ entry }) => entry)).size).toBe(confirmedReadings.length)
    })
  })

  it('stores each reading at the depth and pass where all of its samples were taken', () => {
    assertForAllSessions(({ confirmedReadings }) => {
      for (const { pass, index, entry } of confirmedReadings) {
        const depthM = 2 - index / 2
        expect(entry).toMatchObject({ pass, depthM, tiltADeg: depthM, tiltBDeg: pass / 1000, stdA: 0, stdB: 0 })
      }
    })
  })
})
