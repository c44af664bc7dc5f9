import { shallowEqual } from 'react-redux'

import { createRun, isReading, runGauges, runSummary, step } from '../../survey'
import { timestampNow } from '../../tools/dates'
import { createLiveValue } from '../../tools/emitter'
import { selectApp } from '../app'
import { selectConnected } from '../link'
import { selectReadingMode, selectSettings } from '../settings'
import { saveEntries, selectSurvey } from '../surveys'
import { runAdvanced, runClosed, selectRun } from './runSlice'

const IDLE_GAUGES = { reelDepthM: null, stability: 0, windowFullness: 0 }

/** Feeds the run's state machine from the link and the store, and carries out its effects. One run is open at a time. */
export function createRunDriver ({ store, feed, cues }) {
  const gauges = createLiveValue(IDLE_GAUGES)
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

  async function save (run, { changes, memory }) {
    const takenAt = timestampNow()
    const dated = changes.map(change => isReading(change.entry) ? { ...change, entry: { ...change.entry, takenAt } } : change)
    const isSaved = await store.dispatch(saveEntries(run.survey, { changes: dated, memory }))
    if (run === current) send({ type: isSaved ? 'saved' : 'save-failed' })
  }

  function send (event) {
    const run = current
    if (!run) return
    const { state, effects } = step(run.machine, event)
    run.machine = state
    for (const effect of effects) {
      if (effect.type === 'save') save(run, effect)
      else if (selectSettings(store.getState()).sound) cues.play(effect.cue)
    }
    publish(run)
  }

  feed.subscribe(send)
  store.subscribe(() => {
    const conditions = current && conditionsFor(current.survey)
    if (conditions && !shallowEqual(conditions, current.machine.conditions)) send({ type: 'conditions', conditions })
  })

  return {
    gauges,
    send,
    open ({ survey, rows }, previousRows) {
      current = { survey, machine: createRun({ survey, rows, previousRows, conditions: conditionsFor(survey) }) }
      const depthM = feed.values.encoderM.get()
      if (depthM === null) publish(current)
      else send({ type: 'depth', depthM })
    },
    close () {
      current = null
      gauges.set(IDLE_GAUGES)
      store.dispatch(runClosed())
    }
  }
}
