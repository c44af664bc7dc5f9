import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { buildSamples, buildSeries, buildSquareWave } from '../../test/builders'
import { main } from './replay'

const BOREHOLE_LINE = { type: 'borehole', topDepthM: 0.5, bottomDepthM: 1, intervalM: 0.5, wheelbaseM: 0.5 }
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'keyway-replay-'))

afterEach(() => jest.restoreAllMocks())
afterAll(() => rmSync(temporaryDirectory, { recursive: true }))

async function replayText (text) {
  const path = join(temporaryDirectory, 'trace.jsonl')
  writeFileSync(path, text)
  const [log, error] = ['log', 'error'].map(method => jest.spyOn(console, method).mockImplementation())
  const exitStatus = await main([path])
  return { exitStatus, output: log.mock.calls.map(([line]) => JSON.parse(line)), errors: error.mock.calls.flat() }
}

const replayLines = lines => replayText(lines.map(line => JSON.stringify(line)).join('\n'))

function buildBottomStop (pass, tiltsA) {
  return [{ type: 'pass', pass }, { type: 'depth', depthM: 1 }, ...buildSamples(tiltsA, { startMs: pass * 1000 })]
}

describe('the replay command', () => {
  it('prints readings within 0.002° of the tilts that the trace was made from', async () => {
    const { output } = await replayText(readFileSync(join(__dirname, '../../test/fixtures/traces/twoDepths.jsonl')))
    // Pass, depth, and A and B as 20000·sin θ, from the top two rows of baseline.gkn.
    const expectedRows = [[0, 1, 541, -117], [0, 0.5, 476, -62], [180, 1, -520, 106], [180, 0.5, -459, 51]]
    const convertToDegrees = digits => Math.asin(digits / 20000) * 180 / Math.PI

    expect(output).toMatchObject(expectedRows.map(([pass, depthM]) => ({ trace: 'trace.jsonl', pass, depthM, quality: 'good' })))
    expectedRows.forEach(([, , digitsA, digitsB], index) => {
      expect(Math.abs(output[index].tiltADeg - convertToDegrees(digitsA))).toBeLessThan(0.002)
      expect(Math.abs(output[index].tiltBDeg - convertToDegrees(digitsB))).toBeLessThan(0.002)
    })
  })

  it('accepts a poor reading after the 8 s timeout', async () => {
    const { output } = await replayLines([BOREHOLE_LINE, ...buildBottomStop(0, buildSquareWave(200, 1, 0.02))])
    expect(output).toMatchObject([{ type: 'reading', quality: 'poor', t: 8000 }])
  })

  it('prints a warning and then accepts its reading', async () => {
    const tilts = buildSeries(40, () => 1)
    const { output } = await replayLines([BOREHOLE_LINE, ...buildBottomStop(0, tilts), ...buildBottomStop(180, tilts)])
    expect(output.slice(1)).toMatchObject([{ type: 'warning', kind: 'not-turned', pass: 180, depthM: 1 }, { type: 'reading', pass: 180 }])
  })

  it('exits with 1 and names an invalid borehole field', async () => {
    expect(await replayLines([{ ...BOREHOLE_LINE, intervalM: 0.3 }]))
      .toEqual({ exitStatus: 1, output: [], errors: [expect.stringContaining('intervalM')] })
  })
})
