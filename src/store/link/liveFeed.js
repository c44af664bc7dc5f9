import { logTemperature, MAX_GAP_MS, warmUpTrend } from '../../survey'
import { createEmitter, createLiveValue } from '../../tools/emitter'

const TRACE_LENGTH = 80

// The reel speaks at least once a second.
const STALE_AFTER_MS = { probe: MAX_GAP_MS + 100, reel: 1600 }

/**
 * The 20 Hz stream, kept out of Redux. `subscribe` hears every link event, and `{ type: 'silence', kind }` when a stream stops.
 * A live value is emptied the moment it goes stale, so nothing stale can be drawn as live.
 */
export function createLiveFeed (links) {
  const { emit, subscribe } = createEmitter()
  const recentSamples = createLiveValue([])
  const encoderM = createLiveValue(null)
  const warmUp = createLiveValue(null)
  const staleTimers = {}
  let temperatures = []
  let probeSerial = null

  function fallSilent (kind) {
    clearTimeout(staleTimers[kind])
    if (kind === 'reel') {
      encoderM.set(null)
    } else {
      recentSamples.set([])
      warmUp.set(null)
    }
    emit({ type: 'silence', kind })
  }

  function heardFrom (kind) {
    clearTimeout(staleTimers[kind])
    staleTimers[kind] = setTimeout(() => fallSilent(kind), STALE_AFTER_MS[kind])
  }

  const handlers = {
    sample (sample) {
      heardFrom('probe')
      recentSamples.set([...recentSamples.get().slice(1 - TRACE_LENGTH), sample])
      const logged = logTemperature(temperatures, sample)
      if (logged !== temperatures) warmUp.set({ ...warmUpTrend(logged), tempC: sample.tempC })
      temperatures = logged
    },
    depth ({ depthM }) {
      heardFrom('reel')
      encoderM.set(depthM)
    },
    info ({ kind, serial }) {
      if (kind !== 'probe' || serial === probeSerial) return
      probeSerial = serial
      temperatures = []
    },
    status: ({ kind, status }) => status !== 'connected' && fallSilent(kind)
  }

  for (const link of Object.values(links)) {
    link.subscribe(event => {
      emit(event)
      handlers[event.type]?.(event)
    })
  }

  return { subscribe, values: { recentSamples, encoderM, warmUp } }
}
