import { buildSamples, buildSeries } from '../../test/builders'
import { addSample, EMPTY_WINDOW, isReadable } from './sampleWindow'

function fillWindow (sampleCount, options) {
  return buildSamples(buildSeries(sampleCount, () => 0), options).reduce(addSample, EMPTY_WINDOW)
}

function addSampleAt (window, t) {
  return addSample(window, buildSamples([0], { startMs: t })[0])
}

describe('a sample window', () => {
  it.each([[39, false], [40, true]])('with %d samples at 20 Hz has isReadable %s', (sampleCount, expected) => {
    expect(isReadable(fillWindow(sampleCount))).toBe(expected)
  })

  it('is readable with 30 samples in 2 s', () => {
    expect(isReadable(fillWindow(30, { periodMs: 67 }))).toBe(true)
  })

  it('keeps only the last 2 s', () => {
    const { samples } = fillWindow(100)
    expect([samples[0].t, samples.at(-1).t]).toEqual([3000, 4950])
  })

  it('reports too few samples at 10 Hz', () => {
    expect(fillWindow(20, { periodMs: 100 }).fault).toBe('too-few')
  })

  it.each([[500, null], [501, 'gap'], [0, 'clock'], [-50, 'clock']])('after a step of %d ms has fault %s', (stepMs, expected) => {
    expect(addSampleAt(fillWindow(10), 450 + stepMs).fault).toBe(expected)
  })

  it('discards the samples from before a gap', () => {
    expect(addSampleAt(fillWindow(39), 2500).samples).toHaveLength(1)
  })
})
