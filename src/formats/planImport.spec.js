import { BOREHOLE, exported, imported, RECORDED } from '../../test/fixtures/surveys'
import { planImport } from './planImport'

const picked = (name, text) => ({ name, size: Buffer.byteLength(text), read: async () => Buffer.from(text) })
const csvWith = changes => picked('other.csv', exported('csv', { ...RECORDED, survey: { ...RECORDED.survey, ...changes } }).text)

const FROM_GKN = imported(exported('gkn', RECORDED).text)
const CSV = picked('full.csv', exported('csv', RECORDED).text)
const GKN = picked('bare.gkn', exported('gkn', RECORDED).text)
const CSV_OF_GKN = picked('bare.csv', exported('csv', FROM_GKN).text)

async function verdicts (files, held) {
  const lines = await planImport(files, BOREHOLE, held ? [{ ...held, id: 'held' }] : [])
  return lines.map(line => line.refusal?.code ?? (line.replacesId ? `replaces ${line.replacesId}` : 'add'))
}

describe('planImport', () => {
  it('gives each file its line, in order, and never reads an oversized one', async () => {
    const huge = { name: 'film.mp4', size: 6_000_000, read: jest.fn() }
    const gone = { name: 'gone.csv', size: null, read: () => Promise.reject(new Error('ENOENT')) }
    expect(await planImport([huge, gone, CSV, picked('note.txt', 'Hello')], BOREHOLE, [])).toStrictEqual([
      { name: 'film.mp4', refusal: { code: 'fileTooLarge', details: { megabytes: 5 } } },
      { name: 'gone.csv', refusal: { code: 'unreadableFile', details: {} } },
      { name: 'full.csv', contents: expect.objectContaining(RECORDED) },
      { name: 'note.txt', refusal: { code: 'unknownFormat', details: {} } }
    ])
    expect(huge.read).not.toHaveBeenCalled()
  })

  it('takes the fullest file of one survey, and of equals the first', async () => {
    expect(await verdicts([GKN, CSV_OF_GKN, CSV, CSV])).toEqual(['pickedTwice', 'pickedTwice', 'add', 'pickedTwice'])
    expect(await verdicts([GKN, CSV_OF_GKN])).toEqual(['pickedTwice', 'add'])
    const [line] = await planImport([GKN, CSV], BOREHOLE, [])
    expect(line).toEqual({ name: 'bare.gkn', contents: FROM_GKN, refusal: { code: 'pickedTwice', details: { name: 'full.csv' } } })
  })

  it('refuses a survey that the borehole holds, though its GKN has no milliseconds or offset', async () => {
    expect(await verdicts([GKN, CSV], RECORDED.survey)).toEqual(['alreadyImported', 'alreadyImported'])
  })

  it('replaces a survey from a GKN with its full CSV, once', async () => {
    const held = { ...FROM_GKN.survey, startedAt: '2027-01-07T09:15:00.000-08:00' }
    expect(await verdicts([GKN, CSV_OF_GKN, CSV, CSV], held))
      .toEqual(['alreadyImported', 'alreadyImported', 'replaces held', 'pickedTwice'])
  })

  it('appends the notes of the replaced survey', async () => {
    const [line] = await planImport([CSV], BOREHOLE, [{ ...FROM_GKN.survey, id: 'stored', notes: 'Lock rusted' }])
    expect(line.contents.survey.notes).toBe('After rain, cap replaced\n\nLock rusted')
  })

  it('refuses a replacement whose merged notes exceed the length limit', async () => {
    expect(await verdicts([CSV], { ...FROM_GKN.survey, notes: 'x'.repeat(1990) })).toEqual(['mergedNotesTooLong'])
  })

  it.each([
    [{ probeSerial: 'PRB-0422' }, 'add'],
    [{ startedAt: '2027-01-07T09:15:01.250+01:00' }, 'add'],
    [{ startedAt: '2027-01-07T09:15:00.250+02:00' }, 'add'],
    [{ startedAt: '2027-01-07T08:15:00.250Z' }, 'alreadyImported'],
    [{ startedAt: '2027-01-07T09:15:00+01:00' }, 'alreadyImported'],
    [{ notes: 'Edited since' }, 'alreadyImported']
  ])('with %j: %s', async (changes, verdict) => {
    expect(await verdicts([csvWith(changes)], RECORDED.survey)).toEqual([verdict])
  })
})
