import { EMPTY_WINDOW } from '../sampleWindow'
import { onAccept, onRetake } from './candidate'
import { clearDepthJump } from './reelHistory'
import { onGoBack, onKeep, onRestart, onRevisit, onSkip } from './route'
import { aim, obstacleOf, outcome } from './runState'
import { onSaved, onSaveFailed } from './saving'
import { onConditions, onDepth, onQuestion, onSample, onSilence } from './signals'

const SIGNALS = { sample: onSample, depth: onDepth, silence: onSilence, conditions: onConditions, question: onQuestion }
const SAVE_RESULTS = { saved: onSaved, 'save-failed': onSaveFailed }

const TAPS = {
  start: state => outcome(state.phase === 'briefing' ? aim({ ...state, started: state.target }) : state),
  read (state) {
    const canRead = state.phase === 'seeking' && !obstacleOf(state)
    return outcome(canRead ? { ...state, phase: 'reading', window: EMPTY_WINDOW, firstMedian: null, voided: null } : state)
  },
  accept: onAccept,
  retake: onRetake,
  revisit: onRevisit,
  keep: onKeep,
  skip: onSkip,
  'go-back': onGoBack,
  restart: onRestart,
  'trust-reel': state => outcome({ ...state, reelHistory: clearDepthJump(state.reelHistory) })
}

/**
 * The survey run as a pure state machine. Its driver carries out the effects:
 * `{ type: 'cue', cue }`, and `{ type: 'save', changes, memory }`, which it answers with 'saved' or 'save-failed'.
 * Taps do nothing while a save is under way.
 * @returns {{ state: object, effects: object[] }}
 */
export function step (state, event) {
  const handle = SIGNALS[event.type] ?? (state.saving ? SAVE_RESULTS : TAPS)[event.type]
  return handle ? handle(state, event) : outcome(state)
}
