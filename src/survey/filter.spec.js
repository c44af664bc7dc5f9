import { buildSamples, buildSeries, buildSquareWave } from '../../test/builders'
import { measure, qualityOf } from './filter'
import { DEFAULT_THRESHOLDS } from './model'

const measureTilts = (tiltsA, tiltsB) => measure(buildSamples(tiltsA, { tiltsB }), DEFAULT_THRESHOLDS)

/** 40 zeros, except for `spikeCount` values of alternating sign from `firstIndex`. */
function buildSpikes (firstIndex, spikeCount) {
  const tilts = buildSeries(40, () => 0)
  tilts.splice(firstIndex, spikeCount, ...buildSquareWave(spikeCount, 0, 0.001))
  return tilts
}

describe('measure', () => {
  // 39 values of 1 and one of 1.4: the mean is 1.01, and σ = 0.4 / √40.
  const tiltsWithSpike = buildSeries(40, index => index === 17 ? 1.4 : 1)

  it('excludes a sample beyond 2σ from the mean', () => {
    expect(measureTilts(tiltsWithSpike).values).toMatchObject({ tiltADeg: 1, sampleCount: 40, rejectedCount: 1 })
  })

  it('reports the sample standard deviation of the whole window', () => {
    expect(measureTilts(tiltsWithSpike).values.stdA).toBe(0.063246)
  })

  it('centres the 2σ limit on the median', () => {
    // σ = 0.4385. The ten ones are 1 from the median, but only 0.75 from the mean.
    const tilts = buildSeries(40, index => index % 4 === 0 ? 1 : 0)
    expect(measureTilts(tilts).values).toMatchObject({ tiltADeg: 0, rejectedCount: 10 })
  })

  it('keeps every sample of a constant signal', () => {
    expect(measureTilts(buildSeries(40, () => 0.8123)).values).toMatchObject({ tiltADeg: 0.8123, stdA: 0, rejectedCount: 0 })
  })

  it('counts a sample once when both axes reject it', () => {
    expect(measureTilts(buildSpikes(0, 4), buildSpikes(2, 4)).values.rejectedCount).toBe(6)
  })

  it('grades by the axis with the larger σ', () => {
    expect(measureTilts(buildSquareWave(40, 0, 0.001), buildSquareWave(40, 0, 0.005)).values.quality).toBe('fair')
  })

  it.each([[6, 'good'], [7, 'poor']])('with 6 + %d of 40 samples rejected grades %s', (spikeCount, expected) => {
    expect(measureTilts(buildSpikes(0, 6), buildSpikes(20, spikeCount)).values.quality).toBe(expected)
  })

  it('attributes sample-to-sample scatter to noise', () => {
    expect(measureTilts(buildSquareWave(40, 1, 0.02)).cause).toBe('noisy')
  })

  it('attributes a step to movement', () => {
    expect(measureTilts(buildSeries(40, index => index < 20 ? 1 : 1.1)).cause).toBe('moved')
  })

  it('marks a drift of 0.003°/s as settling although σ is good', () => {
    const { values, isSettling } = measureTilts(buildSeries(40, index => index * 0.00015))
    expect([values.quality, isSettling]).toEqual(['good', true])
  })

  it('does not mark noise as settling', () => {
    expect(measureTilts(buildSquareWave(40, 1, 0.02)).isSettling).toBe(false)
  })
})

describe('qualityOf', () => {
  it.each([[0.002, 'good'], [0.002001, 'fair'], [0.01, 'fair'], [0.010001, 'poor']])('grades σ = %d° as %s', (stdDeg, expected) => {
    expect(qualityOf(stdDeg, DEFAULT_THRESHOLDS)).toBe(expected)
  })
})
