import { roundTo } from '../../tools/numbers'
import { indexPreviousSurvey } from '../checks'
import { isOnTarget } from '../depths'
import { PASSES } from '../model'
import { EMPTY_WINDOW } from '../sampleWindow'
import { EMPTY_MEMORY } from './memory'
import { restoreReelHistory } from './reelHistory'

/**
 * @typedef {{ pass: 0|180, index: number }} Position
 *
 * @typedef {object} Conditions What the run is told about the world around it.
 * @property {'tap'|'auto-read'|'hands-free'} mode
 * @property {boolean} hasProbe This survey's own probe is connected.
 * @property {boolean} hasReel
 * @property {boolean} usesMarks Depth comes from cable marks.
 * @property {number} offsetM The depth reference, added to the reel's count.
 * @property {boolean} isForeground
 *
 * @typedef {'briefing'|'seeking'|'reading'|'deciding'|'finished'} Phase In 'reading' a window opened by a tap is filling.
 */

/** Creates the state of a run whose target is the survey's first pending reading. */
export function createRun ({ survey, rows, previousRows, conditions, reelHistory = restoreReelHistory(survey, rows) }) {
  return aim({
    thresholds: { goodStdDeg: survey.goodStdDeg, fairStdDeg: survey.fairStdDeg },
    previous: indexPreviousSurvey(previousRows),
    conditions,

    // These two mirror the store: they change only when a save is confirmed.
    rows,
    memory: survey.runMemory ?? EMPTY_MEMORY,
    saving: null,

    started: null,
    detour: null,
    discarded: {},
    isAsking: false,

    // For the stability bar. Unlike the `window` that readings come from, no tap empties it.
    watched: EMPTY_WINDOW,
    isStreaming: false,
    encoderM: null,
    reelHistory
  })
}

/** Points the run at what comes next. Whenever that needs the probe facing another way, a pass card comes first. */
export function aim (state) {
  const target = state.detour ?? state.memory.redo[0] ?? firstGap(state.rows)
  const started = state.started?.pass === target?.pass ? state.started : null
  const phase = !target ? 'finished' : started ? 'seeking' : 'briefing'
  return { ...state, target, started, phase, window: EMPTY_WINDOW, candidate: null, voided: null }
}

function firstGap (rows) {
  for (const pass of PASSES) {
    const index = rows.findIndex(row => !row[pass])
    if (index >= 0) return { pass, index }
  }
  return null
}

export function reelDepthM ({ encoderM, conditions }) {
  return encoderM === null || conditions.usesMarks ? null : roundTo(encoderM + conditions.offsetM, 3)
}

/** Why no sample can count towards a reading just now, or null. */
export function obstacleOf (state) {
  const { conditions } = state
  if (!conditions.isForeground) return 'background'
  if (!conditions.hasProbe) return 'no-probe'
  if (!state.isStreaming) return 'no-stream'
  if (conditions.usesMarks) return null
  if (!conditions.hasReel || state.encoderM === null) return 'no-reel'
  if (state.reelHistory.depthJump) return 'depth-jump'
  return state.target && isOnTarget(reelDepthM(state), state.rows[state.target.index].depthM) ? null : 'off-target'
}

/** @param {(Position & { entry: object|null })[]} changes */
export function withEntries (rows, changes) {
  const next = [...rows]
  for (const { pass, index, entry } of changes) next[index] = { ...next[index], [pass]: entry }
  return next
}

export const cue = name => ({ type: 'cue', cue: name })
export const outcome = (state, ...effects) => ({ state, effects })
