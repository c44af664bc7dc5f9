import { buildRows, CASING_TILTS } from '../../../test/builders'
import { RunHarness } from '../../../test/runHarness'
import { attributeToFirstPass, surveyConcerns } from '../checks'

const mirrorTilts = tilts => tilts.map(([a, b]) => [-a, -b])
const NEXT_GROOVE_TILTS = CASING_TILTS.map(([a, b]) => [b, -a])

function acceptTilts (run, tilts) {
  for (const tilt of tilts) {
    run.takeReading(tilt)
    run.sendEvent('accept')
  }
}

function getReviewMistakes ({ state }) {
  return surveyConcerns({ survey: { runMemory: state.memory }, rows: state.rows }).mistakes
}

describe('after a 0° pass in the wrong groove', () => {
  function recordFirstPass () {
    const run = new RunHarness({ previousRows: buildRows(CASING_TILTS) })
    acceptTilts(run, NEXT_GROOVE_TILTS)
    return run
  }

  function goBackFromReview (secondPassTilts) {
    const run = recordFirstPass()
    acceptTilts(run, secondPassTilts)
    run.sendEvent('go-back', { mistake: getReviewMistakes(run)[0] })
    return run
  }

  it('a probe that is not turned is still named', () => {
    const run = recordFirstPass()
    run.takeReading(NEXT_GROOVE_TILTS[0])
    expect(run.summary.candidate.warning.kind).toBe('not-turned')
  })

  it('going back queues one pass when the 180° pass was correct', () => {
    expect(goBackFromReview(mirrorTilts(CASING_TILTS)).state.memory.redo).toHaveLength(10)
  })

  it('going back queues both passes when the 180° pass has the same mistake', () => {
    expect(goBackFromReview(mirrorTilts(NEXT_GROOVE_TILTS)).state.memory.redo).toHaveLength(20)
  })

  it('a correct re-take is not compared with the queued readings', () => {
    const run = goBackFromReview(mirrorTilts(NEXT_GROOVE_TILTS))
    run.takeReading()
    expect(run.summary.candidate.warning).toBeNull()
  })

  it('Review lists no mistake once every queued reading is replaced', () => {
    const run = goBackFromReview(mirrorTilts(NEXT_GROOVE_TILTS))
    run.acceptReadings(20)
    expect(getReviewMistakes(run)).toEqual([])
  })

  it('Review lists the readings that remain when the re-take is cancelled', () => {
    const run = goBackFromReview(mirrorTilts(CASING_TILTS))
    run.acceptReadings(3)
    run.sendEvent('keep')
    expect(getReviewMistakes(run)).toMatchObject([{ kind: 'wrong-groove', pass: 0, fromIndex: 3, toIndex: 9 }])
  })
})

describe('a missed mark', () => {
  const SLIPPED_TILTS = [...CASING_TILTS.toSpliced(4, 1), [0.4, -0.2]]

  it('stays in Review when only the candidate is re-taken', () => {
    const run = new RunHarness({ previousRows: buildRows(CASING_TILTS) })
    acceptTilts(run, SLIPPED_TILTS.slice(0, 5))
    run.takeReading(SLIPPED_TILTS[5])
    run.sendEvent('retake')
    expect(getReviewMistakes(run)).toMatchObject([{ kind: 'missed-mark', fromIndex: 4, toIndex: 4 }])
  })

  it('in the 0° pass of a baseline can be corrected from the warning in the 180° pass', () => {
    const run = new RunHarness()
    acceptTilts(run, SLIPPED_TILTS)
    for (run.takeReading(); !run.summary.candidate.warning?.isAmbiguous; run.takeReading()) run.sendEvent('accept')

    run.sendEvent('go-back', { mistake: attributeToFirstPass(run.summary.candidate.warning) })
    while (run.summary.target) run.acceptReadings(1)
    expect(run.state.rows.map(row => [row[0].tiltADeg, row[0].tiltBDeg])).toEqual(CASING_TILTS)
    expect(getReviewMistakes(run)).toEqual([])
  })
})
