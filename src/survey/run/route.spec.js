import { buildRows, CASING_TILTS } from '../../../test/builders'
import { RUN_SURVEY, RunHarness } from '../../../test/runHarness'

describe('revisit', () => {
  function revisitBottom (acceptedCount = 3) {
    const run = new RunHarness()
    run.acceptReadings(acceptedCount)
    run.sendEvent('revisit', { pass: 0, index: 0 })
    return run
  }

  it('keeps the accepted reading until its replacement is accepted', () => {
    const run = revisitBottom()
    run.takeReading([0.81, -0.3])
    expect(run.state.rows[0][0].tiltADeg).toBe(0.8)
  })

  it('replaces the reading and increments retakes', () => {
    const run = revisitBottom()
    run.takeReading([0.81, -0.3])
    run.sendEvent('accept')
    expect(run.state.rows[0][0]).toMatchObject({ tiltADeg: 0.81, retakes: 1 })
  })

  it('returns to the first unread depth afterwards', () => {
    const run = revisitBottom()
    run.acceptReadings(1)
    expect(run.summary.target).toEqual({ pass: 0, index: 3 })
  })

  it('can be cancelled', () => {
    const run = revisitBottom()
    run.sendEvent('keep')
    expect(run.summary.target).toEqual({ pass: 0, index: 3 })
  })

  it('shows the pass card when the probe must be turned', () => {
    expect(revisitBottom(12).summary).toMatchObject({ phase: 'briefing', target: { pass: 0, index: 0 } })
  })

  it('warns when a 0° re-take on a baseline is read with the probe still at 180°', () => {
    const run = revisitBottom(20)
    run.takeReading([-0.8, 0.3])
    expect(run.summary.candidate.warning).toMatchObject({ kind: 'wrong-groove', turn: 180 })
  })

  it('shows the pass card again when the probe must be turned back', () => {
    const run = revisitBottom(12)
    run.acceptReadings(1)
    expect(run.summary).toMatchObject({ phase: 'briefing', target: { pass: 180, index: 2 } })
  })
})

describe('skip', () => {
  it('in the 0° pass stores the reason for both passes', () => {
    const run = new RunHarness()
    run.sendEvent('skip', { reason: 'Silt' })
    expect(run.state.rows[0]).toEqual({
      index: 0,
      depthM: 5,
      0: { pass: 0, depthM: 5, skipReason: 'Silt' },
      180: { pass: 180, depthM: 5, skipReason: 'Silt' }
    })
  })

  it('with throughIndex starts the 180° pass above the blockage too', () => {
    const run = new RunHarness()
    run.sendEvent('skip', { reason: 'Blocked', throughIndex: 3 })
    run.acceptReadings(6)
    expect(run.summary.target).toEqual({ pass: 180, index: 4 })
  })

  it('never replaces a reading', () => {
    const run = new RunHarness()
    run.acceptReadings(1)
    run.sendEvent('revisit', { pass: 0, index: 0 })
    run.sendEvent('skip', { reason: 'Silt' })
    expect(run.state.rows[0][0].tiltADeg).toBe(0.8)
  })

  it('is undone for the 180° pass when the depth gets a 0° reading', () => {
    const run = new RunHarness()
    run.sendEvent('skip', { reason: 'Silt' })
    run.sendEvent('revisit', { pass: 0, index: 0 })
    run.acceptReadings(1)
    expect(run.state.rows[0][180]).toBeNull()
  })
})

describe('go-back', () => {
  /** Misses the mark at index 4, and takes the remedy when the warning appears at index 5. */
  function goBackAfterMissedMark () {
    const run = new RunHarness({ previousRows: buildRows(CASING_TILTS) })
    run.acceptReadings(4)
    run.takeReading(CASING_TILTS[5])
    run.sendEvent('accept')
    run.takeReading(CASING_TILTS[6])
    run.sendEvent('go-back', { mistake: run.summary.candidate.warning })
    return run
  }

  it('replaces every reading since the mistake', () => {
    const run = goBackAfterMissedMark()
    run.acceptReadings(6)
    expect(run.state.rows.map(row => [row[0].tiltADeg, row[0].tiltBDeg])).toEqual(CASING_TILTS)
  })

  it('continues in a run created from the saved memory', () => {
    const { state, saves } = goBackAfterMissedMark()
    const resumedRun = new RunHarness({ survey: { ...RUN_SURVEY, runMemory: saves.at(-1).memory }, rows: state.rows })
    expect(resumedRun.summary.target).toEqual({ pass: 0, index: 4 })
  })
})

describe('restart', () => {
  it('clears the readings of its pass, and no others, in one save', () => {
    const run = new RunHarness()
    run.acceptReadings(12)
    run.sendEvent('restart', { pass: 180 })
    expect(run.saves.at(-1).changes).toEqual([{ pass: 180, index: 0, entry: null }, { pass: 180, index: 1, entry: null }])
  })

  it('shows the pass card at the bottom', () => {
    const run = new RunHarness()
    run.acceptReadings(3)
    run.sendEvent('restart', { pass: 0 })
    expect(run.summary).toMatchObject({ phase: 'briefing', target: { pass: 0, index: 0 } })
  })
})
