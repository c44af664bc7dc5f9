import { selectBorehole } from '../../src/store/boreholes'
import { selectRun } from '../../src/store/run'
import { selectSurvey } from '../../src/store/surveys'
import { casingOf } from '../sampleBoreholes'

const HOLD_STILL = ['no-probe', 'no-reel', 'depth-jump']

/** Works the cable as the app asks, makes the mistake chosen on the panel, and mends it when the user takes the remedy. */
export function workTheCable ({ controls, rig }, store) {
  let code = null
  let slipM = 0
  let warnedAt = null

  function mendMistake (run) {
    const wasWarnedAt = warnedAt
    warnedAt = run.candidate?.warning ? run.target : null
    if (!wasWarnedAt || warnedAt) return
    const tookRemedy = run.target.pass === wasWarnedAt.pass && run.target.index <= wasWarnedAt.index
    if (tookRemedy || controls.get().mistake === 'grit') controls.change({ mistake: 'none' })
  }

  function follow () {
    const state = store.getState()
    const run = selectRun(state)
    const survey = run?.target && selectSurvey(state, run.boreholeId, run.surveyId)
    if (!survey) return
    mendMistake(run)

    const borehole = selectBorehole(state, run.boreholeId)
    if (borehole.code !== code) rig.casing = casingOf(code = borehole.code)

    const { cable, mistake } = controls.get()
    const slippedM = mistake === 'missed-mark' ? survey.intervalM : 0
    rig.encoderErrorM += slippedM - slipM
    slipM = slippedM
    if (cable === 'hand' || HOLD_STILL.includes(run.obstacle)) return

    rig.turnTo({ 'not-turned': 0, 'wrong-groove': run.target.pass + 90 }[mistake] ?? run.target.pass)
    const shownErrorM = survey.depthSource === 'marks' ? slipM : rig.encoderErrorM + (survey.depthReference?.offsetM ?? 0)
    rig.moveTo(run.targetDepthM - shownErrorM)
  }

  store.subscribe(follow)
  controls.subscribe(follow)
}
