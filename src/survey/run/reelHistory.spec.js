import { RunHarness } from '../../../test/runHarness'
import { recordEncoder } from './reelHistory'

describe('recordEncoder', () => {
  it.each([[24.55, null], [24.551, { fromM: 24.5, toM: 24.551 }]])('from 24.5 m to %d m has depthJump %j', (encoderM, expected) => {
    expect(recordEncoder({ lastEncoderM: 24.5, jumpToleranceM: 0.05, depthJump: null }, encoderM, 0).depthJump).toEqual(expected)
  })
})

describe('a reel reconnect', () => {
  function reconnectReelAt (depthM, conditions) {
    const run = new RunHarness(conditions)
    run.moveToTarget()
    run.sendSteadySamples(1)
    run.setConditions({ hasReel: false })
    run.setConditions({ hasReel: true })
    run.sendEvent('depth', { depthM })
    return run
  }

  it('continues the run when the depth is unchanged', () => {
    expect(reconnectReelAt(5.01).summary.obstacle).toBeNull()
  })

  it('pauses the run when the depth has jumped', () => {
    expect(reconnectReelAt(0).summary).toMatchObject({ obstacle: 'depth-jump', depthJump: { fromM: 5, toM: 0 } })
  })

  it('continues after a jump once offsetM is set', () => {
    const run = reconnectReelAt(0)
    run.setConditions({ offsetM: 5 })
    expect(run.summary.obstacle).toBeNull()
  })

  it('pauses on returning to the reel when the jump happened on cable marks', () => {
    const run = reconnectReelAt(0, { usesMarks: true })
    run.setConditions({ usesMarks: false })
    expect(run.summary.obstacle).toBe('depth-jump')
  })
})

describe('a run resumed after an app restart, with its last reading at 5 m', () => {
  it.each([[5, null], [4.5, null], [0, { fromM: 5, toM: 0 }]])('at a reel depth of %d m has depthJump %j', (depthM, expected) => {
    const earlierRun = new RunHarness()
    earlierRun.acceptReadings(1)
    const run = new RunHarness({ rows: earlierRun.state.rows })
    run.sendEvent('depth', { depthM })
    expect(run.summary.depthJump).toEqual(expected)
  })
})

describe('a new offsetM', () => {
  it('discards the candidate', () => {
    const run = new RunHarness()
    run.takeReading()
    run.setConditions({ offsetM: 0.5 })
    expect(run.summary.candidate).toBeNull()
  })
})
