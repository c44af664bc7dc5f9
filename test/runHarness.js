import { createRun, DEFAULT_THRESHOLDS, depthRows, runSummary, step } from '../src/survey'
import { buildSamples, buildSeries, CASING_TILTS, SAMPLE_PERIOD_MS } from './builders'

export const RUN_SURVEY = { topDepthM: 0.5, bottomDepthM: 5, intervalM: 0.5, ...DEFAULT_THRESHOLDS }
const DEFAULT_CONDITIONS = { mode: 'tap', hasProbe: true, hasReel: true, usesMarks: false, offsetM: 0, isForeground: true }

/**
 * Drives the run state machine over the CASING_TILTS borehole, and records its `cues` and `saves`.
 * Each save effect is confirmed at once while `confirmsSaves` is true.
 */
export class RunHarness {
  cues = []
  saves = []
  confirmsSaves = true
  clockMs = 0

  constructor ({ survey = RUN_SURVEY, rows = depthRows(survey, []), previousRows, ...conditions } = {}) {
    this.state = createRun({ survey, rows, previousRows, conditions: { ...DEFAULT_CONDITIONS, ...conditions } })
  }

  get summary () {
    return runSummary(this.state)
  }

  sendEvent (type, fields) {
    const { state, effects } = step(this.state, { ...fields, type })
    this.state = state
    for (const effect of effects) {
      if (effect.type === 'cue') this.cues.push(effect.cue)
      if (effect.type === 'save') this.saves.push(effect)
      if (effect.type === 'save' && this.confirmsSaves) this.sendEvent('saved')
    }
  }

  setConditions (changes) {
    this.sendEvent('conditions', { conditions: { ...this.state.conditions, ...changes } })
  }

  sendSamples (tiltsA, tiltsB) {
    const samples = buildSamples(tiltsA, { tiltsB, startMs: this.clockMs })
    this.clockMs += samples.length * SAMPLE_PERIOD_MS
    for (const sample of samples) this.sendEvent('sample', sample)
  }

  /** By default, the tilt that a correctly oriented probe reads at the target. */
  sendSteadySamples (sampleCount, [a, b] = this.getTargetTilt()) {
    this.sendSamples(buildSeries(sampleCount, () => a), buildSeries(sampleCount, () => b))
  }

  getTargetTilt () {
    const { pass, index } = this.state.target
    return CASING_TILTS[index].map(tilt => pass === 0 ? tilt : -tilt)
  }

  /** Starts the pass if it has not started, and reports the target depth from the reel. */
  moveToTarget () {
    this.sendEvent('start')
    this.sendEvent('depth', { depthM: this.summary.targetDepthM })
  }

  startReading () {
    this.moveToTarget()
    this.sendSteadySamples(1)
    this.sendEvent('read')
  }

  takeReading (tilt) {
    this.startReading()
    this.sendSteadySamples(40, tilt)
  }

  acceptReadings (readingCount) {
    for (let count = 0; count < readingCount; count++) {
      this.takeReading()
      this.sendEvent('accept')
    }
  }
}
