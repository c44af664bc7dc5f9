import { isOnTarget } from '../depths'
import { measure } from '../filter'
import { addSample, EMPTY_WINDOW, isReadable } from '../sampleWindow'
import { hasWaitedTooLong, measureWhenSteady } from '../steadiness'
import { offer } from './candidate'
import { cue, obstacleOf, outcome } from './runState'

export function onSample (before, sample) {
  const live = { ...before, isStreaming: true }
  if (obstacleOf(live)) return outcome(live)

  const state = { ...live, window: addSample(live.window, sample), watched: addSample(live.watched, sample) }
  if (state.saving || (state.phase !== 'seeking' && state.phase !== 'reading')) return outcome(state)

  const measurement = dueMeasurement(state)
  if (measurement) return offer(state, measurement)

  const { fault } = state.window
  if (state.phase === 'reading') return fault ? voidWindow(state, fault) : outcome(state)
  if (!readsByItself(state)) return outcome(state)

  // A stream too broken to give any reading must not keep the technician waiting in silence.
  const hasJustRunOut = hasWaitedTooLong(state.window) && !hasWaitedTooLong(before.window)
  return outcome({ ...state, voided: fault ?? state.voided }, ...hasJustRunOut ? [cue('attention')] : [])
}

export function onDepth (state, { depthM }) {
  const { lastEncoderM, reelWasLost, conditions } = state
  // A reel that restarted counts from zero again, and only the technician can tell that from a moved cable.
  const hasJumped = reelWasLost && lastEncoderM !== null && !conditions.usesMarks && !isOnTarget(depthM, lastEncoderM)
  const depthJump = hasJumped ? { fromM: lastEncoderM + conditions.offsetM, toM: depthM + conditions.offsetM } : state.depthJump

  const next = { ...state, encoderM: depthM, lastEncoderM: depthM, reelWasLost: false, depthJump }
  return hasJumped ? outcome(interruptIfBlocked(next).state, cue('attention')) : interruptIfBlocked(next)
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
  const hasNewDepthBasis = conditions.offsetM !== was.offsetM || conditions.usesMarks !== was.usesMarks
  const next = {
    ...state,
    conditions,
    isStreaming: state.isStreaming && conditions.hasProbe,
    encoderM: conditions.hasReel ? state.encoderM : null,
    reelWasLost: state.reelWasLost || !conditions.hasReel,
    depthJump: hasNewDepthBasis ? null : state.depthJump
  }

  const result = hasNewDepthBasis ? voidWindow(next, 'off-target') : interruptIfBlocked(next)
  const hasLostLink = (was.hasProbe && !conditions.hasProbe) || (was.hasReel && !conditions.hasReel && !conditions.usesMarks)
  return hasLostLink ? outcome(result.state, cue('attention')) : result
}

/** While the user is answering a question about the target, nothing is read or accepted by itself. */
export function onQuestion (state, { isOpen }) {
  return outcome({ ...state, isAsking: isOpen })
}

function readsByItself ({ conditions, isAsking }) {
  return conditions.mode !== 'tap' && !conditions.usesMarks && !isAsking
}

function dueMeasurement (state) {
  const { window, thresholds, conditions, phase } = state
  if (phase === 'seeking') return readsByItself(state) ? measureWhenSteady(window, thresholds) : null
  // On cable marks the tap only confirms the depth, and the automatic modes still choose the moment.
  if (conditions.usesMarks && conditions.mode !== 'tap') return measureWhenSteady(window, thresholds)
  return isReadable(window) ? measure(window.samples, thresholds) : null
}

function interruptIfBlocked (state) {
  const obstacle = obstacleOf({ ...state, isStreaming: true })
  return obstacle ? voidWindow(state, obstacle) : outcome(state)
}

function voidWindow (state, reason) {
  const emptied = { ...state, window: EMPTY_WINDOW, watched: EMPTY_WINDOW }
  return state.phase === 'reading' ? outcome({ ...emptied, phase: 'seeking', voided: reason }, cue('attention')) : outcome(emptied)
}
