import attention from '../../assets/sounds/cue_attention.wav'
import finished from '../../assets/sounds/cue_finished.wav'
import saved from '../../assets/sounds/cue_saved.wav'
import { createLiveValue } from '../../src/tools/emitter'
import { createSharing } from './sharing'
import { withStagedFaults } from './storage'

const SOUNDS = { attention: new Audio(attention), finished: new Audio(finished), saved: new Audio(saved) }

/** The app's services for a browser, and the `activity` that the panel shows of them. */
export function createBrowserServices ({ link, controls }, storage) {
  const activity = createLiveValue({ cue: 'none', isAwake: false, entries: [] })
  const note = changes => activity.set({ ...activity.get(), ...changes })
  const record = entry => note({ entries: [entry, ...activity.get().entries] })

  const services = {
    links: { Simulator: link },
    storage: withStagedFaults(storage, controls),
    ...createSharing(controls, record),
    cues: {
      play (cue) {
        note({ cue })
        // A browser refuses sound until the page has been clicked.
        SOUNDS[cue].play().catch(() => {})
      }
    },
    keepAwake: { activate: () => note({ isAwake: true }), deactivate: () => note({ isAwake: false }) },
    systemSettings: { open: page => record({ text: `Opened the phone’s ${page} settings` }) }
  }
  return { services, activity }
}
