import { seenTurnedBy } from '../../src/survey/checks/expectation'
import { clamp, roundTo } from '../../src/tools/numbers'
import { createCasing } from './casing'
import { createRandom } from './random'
import { drawSettling } from './settling'

export const PROBE_BIAS_DEG = { a: 0.015, b: -0.008 }
const EXTRA_BIAS_DEG = { usual: 0, shifted: 0.033, high: 0.06, dropped: 0.15 }
const NOISE_DEG = { noisy: 0.02, rough: 0.005 }
const GROUND_C = 11.4

/** The physical side: a probe on a cable in a casing, and the reel's encoder. `advance()` moves it on by one sample. */
export function createRig (controls) {
  const random = createRandom('rig')
  const rig = { casing: createCasing('bench'), depthM: 1, goalM: 1, turnDeg: 0, encoderErrorM: 0 }
  let seconds = 0
  let stop = null

  function jolt () {
    stop = { at: seconds, a: drawSettling(random), b: drawSettling(random) }
  }

  function tiltOn (axis, warmthC) {
    const { signal, bias, mistake } = controls.get()
    const spike = random.chance(signal === 'spiky' ? 0.02 : 0.001) ? random.sign() * (signal === 'spiky' ? 0.03 : 0.006) : 0
    const creepDeg = signal === 'creeping' ? 0.0025 * (seconds - (stop?.at ?? 0)) : 0
    const faultOnA = EXTRA_BIAS_DEG[bias] + (mistake === 'grit' ? 0.3 : 0) + creepDeg

    const tilt = seenTurnedBy(rig.casing(rig.depthM), rig.turnDeg)[axis] + PROBE_BIAS_DEG[axis] + 0.002 * warmthC +
      (stop?.[axis](seconds - stop.at) ?? 0) + random.normal(NOISE_DEG[signal] ?? 0.0007) + spike + (axis === 'a' ? faultOnA : 0)
    return roundTo(tilt, 5)
  }

  return Object.assign(rig, {
    moveTo (depthM) {
      rig.goalM = depthM
    },

    turnTo (degrees) {
      if (degrees % 360 !== rig.turnDeg) jolt()
      rig.turnDeg = degrees % 360
    },

    encoderM: () => controls.get().reel === 'stuck' ? 0 : roundTo(rig.depthM + rig.encoderErrorM, 3),

    advance (stepMs) {
      seconds += stepMs / 1000
      const leftM = rig.goalM - rig.depthM
      if (Math.abs(leftM) > 1e-6) {
        // A metre a second between marks, and far faster over a long way, so that nobody waits for the cable.
        const reachM = Math.max(stepMs / 1000, Math.abs(leftM) / 8)
        rig.depthM += clamp(leftM, -reachM, reachM)
        jolt()
      }
      const warmthC = 2 * Math.exp(-seconds / 12)
      return { tiltADeg: tiltOn('a', warmthC), tiltBDeg: tiltOn('b', warmthC), tempC: roundTo(GROUND_C + warmthC, 2) }
    }
  })
}
