import { buildReading, buildRows, CASING_TILTS } from '../../../test/builders'
import { checkReading } from './liveChecks'
import { indexPreviousSurvey } from './previousSurvey'

const PREVIOUS_ROWS = buildRows(CASING_TILTS)
const MIRRORED_TILTS = CASING_TILTS.map(([a, b]) => [-a, -b])

/** Records `tilts` in `pass` from the bottom up, and returns the warnings with the index at which each was raised. */
function collectWarnings ({ pass, tilts, firstPassTilts = CASING_TILTS, previousRows, overruled = [] }) {
  const rows = buildRows(firstPassTilts).map(row => ({ ...row, [pass]: null, 180: null }))
  const previous = indexPreviousSurvey(previousRows)

  return tilts.flatMap(([tiltADeg, tiltBDeg], index) => {
    rows[index][pass] = buildReading({ pass, tiltADeg, tiltBDeg })
    const warning = checkReading({ rows, pass, index, startIndex: 0, previous, overruled })
    return warning ? [{ ...warning, index }] : []
  })
}

function offsetTiltA (tilts, offsetsByIndex) {
  return tilts.map(([a, b], index) => [a + (offsetsByIndex[index] ?? 0), b])
}

describe('a survey without mistakes', () => {
  it('raises no warning in the 0° pass', () => {
    expect(collectWarnings({ pass: 0, tilts: CASING_TILTS, previousRows: PREVIOUS_ROWS })).toEqual([])
  })

  it('raises no warning in the 180° pass', () => {
    expect(collectWarnings({ pass: 180, tilts: MIRRORED_TILTS, previousRows: PREVIOUS_ROWS })).toEqual([])
  })

  it('raises no warning in a shear zone', () => {
    const tilts = offsetTiltA(CASING_TILTS, { 3: 0.3, 4: 0.9, 5: 0.4 })
    expect(collectWarnings({ pass: 0, tilts, previousRows: PREVIOUS_ROWS })).toEqual([])
  })

  it('raises no warning for a constant checksum of 0.2°', () => {
    expect(collectWarnings({ pass: 180, tilts: MIRRORED_TILTS.map(([a, b]) => [a + 0.2, b]) })).toEqual([])
  })
})

describe('the checksum check', () => {
  it('warns 0.12° from the median checksum', () => {
    const tilts = offsetTiltA(MIRRORED_TILTS, { 5: 0.12 })
    expect(collectWarnings({ pass: 180, tilts })).toEqual([{ kind: 'checksum', pass: 180, fromIndex: 5, index: 5 }])
  })

  it('does not warn 0.11° from the median checksum', () => {
    expect(collectWarnings({ pass: 180, tilts: offsetTiltA(MIRRORED_TILTS, { 5: 0.11 }) })).toEqual([])
  })

  it('does not warn where the previous survey had the same high checksum', () => {
    const previousRows = buildRows(CASING_TILTS)
    previousRows[5][180].tiltADeg += 0.3
    expect(collectWarnings({ pass: 180, tilts: offsetTiltA(MIRRORED_TILTS, { 5: 0.3 }), previousRows })).toEqual([])
  })
})

describe('the orientation checks', () => {
  it('report not-turned at the first 180° reading, without a previous survey', () => {
    expect(collectWarnings({ pass: 180, tilts: CASING_TILTS })[0]).toMatchObject({ kind: 'not-turned', index: 0 })
  })

  it.each([
    [90, ([a, b]) => [b, -a]],
    [180, ([a, b]) => [-a, -b]],
    [270, ([a, b]) => [-b, a]]
  ])('report wrong-groove for a 0° pass rotated by %d°', (turn, rotateTilt) => {
    const [warning] = collectWarnings({ pass: 0, tilts: CASING_TILTS.map(rotateTilt), previousRows: PREVIOUS_ROWS })
    expect(warning).toMatchObject({ kind: 'wrong-groove', turn, index: 0 })
  })

  it('do not repeat an overruled warning', () => {
    const overruled = [{ kind: 'not-turned', pass: 180, fromIndex: 0, turn: 180 }]
    expect(collectWarnings({ pass: 180, tilts: CASING_TILTS, overruled })).toEqual([])
  })
})

describe('the missed-mark check', () => {
  it('finds a skipped mark by comparing with the previous survey', () => {
    const [warning] = collectWarnings({ pass: 0, tilts: CASING_TILTS.toSpliced(4, 1), previousRows: PREVIOUS_ROWS })
    expect(warning).toMatchObject({ kind: 'missed-mark', shift: 1, fromIndex: 4 })
  })

  it('finds a mark read twice by comparing with the 0° pass', () => {
    const tilts = MIRRORED_TILTS.toSpliced(4, 0, MIRRORED_TILTS[3]).slice(0, 10)
    const warning = collectWarnings({ pass: 180, tilts }).find(({ kind }) => kind === 'missed-mark')
    expect(warning).toMatchObject({ shift: -1, fromIndex: 4 })
  })

  it('ignores depths where the previous survey\'s own checksum was off', () => {
    const previousRows = buildRows(CASING_TILTS)
    for (const index of [6, 7, 8]) previousRows[index][0] = PREVIOUS_ROWS[index + 1][0]
    expect(collectWarnings({ pass: 0, tilts: CASING_TILTS, previousRows })).toEqual([])
  })
})
