import { fullness } from '../sampleWindow'
import { stabilityLevel } from '../steadiness'
import { canSkip } from './route'
import { obstacleOf, reelDepthM } from './runState'

/** What a screen needs to know, apart from what changes with every sample. */
export function runSummary (state) {
  const { phase, target, candidate, voided, reelHistory: { depthJump } } = state
  // An auto-accepted candidate is shown only if its save fails. Otherwise it would flash for the length of one write.
  const isAutoSaving = state.saving !== null && candidate?.isAutoAccepted
  return {
    phase: isAutoSaving ? 'seeking' : phase,
    target,
    targetDepthM: target && state.rows[target.index].depthM,
    isRevisit: target !== null && !canSkip(state),
    isSaving: state.saving !== null,
    obstacle: obstacleOf(state),
    candidate: isAutoSaving ? null : candidate,
    voided,
    depthJump
  }
}

export function runGauges (state) {
  return {
    reelDepthM: reelDepthM(state),
    stability: state.isStreaming ? stabilityLevel(state.watched, state.thresholds) : 0,
    windowFullness: fullness(state.window)
  }
}
