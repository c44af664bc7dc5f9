import { spawnSync } from 'node:child_process'
import Papa from 'papaparse'

import { samplePath, sampleText } from '../../test/fixtures/surveys'
import { main } from './profile'

const parse = text => Papa.parse(text, { header: true, dynamicTyping: true, skipEmptyLines: true }).data

async function run (...args) {
  const printed = { log: [], error: [] }
  for (const stream of ['log', 'error']) jest.spyOn(console, stream).mockImplementation(text => printed[stream].push(text))
  const status = await main(args.map(arg => arg.startsWith('--') ? arg : samplePath(arg)))
  return { status, rows: parse(printed.log.join('\n')), errors: printed.error }
}

function expectedRows (baselineName) {
  return parse(sampleText('expected.csv')).filter(row => row.baseline === baselineName).map(({ baseline, ...row }) => ({
    ...row,
    cumulative_a_mm: expect.closeTo(row.cumulative_a_mm, 3),
    cumulative_b_mm: expect.closeTo(row.cumulative_b_mm, 3)
  }))
}

afterEach(() => jest.restoreAllMocks())

describe('the profile command', () => {
  it('prints the worked profiles', async () => {
    expect(await run('baseline.gkn', 'feet.gkn')).toEqual({ status: 0, rows: expectedRows(null), errors: [] })
  })

  it('prints the worked changes from a baseline', async () => {
    expect(await run('--baseline', 'baseline.gkn', 'moved.gkn', 'blocked.gkn', 'untidy.gkn', 'coarse.gkn'))
      .toEqual({ status: 0, rows: expectedRows('baseline.gkn'), errors: [] })
  })

  it('prints no figures when the baseline is refused', async () => {
    expect(await run('--baseline', 'absent.gkn', 'moved.gkn'))
      .toEqual({ status: 1, rows: [], errors: [expect.stringMatching(/^absent.gkn: The file couldn’t be opened/)] })
  })

  it('says when a file shares no depth with the baseline', async () => {
    expect(await run('--baseline', 'baseline.gkn', 'feet.gkn'))
      .toEqual({ status: 1, rows: [], errors: ['feet.gkn: It has no depth in common with the baseline.'] })
  })

  it.each([[[]], [['--baseline']], [['--feet', 'moved.gkn']]])('shows its usage for %j', async args => {
    const { status, errors } = await run(...args)
    expect([status, errors.at(-1)]).toEqual([2, expect.stringMatching(/^Usage/)])
  })

  it('reports a refused file on standard error and prints the others, from where it was typed', () => {
    const command = ['dev/commands/launch.mjs', 'dev/commands/profile.js', 'expected.csv', 'recorded.csv']
    const env = { ...process.env, INIT_CWD: samplePath('.') }
    expect(spawnSync(process.execPath, command, { encoding: 'utf8', env })).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^expected.csv: This is not a Keyway CSV.*\n$/),
      stdout: [
        'file,depth_m,cumulative_a_mm,cumulative_b_mm',
        'recorded.csv,0.5000,-0.0875,-9.7375',
        'recorded.csv,1.0000,3.6625,-4.4375',
        'recorded.csv,2.0000,7.2375,-1.1250\n'
      ].join('\n')
    })
  })
})
