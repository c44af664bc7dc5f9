import { buildSeries } from '../../test/builders'
import { logTemperature, warmUpTrend } from './warmUp'

function logSamples (durationSeconds, getTemperature) {
  const samples = buildSeries(durationSeconds * 20 + 1, index => ({ t: index * 50, tempC: getTemperature(index / 20) }))
  return samples.reduce(logTemperature, [])
}

describe('warmUpTrend', () => {
  it('is still measuring after 9 s', () => {
    expect(warmUpTrend(logSamples(9, () => 11)).state).toBe('measuring')
  })

  it.each([[0.6, 'warming'], [-0.6, 'cooling'], [0.09, 'settled']])('at %d °C/min is %s', (cPerMinute, state) => {
    const log = logSamples(20, seconds => 11 + cPerMinute * seconds / 60)
    expect(warmUpTrend(log)).toEqual({ state, cPerMinute: expect.closeTo(cPerMinute, 6) })
  })

  it('ignores temperatures older than 60 s', () => {
    expect(warmUpTrend(logSamples(100, seconds => Math.max(11, 20 - seconds))).state).toBe('settled')
  })

  it('restarts when the probe\'s clock runs back', () => {
    const log = logTemperature(logSamples(30, () => 11), { t: 0, tempC: 11 })
    expect(warmUpTrend(log).state).toBe('measuring')
  })
})
