import moment from 'moment'

import { DEFAULT_THRESHOLDS, depthRows, PASSES, worstQuality } from '../src/survey'
import { seenTurnedBy } from '../src/survey/checks/expectation'
import { qualityOf } from '../src/survey/filter'
import { roundTo } from '../src/tools/numbers'
import { casingOf } from './sampleBoreholes'
import { PROBE, probeDates, REEL } from './simulator/instruments'
import { createRandom } from './simulator/random'
import { PROBE_BIAS_DEG } from './simulator/rig'

const SECONDS_A_READING = 6

/** A complete survey of a borehole as the stand-in probe would have recorded it. `growth` is the share of today's movement. */
export function simulatedSurvey (borehole, startedAt, growth = 1) {
  const { id: boreholeId, code, topDepthM, bottomDepthM, intervalM, wheelbaseM, a0AzimuthDeg } = borehole
  const random = createRandom(`${code} ${growth}`)
  const casing = casingOf(code)
  const clock = moment(startedAt)
  const nextTimestamp = () => clock.add(SECONDS_A_READING, 'seconds').toISOString(true)

  const entries = PASSES.flatMap(pass => depthRows(borehole, []).map(({ depthM }) => {
    const tilt = axis => roundTo(seenTurnedBy(casing(depthM, growth), pass)[axis] + PROBE_BIAS_DEG[axis] + random.normal(0.004), 6)
    const [stdA, stdB] = [0, 1].map(() => roundTo(random.between(0.0005, random.chance(0.002) ? 0.006 : 0.001), 6))
    return {
      pass,
      depthM,
      tiltADeg: tilt('a'),
      tiltBDeg: tilt('b'),
      stdA,
      stdB,
      sampleCount: 40,
      rejectedCount: Math.round(random.between(1, 5)),
      quality: qualityOf(Math.max(stdA, stdB), DEFAULT_THRESHOLDS),
      tempC: 11.4,
      retakes: 0,
      manual: false,
      reelDepthM: depthM,
      takenAt: nextTimestamp()
    }
  }))

  const survey = {
    boreholeId,
    status: 'complete',
    quality: worstQuality(entries),
    startedAt: moment(startedAt).toISOString(true),
    completedAt: nextTimestamp(),
    exportedAt: nextTimestamp(),
    operator: '',
    notes: '',
    warningKinds: [],
    ...{ topDepthM, bottomDepthM, intervalM, wheelbaseM, a0AzimuthDeg },
    ...DEFAULT_THRESHOLDS,
    probeSerial: PROBE.serial,
    reelSerial: REEL.serial,
    calibrationFlag: 'ok',
    ...probeDates('valid'),
    calibrationTyped: false,
    recordAnyway: false,
    depthSource: 'reel',
    depthReference: null
  }
  return { survey, entries }
}
