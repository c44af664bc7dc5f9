import fc from 'fast-check'

import { exported, imported, outcomeOf, refusalOf, sampleText } from '../../test/fixtures/surveys'
import { depthRows } from '../survey/model'
import { displacementProfile } from '../survey/profiles'
import { asRecorded } from '../tools/dates'

const INSERTS = ['', ',', ';', '"', '\'', '\n', '\r', ' ', '-', '.', ':', '0', '9', 'e9', 'e999', 'nan', 'constructor', '__proto__']
const edit = fc.record({ at: fc.noBias(fc.nat(10_000)), removed: fc.nat(4), inserted: fc.oneof(fc.constantFrom(...INSERTS), fc.string()) })

function applyEdit (text, { at, removed, inserted }) {
  const start = at % text.length
  return text.slice(0, start) + inserted + text.slice(start + removed)
}

function expectUsableSurvey (contents) {
  const { survey, entries } = contents
  const rows = depthRows(survey, entries)
  expect(entries).toHaveLength(rows.length * 2)
  expect(rows.filter(row => row[0]?.depthM !== row.depthM || row[180]?.depthM !== row.depthM)).toEqual([])
  expect(asRecorded(survey.startedAt).isValid()).toBe(true)

  const { a, b } = displacementProfile({ survey, rows }).at(-1).cumulative
  expect(Number.isFinite(a + b)).toBe(true)
  expect(imported(exported('csv', contents).text)).toMatchObject({ survey, entries })
}

describe('readSurveyFile', () => {
  it.each(['recorded.csv', 'baseline.gkn', 'feet.gkn', 'untidy.gkn'])('gives a usable survey or a refusal for %s, mutated', name => {
    const text = sampleText(name)
    const seen = new Set()
    fc.assert(fc.property(fc.array(edit, { minLength: 1, maxLength: 3 }), edits => {
      const { contents, refusal } = outcomeOf(edits.reduce(applyEdit, text))
      seen.add(refusal?.code ?? 'accepted')
      if (contents) expectUsableSurvey(contents)
    }), { numRuns: 500 })
    expect(seen).toContain('accepted')
    expect(seen.size).toBeGreaterThan(6)
  })

  it('refuses random bytes', () => {
    fc.assert(fc.property(fc.uint8Array({ minLength: 20, maxLength: 2000, size: 'max' }), bytes => {
      expect(refusalOf(bytes)).toEqual({ code: 'unknownFormat' })
    }))
  })

  it.each([
    ['an empty file', ' \r\n', 'emptyFile'],
    ['another program’s CSV', 'depth,a0,a180\n0.5,1,2\n', 'unknownFormat'],
    ['a CSV in UTF-16', Buffer.from(sampleText('recorded.csv'), 'utf16le'), 'garbledText'],
    ['a GKN in UTF-16', Buffer.from(sampleText('baseline.gkn'), 'utf16le'), 'unknownFormat'],
    ['a file over 5 MB', sampleText('baseline.gkn').padEnd(5 * 1024 * 1024 + 1), 'fileTooLarge'],
    ['4,002 depths', sampleText('baseline.gkn') + '1,1,1,1,1\n'.repeat(3982), 'tooManyDepths'],
    ['two million rows', sampleText('recorded.csv') + '1\n'.repeat(2_000_000), 'tooManyDepths']
  ])('refuses %s', (_, file, code) => {
    expect(refusalOf(file)).toMatchObject({ code })
  })
})
