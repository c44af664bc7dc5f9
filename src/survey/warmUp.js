import { fitLine } from './statistics'

const LOG_EVERY_MS = 1000
const LOG_SPAN_MS = 60000
const SHORTEST_TREND_MS = 10000
const SETTLED_C_PER_MINUTE = 0.1

/** The last minute of temperatures, one a second. Returns the same log when the sample adds nothing. */
export function logTemperature (log, { t, tempC }) {
  const sinceLastMs = t - log.at(-1)?.t
  if (sinceLastMs >= 0 && sinceLastMs < LOG_EVERY_MS) return log
  return [...log.filter(point => point.t < t && t - point.t <= LOG_SPAN_MS), { t, tempC }]
}

/** @returns {{ state: 'measuring'|'warming'|'cooling'|'settled', cPerMinute: number|null }} */
export function warmUpTrend (log) {
  if (log.length < 3 || log.at(-1).t - log[0].t < SHORTEST_TREND_MS) return { state: 'measuring', cPerMinute: null }

  const cPerMinute = fitLine(log.map(({ t, tempC }) => [(t - log[0].t) / 60000, tempC])).slope
  if (Math.abs(cPerMinute) <= SETTLED_C_PER_MINUTE) return { state: 'settled', cPerMinute }
  return { state: cPerMinute > 0 ? 'warming' : 'cooling', cPerMinute }
}
