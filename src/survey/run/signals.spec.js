import { buildSeries, buildSquareWave } from '../../../test/builders'
import { RunHarness } from '../../../test/runHarness'
import { runGauges } from './views'

describe('Read', () => {
  it('is ignored while the reel is off target', () => {
    const run = new RunHarness()
    run.sendEvent('start')
    run.sendEvent('depth', { depthM: 4.94 })
    run.sendSteadySamples(5)
    run.sendEvent('read')
    expect(run.summary).toMatchObject({ phase: 'seeking', obstacle: 'off-target' })
  })

  it('uses no sample from before the tap', () => {
    const run = new RunHarness()
    run.moveToTarget()
    run.sendSteadySamples(40, [9, 9])
    run.sendEvent('read')
    run.sendSteadySamples(40, [0.8, -0.3])
    expect(run.summary.candidate.reading).toMatchObject({ tiltADeg: 0.8, tiltBDeg: -0.3, stdA: 0, sampleCount: 40 })
  })

  it('stores the reel depth with offsetM added', () => {
    const run = new RunHarness({ offsetM: 0.25 })
    run.sendEvent('start')
    run.sendEvent('depth', { depthM: 4.77 })
    run.sendSteadySamples(1)
    run.sendEvent('read')
    run.sendSteadySamples(40)
    expect(run.summary.candidate.reading).toMatchObject({ depthM: 5, reelDepthM: 5.02, manual: false })
  })

  it.each([
    ['off-target', run => run.sendEvent('depth', { depthM: 4.9 })],
    ['no-probe', run => run.setConditions({ hasProbe: false })],
    ['no-reel', run => run.sendEvent('silence', { kind: 'reel' })],
    ['background', run => run.setConditions({ isForeground: false })],
    ['gap', run => run.sendEvent('silence', { kind: 'probe' })],
    ['clock', run => run.sendEvent('sample', { tiltADeg: 0.8, tiltBDeg: -0.3, tempC: 11, t: 0 })]
  ])('is voided with reason %s', (reason, interruptRun) => {
    const run = new RunHarness()
    run.startReading()
    run.sendSteadySamples(20)
    interruptRun(run)
    run.sendSteadySamples(40)
    expect(run.summary).toMatchObject({ phase: 'seeking', candidate: null, voided: reason })
  })
})

describe('tap mode', () => {
  it('takes no reading without Read', () => {
    const run = new RunHarness()
    run.moveToTarget()
    run.sendSteadySamples(200)
    expect(run.summary.candidate).toBeNull()
  })
})

describe('auto-read mode', () => {
  function startAutoRead () {
    const run = new RunHarness({ mode: 'auto-read' })
    run.moveToTarget()
    return run
  }

  it('offers the first steady 2 s window and waits for Accept', () => {
    const run = startAutoRead()
    run.sendSteadySamples(40)
    expect([run.summary.phase, run.saves]).toEqual(['deciding', []])
  })

  it('waits while the probe drifts at 0.003°/s', () => {
    const run = startAutoRead()
    run.sendSamples(buildSeries(160, index => index * 0.00015))
    expect(run.summary.phase).toBe('seeking')
  })

  it('offers a drifting reading after the 8 s timeout', () => {
    const run = startAutoRead()
    run.sendSamples(buildSeries(161, index => index * 0.00015))
    expect(run.summary.candidate.doubts).toEqual(['settling'])
  })

  it('is not delayed by a spike that leaves σ good', () => {
    const run = startAutoRead()
    run.sendSamples(buildSeries(40, index => index === 38 ? 0.812 : 0.8))
    expect(run.summary.candidate.reading).toMatchObject({ tiltADeg: 0.8, rejectedCount: 1 })
  })

  it('collects a new window after Re-take', () => {
    const run = startAutoRead()
    run.sendSteadySamples(60)
    run.sendEvent('retake')
    run.sendSteadySamples(39)
    expect(run.summary.phase).toBe('seeking')
  })
})

describe('hands-free mode', () => {
  function startHandsFree (conditions) {
    const run = new RunHarness({ mode: 'hands-free', ...conditions })
    run.moveToTarget()
    return run
  }

  it('saves a good reading once, however long the probe stays', () => {
    const run = startHandsFree()
    run.sendSteadySamples(400)
    expect([run.saves.length, run.cues]).toEqual([1, ['saved']])
  })

  it('shows no candidate while it saves', () => {
    const run = startHandsFree()
    run.confirmsSaves = false
    run.sendSteadySamples(40)
    expect(run.summary).toMatchObject({ isSaving: true, candidate: null })
  })

  it('offers the reading for Accept when its save fails', () => {
    const run = startHandsFree()
    run.confirmsSaves = false
    run.sendSteadySamples(40)
    run.sendEvent('save-failed')
    expect(run.summary).toMatchObject({ phase: 'deciding', candidate: { reading: { tiltADeg: 0.8 } } })
  })

  it('asks about a fair reading', () => {
    const run = startHandsFree()
    run.sendSamples(buildSquareWave(200, 0.8, 0.005))
    expect([run.summary.candidate.reading.quality, run.saves, run.cues]).toEqual(['fair', [], ['attention']])
  })

  it('saves nothing while a dialog is open', () => {
    const run = startHandsFree()
    run.sendEvent('question', { isOpen: true })
    run.sendSteadySamples(80)
    expect(run.saves).toEqual([])
  })

  it('saves nothing on cable marks until the depth is confirmed', () => {
    const run = startHandsFree({ usesMarks: true })
    run.sendSteadySamples(200)
    expect(run.saves).toEqual([])
  })

  it('voids a reading on cable marks when the tilt changes before it is steady', () => {
    const run = startHandsFree({ usesMarks: true })
    run.startReading()
    run.sendSamples(buildSquareWave(45, 0.8, 0.02))
    run.sendSteadySamples(80, [0.6, 0])
    expect([run.summary.voided, run.saves]).toEqual(['moving', []])
  })

  it('marks a reading on cable marks as manual', () => {
    const run = startHandsFree({ usesMarks: true, hasReel: false })
    run.takeReading()
    expect(run.state.rows[0][0]).toMatchObject({ manual: true, reelDepthM: null })
  })
})

describe('the stability gauge', () => {
  it('is 1 for a steady window', () => {
    const run = new RunHarness()
    run.moveToTarget()
    run.sendSteadySamples(40)
    expect(runGauges(run.state).stability).toBe(1)
  })

  it('is 0 once the stream is silent', () => {
    const run = new RunHarness()
    run.moveToTarget()
    run.sendSteadySamples(40)
    run.sendEvent('silence', { kind: 'probe' })
    expect(runGauges(run.state).stability).toBe(0)
  })
})
