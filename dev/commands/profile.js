import { readFile, stat } from 'node:fs/promises'
import { basename } from 'node:path'
import { parseArgs } from 'node:util'
import { createInstance } from 'i18next'
import Papa from 'papaparse'

import { planImport } from '../../src/formats'
import sentences from '../../src/i18n/resources/en/formats.json'
import { depthRows } from '../../src/survey/model'
import { changeFromBaseline, displacementProfile } from '../../src/survey/profiles'
import { formatDecimal } from '../../src/tools/numbers'

const USAGE = 'Usage: npm run -s profile -- [--baseline FILE] FILE...'
const HEADER = 'file,depth_m,cumulative_a_mm,cumulative_b_mm'
const FORMULA = /^(?!-\d+\.\d+$)[=+\-@]/

// Cumulative displacement depends on neither wheelbase nor azimuth. The interval serves only a GKN file with a single depth.
const BOREHOLE = { intervalM: 0.5, wheelbaseM: 0.5, a0AzimuthDeg: 0 }

const english = createInstance()
english.init({ lng: 'en', resources: { en: { translation: sentences } }, interpolation: { escapeValue: false } })

/**
 * Prints each file's cumulative displacement, or its change from a baseline, as CSV.
 * @returns {Promise<number>} The exit status: 1 if any file gave no profile, 2 for wrong arguments.
 */
export async function main (args) {
  const options = optionsFrom(args)
  if (!options?.paths.length) {
    console.error(USAGE)
    return 2
  }

  const hasBaseline = options.baselinePath !== undefined
  const baseline = hasBaseline ? await loadRecord(options.baselinePath) : null
  if (hasBaseline && !baseline) return 1

  console.log(HEADER)
  let status = 0
  for (const path of options.paths) {
    if (!await printProfile(path, baseline)) status = 1
  }
  return status
}

function optionsFrom (args) {
  try {
    const { values, positionals } = parseArgs({ args, options: { baseline: { type: 'string' } }, allowPositionals: true })
    return { baselinePath: values.baseline, paths: positionals }
  } catch (error) {
    console.error(error.message)
    return null
  }
}

async function printProfile (path, baseline) {
  const record = await loadRecord(path)
  if (!record) return false

  const name = basename(path)
  const points = baseline ? changeFromBaseline(record, baseline).points : displacementProfile(record)
  if (!points.length) {
    console.error(`${name}: It has no depth in common with the baseline.`)
    return false
  }

  const rows = points.map(({ depthM, cumulative: { a, b } }) => [name, ...[depthM, a, b].map(value => formatDecimal(value, 4))])
  console.log(Papa.unparse(rows.reverse(), { newline: '\n', escapeFormulae: FORMULA }))
  return true
}

// Each file is a pick of its own, so that two files of one survey can be set side by side.
async function loadRecord (path) {
  const size = await stat(path).then(stats => stats.size, () => null)
  const [{ name, contents, refusal }] = await planImport([{ name: basename(path), size, read: () => readFile(path) }], BOREHOLE, [])
  if (refusal) {
    console.error(`${name}: ${english.t(refusal.code, refusal.details)}`)
    return null
  }
  for (const { code, details } of contents.warnings) console.error(`${name}: Warning: ${english.t(code, details)}`)
  return { survey: contents.survey, rows: depthRows(contents.survey, contents.entries) }
}
