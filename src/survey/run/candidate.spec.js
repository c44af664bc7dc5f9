import { buildRows, buildSquareWave, CASING_TILTS } from '../../../test/builders'
import { RunHarness } from '../../../test/runHarness'

describe('Accept', () => {
  function acceptWithPendingSave () {
    const run = new RunHarness()
    run.confirmsSaves = false
    run.acceptReadings(1)
    return run
  }

  it('keeps the target until the save is confirmed', () => {
    expect(acceptWithPendingSave().summary).toMatchObject({ targetDepthM: 5, isSaving: true })
  })

  it('moves the target up one interval once the save is confirmed', () => {
    const run = acceptWithPendingSave()
    run.sendEvent('saved')
    expect(run.summary.targetDepthM).toBe(4.5)
  })

  it('saves once when sent twice', () => {
    const run = acceptWithPendingSave()
    run.sendEvent('accept')
    expect(run.saves).toHaveLength(1)
  })

  it('can be repeated with the same reading after a failed save', () => {
    const run = acceptWithPendingSave()
    run.sendEvent('save-failed')
    run.sendEvent('accept')
    expect(run.saves.map(save => save.changes[0].entry.tiltADeg)).toEqual([0.8, 0.8])
  })

  it.each([[false, 0], [true, 1]])('of a poor reading with confirmed = %s causes %d saves', (confirmed, saveCount) => {
    const run = new RunHarness()
    run.startReading()
    run.sendSamples(buildSquareWave(40, 0.8, 0.02))
    run.sendEvent('accept', { confirmed })
    expect(run.saves).toHaveLength(saveCount)
  })

  it('at the top depth opens the 180° pass at the bottom', () => {
    const run = new RunHarness()
    run.acceptReadings(10)
    expect(run.summary).toMatchObject({ phase: 'briefing', target: { pass: 180, index: 0 } })
  })

  it('at the top depth plays the finished cue', () => {
    const run = new RunHarness()
    run.acceptReadings(10)
    expect(run.cues.slice(-2)).toEqual(['saved', 'finished'])
  })

  it('at the top of the 180° pass finishes the run', () => {
    const run = new RunHarness()
    run.acceptReadings(20)
    expect(run.summary.phase).toBe('finished')
  })
})

describe('a candidate', () => {
  it('counts the readings discarded before it as retakes', () => {
    const run = new RunHarness()
    run.takeReading()
    run.sendEvent('retake')
    run.takeReading()
    expect(run.summary.candidate.reading.retakes).toBe(1)
  })

  it('has both checksums in the 180° pass', () => {
    const run = new RunHarness()
    run.acceptReadings(10)
    run.takeReading([-0.74, 0.33])
    expect(run.summary.candidate.checksum).toEqual({ a: expect.closeTo(0.06, 9), b: expect.closeTo(0.03, 9) })
  })

  it('has the change since the previous survey', () => {
    const run = new RunHarness({ previousRows: buildRows(CASING_TILTS) })
    run.takeReading([0.82, -0.31])
    expect(run.summary.candidate.change).toEqual({ a: expect.closeTo(0.02, 9), b: expect.closeTo(-0.01, 9) })
  })

  it('with a warning is not accepted hands-free', () => {
    const run = new RunHarness({ mode: 'hands-free', previousRows: buildRows(CASING_TILTS) })
    run.moveToTarget()
    run.sendSteadySamples(40, [-0.8, 0.3])
    expect([run.summary.candidate.warning.kind, run.saves]).toEqual(['wrong-groove', []])
  })
})
