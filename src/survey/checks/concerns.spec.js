import { buildRows, CASING_TILTS } from '../../../test/builders'
import { surveyConcerns } from './concerns'

describe('surveyConcerns', () => {
  it('is empty for a clean survey', () => {
    expect(surveyConcerns({ survey: {}, rows: buildRows(CASING_TILTS) })).toEqual({ mistakes: [], depths: [] })
  })

  it('lists a poor reading with its pass', () => {
    const rows = buildRows(CASING_TILTS)
    rows[2][180].quality = 'poor'
    expect(surveyConcerns({ survey: {}, rows }).depths).toEqual([{ index: 2, depthM: 4, reason: 'poor', passes: [180] }])
  })

  it('lists an unusual checksum with both passes', () => {
    const rows = buildRows(CASING_TILTS)
    rows[7][0].tiltBDeg += 0.2
    expect(surveyConcerns({ survey: {}, rows }).depths).toEqual([{ index: 7, depthM: 1.5, reason: 'checksum', passes: [0, 180] }])
  })

  it('lists the overruled warnings', () => {
    const overruled = [{ kind: 'missed-mark', pass: 0, fromIndex: 3, shift: 1 }]
    expect(surveyConcerns({ survey: { runMemory: { overruled } }, rows: buildRows(CASING_TILTS) }).mistakes).toEqual(overruled)
  })
})
