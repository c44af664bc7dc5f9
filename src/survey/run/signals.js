import { medianPair } from '../checksums'
import { measure } from '../filter'
import { addSample, EMPTY_WINDOW, isReadable } from '../sampleWindow'
import { hasWaitedTooLong, measureWhenSteady } from '../steadiness'
import { offer } from './candidate'
import { clearDepthJump, recordDisconnection, recordEncoder } from './reelHistory'
import { aim, cue, obstacleOf, outcome } from './runState'

// Settling changes the median tilt by less than this. A pull to the next cable mark usually changes it by more.
const MAX_SETTLING_DEG = 0.05

export function onSample (before, sample) {
  const live = { ...before, isStreaming: true }
  if (obstacleOf(live)) return outcome(live)

  const state = { ...live, window: addSample(live.window, sample), watched: addSample(live.watched, sample) }
  if (state.saving || (state.phase !== 'seeking' && state.phase !== 'reading')) return outcome(state)

  if (isAwaitingSteadinessOnMarks(state) && isReadable(state.window)) return readOnMarks(state)

  const measurement = measureIfDue(state)
  if (measurement) return offer(state, measurement)

  const { fault } = state.window
  if (state.phase === 'reading') return fault ? voidWindow(state, fault) : outcome(state)
  if (!readsByItself(state)) return outcome(state)

  // A stream too broken to give any reading must not keep the technician waiting in silence.
  const hasJustRunOut = hasWaitedTooLong(state.window) && !hasWaitedTooLong(before.window)
  return outcome({ ...state, voided: fault ?? state.voided }, ...hasJustRunOut ? [cue('attention')] : [])
}

export function onDepth (state, { depthM }) {
  const { offsetM, usesMarks } = state.conditions
  const reelHistory = recordEncoder(state.reelHistory, depthM, offsetM)
  const result = interruptIfBlocked({ ...state, encoderM: depthM, reelHistory })
  const hasJumped = reelHistory.depthJump !== state.reelHistory.depthJump
  return hasJumped && !usesMarks ? outcome(result.state, cue('attention')) : result
}

export function onSilence (state, { kind }) {
  if (kind === 'reel') return interruptIfBlocked({ ...state, encoderM: null })
  const quiet = { ...state, isStreaming: false }
  if (state.phase === 'reading') return voidWindow(quiet, 'gap')
  // The wait for a steady signal goes on; the next sample's own time shows whether any were missed.
  return outcome(quiet)
}

export function onConditions (state, { conditions }) {
  const was = state.conditions
  const next = {
    ...state,
    conditions,
    isStreaming: state.isStreaming && conditions.hasProbe,
    encoderM: conditions.hasReel ? state.encoderM : null,
    reelHistory: conditions.hasReel ? state.reelHistory : recordDisconnection(state.reelHistory)
  }
  if (conditions.offsetM !== was.offsetM) return applyNewOffset(next)

  const result = conditions.usesMarks === was.usesMarks ? interruptIfBlocked(next) : voidWindow(next, 'off-target')
  const hasLostLink = (was.hasProbe && !conditions.hasProbe) || (was.hasReel && !conditions.hasReel && !conditions.usesMarks)
  return hasLostLink ? outcome(result.state, cue('attention')) : result
}

// A new offsetM resolves a depth jump. It also invalidates the window and the candidate, whose depth used the old one.
function applyNewOffset (state) {
  const next = { ...state, reelHistory: clearDepthJump(state.reelHistory) }
  return voidWindow(next.candidate && !next.saving ? aim(next) : next, 'off-target')
}

/** While the user is answering a question about the target, nothing is read or accepted by itself. */
export function onQuestion (state, { isOpen }) {
  return outcome({ ...state, isAsking: isOpen })
}

function readsByItself ({ conditions, isAsking }) {
  return conditions.mode !== 'tap' && !conditions.usesMarks && !isAsking
}

function measureIfDue (state) {
  const { window, thresholds, phase } = state
  if (phase === 'seeking') return readsByItself(state) ? measureWhenSteady(window, thresholds) : null
  return isReadable(window) ? measure(window.samples, thresholds) : null
}

// On cable marks the tap only confirms the depth, and the automatic modes then wait for a steady window.
function isAwaitingSteadinessOnMarks ({ phase, conditions }) {
  return phase === 'reading' && conditions.usesMarks && conditions.mode !== 'tap'
}

// Without a reel, only a change from the first window's tilt can show that the cable moved during the wait.
function readOnMarks (state) {
  const median = medianPair(state.window.samples.map(sample => ({ a: sample.tiltADeg, b: sample.tiltBDeg })))
  const firstMedian = state.firstMedian ?? median
  if (Math.hypot(median.a - firstMedian.a, median.b - firstMedian.b) > MAX_SETTLING_DEG) return voidWindow(state, 'moving')

  const measurement = measureWhenSteady(state.window, state.thresholds)
  return measurement ? offer(state, measurement) : outcome({ ...state, firstMedian })
}

function interruptIfBlocked (state) {
  const obstacle = obstacleOf({ ...state, isStreaming: true })
  return obstacle ? voidWindow(state, obstacle) : outcome(state)
}

function voidWindow (state, reason) {
  const emptied = { ...state, window: EMPTY_WINDOW, watched: EMPTY_WINDOW }
  return state.phase === 'reading' ? outcome({ ...emptied, phase: 'seeking', voided: reason }, cue('attention')) : outcome(emptied)
}
