import { Buffer } from 'buffer'

import { createBluetoothLink } from '../../src/instrument'
import { createControls } from './controls'
import { createSimulatedRadio } from './radio'
import { createRig } from './rig'

const SAMPLE_MS = 50
const REEL_REPEAT_MS = 500
const LONGEST_CATCH_UP_MS = 1500

/**
 * A probe and a reel on a simulated radio. Its `link` is the app's real Bluetooth link over that radio.
 * `options` holds the controls' starting choices, and the probe's `calibrationDue`.
 */
export function createSimulator (options = {}) {
  const controls = createControls(options)
  const rig = createRig(controls)
  const radio = createSimulatedRadio(controls, options.calibrationDue)
  let t = Date.now()
  let clockOffsetMs = 0
  let lastDepth = {}
  const getTime = () => Date.now() + clockOffsetMs

  function tick () {
    t += SAMPLE_MS
    const sample = rig.advance(SAMPLE_MS)
    const depthM = rig.encoderM()
    if (depthM !== lastDepth.depthM || t - lastDepth.t >= REEL_REPEAT_MS) {
      lastDepth = { depthM, t }
      radio.transmit('reel', { type: 'depth', depthM })
    }

    const { signal } = controls.get()
    const isMissed = (signal === 'gappy' && t % 2000 < 750) || (signal === 'sparse' && t % 100 < SAMPLE_MS)
    if (!isMissed) radio.transmit('probe', { type: 'sample', ...sample, t: signal === 'frozen' ? 0 : t })
  }

  function sendDueSamples () {
    const now = getTime()
    while (t + SAMPLE_MS <= now) tick()
  }

  // A real probe doesn't slow down when the page is busy, so late samples arrive in a burst.
  setInterval(() => {
    if (Math.abs(getTime() - t) > LONGEST_CATCH_UP_MS) t = getTime() - SAMPLE_MS
    sendDueSamples()
  }, SAMPLE_MS)

  // A probe tells its dates only as it connects.
  let { calibration } = controls.get()
  controls.subscribe(chosen => {
    if (chosen.calibration !== calibration) radio.drop('probe')
    calibration = chosen.calibration
  })

  const askPermission = async () => controls.get().permission

  return {
    controls,
    rig,
    radio,
    link: createBluetoothLink({
      createManager: () => radio.manager,
      permission: { check: askPermission, request: askPermission },
      decodeBase64: text => Buffer.from(text, 'base64')
    }),
    restartReel () {
      radio.drop('reel')
      rig.encoderErrorM = -rig.depthM
    },
    /** Sends the next `durationMs` of messages at once. */
    fastForward (durationMs) {
      clockOffsetMs += durationMs
      sendDueSamples()
    }
  }
}
