import { shallowEqual } from 'react-redux'

import { createRun, isReading, recordDisconnection, runGauges, runSummary, step } from '../../survey'
import { localDateToday, timestampNow } from '../../tools/dates'
import { createLiveValue } from '../../tools/emitter'
import { selectApp } from '../app'
import { selectConnected, selectReadyProbe } from '../link'
import { selectReadingMode, selectSettings } from '../settings'
import { saveEntries, selectSurvey } from '../surveys'
import { runAdvanced, runClosed, selectRun } from './runSlice'

const IDLE_GAUGES = { reelDepthM: null, stability: 0, windowFullness: 0 }

/** Feeds the run's state machine from the link and the store, and carries out its effects. One run is open at a time. */
export function createRunDriver ({ store, feed, cues }) {
  const gauges = createLiveValue(IDLE_GAUGES)
  const reelStatesBySurveyId = new Map()
  let current = null

  function conditionsFor ({ id, boreholeId, probeSerial }) {
    const state = store.getState()
    const survey = selectSurvey(state, boreholeId, id)
    return {
      mode: selectReadingMode(state),
      hasProbe: selectConnected(state, 'probe')?.serial === probeSerial,
      hasReel: selectConnected(state, 'reel') !== null,
      usesMarks: survey?.depthSource === 'marks',
      offsetM: survey?.depthReference?.offsetM ?? 0,
      isForeground: selectApp(state).isForeground
    }
  }

  function publish ({ machine, survey }) {
    const nextGauges = runGauges(machine)
    if (!shallowEqual(nextGauges, gauges.get())) gauges.set(nextGauges)

    const summary = { ...runSummary(machine), boreholeId: survey.boreholeId, surveyId: survey.id }
    if (!shallowEqual(summary, selectRun(store.getState()))) store.dispatch(runAdvanced(summary))
  }

  async function executeSave (run, { changes, memory }) {
    const takenAt = timestampNow()
    const dated = changes.map(change => isReading(change.entry) ? { ...change, entry: { ...change.entry, takenAt } } : change)
    const calibrationFlag = selectReadyProbe(store.getState(), localDateToday())?.flag
    const isSaved = await store.dispatch(saveEntries(run.survey, { changes: dated, memory, calibrationFlag }))
    if (run === current) sendEvent({ type: isSaved ? 'saved' : 'save-failed' })
    return isSaved
  }

  /** Returns a promise of whether the save succeeded, if `event` starts one. */
  function sendEvent (event) {
    const run = current
    if (!run) return undefined
    const { state, effects } = step(run.machine, event)
    run.machine = state

    let saveResult
    for (const effect of effects) {
      if (effect.type === 'save') saveResult = executeSave(run, effect)
      else if (selectSettings(store.getState()).sound) cues.play(effect.cue)
    }
    publish(run)
    return saveResult
  }

  function storeReelState ({ survey, machine: { reelHistory, conditions } }) {
    reelStatesBySurveyId.set(survey.id, { reelHistory, offsetM: conditions.offsetM, reelInfo: selectConnected(store.getState(), 'reel') })
  }

  // Returns undefined, which selects the stored history, for a survey that was not open before or has a new offsetM.
  function getReelHistory (surveyId, { offsetM }) {
    const reelState = reelStatesBySurveyId.get(surveyId)
    if (reelState?.offsetM !== offsetM) return undefined
    // Each connection has its own info object.
    const isSameConnection = reelState.reelInfo === selectConnected(store.getState(), 'reel')
    return isSameConnection ? reelState.reelHistory : recordDisconnection(reelState.reelHistory)
  }

  feed.subscribe(sendEvent)
  store.subscribe(() => {
    const conditions = current && conditionsFor(current.survey)
    if (conditions && !shallowEqual(conditions, current.machine.conditions)) sendEvent({ type: 'conditions', conditions })
  })

  return {
    gauges,
    sendEvent,
    open ({ survey, rows }, previousRows) {
      const conditions = conditionsFor(survey)
      const reelHistory = getReelHistory(survey.id, conditions)
      current = { survey, machine: createRun({ survey, rows, previousRows, conditions, reelHistory }) }
      const depthM = feed.values.encoderM.get()
      if (depthM === null) publish(current)
      else sendEvent({ type: 'depth', depthM })
    },
    close () {
      if (current) storeReelState(current)
      current = null
      gauges.set(IDLE_GAUGES)
      store.dispatch(runClosed())
    }
  }
}
