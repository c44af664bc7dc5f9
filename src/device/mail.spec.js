import { DIRS, disk } from '../../test/fakeFileSystem'
import { apps } from '../../test/fakeShare'
import { runAs } from '../../test/phoneSystems'
import { createMail } from './mail'

jest.mock('react-native-blob-util', () => require('../../test/fakeFileSystem').blobUtil)
jest.mock('react-native-share', () => require('../../test/fakeShare').share)

const CSV = { name: 'North-Cut_BH-1_20270107_0915.csv', text: '\uFEFFsite,North Cut\r\n', mimeType: 'text/csv' }
const GKN = { name: 'North-Cut_BH-1_20270107_0915.gkn', text: '***\r\n', mimeType: 'text/plain' }
const MAIL = { files: [CSV, GKN], subject: 'BH-1 survey', message: 'Two files attached.' }

const { compose, shareWithOtherApp } = createMail()
const attached = ({ attachments }) => attachments.map(({ name, read }) => [name, read()])
const BOTH_FILES = [[CSV.name, CSV.text], [GKN.name, GKN.text]]

beforeEach(() => {
  disk.reset()
  apps.reset()
})

describe.each(['Android 15', 'iOS'])('mail on %s', system => {
  beforeEach(() => runAs(system))

  it('opens the composer with the files attached', async () => {
    expect(await compose(MAIL)).toEqual({ outcome: 'handed-off' })
    expect(apps.shown).toMatchObject([{ kind: 'composer', subject: MAIL.subject, message: MAIL.message }])
    expect(attached(apps.shown[0])).toEqual(BOTH_FILES)
    expect(disk.namesIn(DIRS.DocumentDir)).toEqual([CSV.name, GKN.name])
  })

  it('opens the composer for a mail with no message', async () => {
    expect(await compose({ files: [CSV], subject: MAIL.subject })).toEqual({ outcome: 'handed-off' })
  })

  it('opens the share sheet on a phone with no composer', async () => {
    apps.hasComposer = false
    expect(await compose(MAIL)).toEqual({ outcome: 'handed-off' })
    expect(apps.shown).toMatchObject([{ kind: 'share sheet', subject: MAIL.subject, message: MAIL.message }])
    expect(attached(apps.shown[0])).toEqual(BOTH_FILES)
  })

  it('opens the share sheet when asked for another app', async () => {
    expect(await shareWithOtherApp(MAIL)).toEqual({ outcome: 'handed-off' })
    expect(apps.shown).toMatchObject([{ kind: 'share sheet' }])
    expect(attached(apps.shown[0])).toEqual(BOTH_FILES)
  })

  it('keeps a name in any script', async () => {
    const name = 'Brücke-北_BH-1_20270107_0915.csv'
    await compose({ ...MAIL, files: [{ ...CSV, name }] })
    expect(attached(apps.shown[0])).toEqual([[name, CSV.text]])
  })

  it('gives two exports of one name that name, and each its own content', async () => {
    await compose({ ...MAIL, files: [CSV] })
    await compose({ ...MAIL, files: [{ ...CSV, text: 'another survey' }] })
    expect(apps.shown.flatMap(attached)).toEqual([[CSV.name, CSV.text], [CSV.name, 'another survey']])
  })

  it.each([/files.*gkn/, /cache.*gkn/])('says why and opens nothing when space runs out at %s', async fullAt => {
    disk.fullAt = fullAt
    await expect(compose(MAIL)).rejects.toThrow('No space left')
    expect(apps.shown).toEqual([])
    expect(disk.files.size).toBe(0)
  })
})

describe('a share sheet that reports a cancel', () => {
  beforeEach(() => {
    apps.reportsCancel = true
  })

  it('is believed on iOS', async () => {
    runAs('iOS')
    expect(await shareWithOtherApp(MAIL)).toEqual({ outcome: 'cancelled' })
    expect(disk.namesIn(DIRS.DocumentDir)).toEqual([])
  })

  it('is doubted on Android, and the attachments stay readable', async () => {
    runAs('Android 15')
    expect(await shareWithOtherApp(MAIL)).toEqual({ outcome: 'unsure' })
    expect(attached(apps.shown[0])).toEqual(BOTH_FILES)
  })
})
