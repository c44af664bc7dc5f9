import { blocksRecording, gateObstacle, worseFlag } from '../../../survey'
import { localDateToday, timestampNow } from '../../../tools/dates'
import { selectBorehole } from '../../boreholes'
import { selectConnected, selectReadyProbe } from '../../link'
import { selectSettings } from '../../settings'
import { addSurvey, amendSurvey, selectSurvey, selectSurveysOf } from '../../surveys'

/**
 * The calibration gate: every way into a run goes through here. Without a `surveyId` it starts a new survey.
 * The borehole's surveys must be held. `setup` holds what the technician chose of wheelbase, depth source and reference.
 * @returns {Promise<{ surveyId?: string|null, obstacle?: string }>} Neither when the survey could not be saved.
 */
export const admitToRun = ({ boreholeId, surveyId, recordAnyway = false, setup }) => async (dispatch, getState) => {
  const state = getState()
  const probe = selectReadyProbe(state, localDateToday())
  const survey = surveyId && selectSurvey(state, boreholeId, surveyId)

  const obstacle = gateObstacle(probe, survey)
  if (obstacle && !(obstacle === 'calibration' && recordAnyway)) return { obstacle }

  const { calibrationDate, calibrationDue, calibrationTyped } = probe
  const hasReadings = survey && survey.status !== 'draft'
  const terms = {
    ...!hasReadings && { calibrationDate, calibrationDue, calibrationTyped },
    ...selectUsualSetup(state, boreholeId, surveyId),
    ...setup,
    reelSerial: selectConnected(state, 'reel')?.serial ?? survey?.reelSerial ?? '',
    calibrationFlag: worseFlag(probe.flag, survey?.calibrationFlag ?? 'ok'),
    recordAnyway: blocksRecording(probe.flag) || Boolean(survey?.recordAnyway)
  }

  if (survey) return { surveyId: await dispatch(amendSurvey(survey, terms)) ? surveyId : null }

  // A draft has no readings, so the new survey replaces it unless it has notes.
  const replacesId = selectSurveysOf(state, boreholeId).find(({ status, notes }) => status === 'draft' && !notes)?.id
  const draft = { ...createDraftSurvey(state, boreholeId, probe), ...terms }
  return { surveyId: await dispatch(addSurvey({ survey: draft, entries: [], replacesId })) }
}

/** How a survey is set up unless the technician says otherwise. */
export function selectUsualSetup (state, boreholeId, surveyId) {
  const survey = selectSurvey(state, boreholeId, surveyId)
  const reel = selectConnected(state, 'reel')
  const isNewReel = reel !== null && reel.serial !== survey?.reelSerial
  return {
    wheelbaseM: (survey ?? selectBorehole(state, boreholeId)).wheelbaseM,
    depthSource: isNewReel ? 'reel' : survey?.depthSource ?? 'marks',
    // A reference corrects one reel's count, and means nothing on another.
    depthReference: isNewReel ? null : survey?.depthReference ?? null
  }
}

function createDraftSurvey (state, boreholeId, probe) {
  const { topDepthM, bottomDepthM, intervalM, a0AzimuthDeg } = selectBorehole(state, boreholeId)
  const { operator, goodStdDeg, fairStdDeg } = selectSettings(state)
  return {
    boreholeId,
    status: 'draft',
    quality: null,
    startedAt: timestampNow(),
    completedAt: null,
    exportedAt: null,
    operator,
    notes: '',
    warningKinds: [],
    topDepthM,
    bottomDepthM,
    intervalM,
    a0AzimuthDeg,
    goodStdDeg,
    fairStdDeg,
    probeSerial: probe.serial
  }
}
