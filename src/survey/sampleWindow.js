export const WINDOW_MS = 2000
export const MAX_GAP_MS = 500
const MIN_SAMPLES = 30
const USUAL_PERIOD_MS = 50

/**
 * @typedef {object} SampleWindow The last 2 s of unbroken samples, by the probe's own clock.
 * @property {object[]} samples
 * @property {number} unbrokenMs How long the stream has run without a fault.
 * @property {number} waitedMs How long since the window was opened, faults included.
 * @property {'gap'|'clock'|'too-few'|null} fault What the latest sample showed to be wrong.
 */
export const EMPTY_WINDOW = { samples: [], unbrokenMs: 0, waitedMs: 0, fault: null }

/** @returns {SampleWindow} */
export function addSample (window, sample) {
  const last = window.samples.at(-1)
  if (!last) return { ...window, samples: [sample] }

  const stepMs = sample.t - last.t
  // The wait must run out even when the probe's clock has stopped.
  const waitedMs = window.waitedMs + (stepMs > 0 ? stepMs : USUAL_PERIOD_MS)
  if (stepMs <= 0 || stepMs > MAX_GAP_MS) return { samples: [sample], unbrokenMs: 0, waitedMs, fault: stepMs > 0 ? 'gap' : 'clock' }

  const samples = [...window.samples.filter(earlier => sample.t - earlier.t < WINDOW_MS), sample]
  const next = { samples, unbrokenMs: window.unbrokenMs + stepMs, waitedMs, fault: null }
  return fullness(next) === 1 && samples.length < MIN_SAMPLES ? { ...next, fault: 'too-few' } : next
}

/** From 0 to 1. Each sample stands for one period, so 40 samples at 20 Hz are full. */
export function fullness ({ samples, unbrokenMs }) {
  if (samples.length < 2) return 0
  const periodMs = (samples.at(-1).t - samples[0].t) / (samples.length - 1)
  return Math.min(1, (unbrokenMs + periodMs) / WINDOW_MS)
}

export function isReadable (window) {
  return !window.fault && fullness(window) === 1
}
