import { open } from 'node:fs/promises'
import { basename } from 'node:path'

import { readMessage } from '../../src/instrument'
import { boreholeProblems, PASSES } from '../../src/survey'
import { parseJson } from '../../src/tools/json'
import { createTracePlayer } from './tracePlayer'

const USAGE = 'Usage: npm run -s replay -- TRACE...'

/**
 * Plays message logs through the run's logic, and prints each reading and warning as a line of JSON.
 * @returns {Promise<number>} The exit status: 1 if a trace could not be played, 2 for wrong arguments.
 */
export async function main (paths) {
  if (paths.length === 0) {
    console.error(USAGE)
    return 2
  }

  let status = 0
  for (const path of paths) {
    await replay(path).catch(error => {
      console.error(`${basename(path)}: ${error.message}`)
      status = 1
    })
  }
  return status
}

async function replay (path) {
  const trace = basename(path)
  const ignored = []
  let play = null
  let lineNumber = 0

  for await (const text of (await open(path)).readLines()) {
    lineNumber++
    if (!text.trim()) continue
    const fields = parseJson(text.trim())
    if (!play) {
      play = createTracePlayer(checkedBorehole(fields), result => print(trace, result))
      continue
    }
    const isPass = fields?.type === 'pass' && PASSES.includes(fields.pass)
    const line = isPass ? fields : readMessage(fields, 'probe') ?? readMessage(fields, 'reel')
    if (line) play(line)
    else ignored.push(lineNumber)
  }

  if (!play) throw new Error('The trace is empty.')
  if (ignored.length > 0) console.error(`${trace}: Ignored ${ignored.length} invalid line(s), the first at line ${ignored[0]}.`)
}

function checkedBorehole (fields) {
  if (fields?.type !== 'borehole') throw new Error('The first line must be {"type":"borehole",…}.')

  const problems = boreholeProblems({ ...fields, code: 'trace', a0AzimuthDeg: 0, notes: '' }, [])
  for (const field of ['topDepthM', 'bottomDepthM', 'intervalM', 'wheelbaseM']) {
    if (typeof fields[field] !== 'number') throw new Error(`The borehole's ${field} must be a number.`)
    if (problems[field]) throw new Error(`The borehole's ${field} is not allowed: ${problems[field].code}.`)
  }

  const previous = fields.previous ?? []
  const isRow = row => Array.isArray(row) && row.length === 5 && row.every(Number.isFinite)
  if (!Array.isArray(previous) || !previous.every(isRow)) throw new Error('Each row of "previous" must be [depthM, A0, A180, B0, B180].')
  return fields
}

function print (trace, result) {
  const identity = result.type === 'reading' &&
    { id: `${trace}:${result.pass}:${result.depthM}`, surveyId: trace, takenAt: new Date(result.t).toISOString() }
  console.log(JSON.stringify({ trace, ...result, ...identity }))
}
