import { request } from 'react-native-permissions'

import { DIRS, disk } from '../../test/fakeFileSystem'
import { apps } from '../../test/fakeShare'
import { runAs } from '../../test/phoneSystems'
import { createFiles } from './files'

jest.mock('react-native-blob-util', () => require('../../test/fakeFileSystem').blobUtil)
jest.mock('react-native-share', () => require('../../test/fakeShare').share)
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { ANDROID: { WRITE_EXTERNAL_STORAGE: 'android.permission.WRITE_EXTERNAL_STORAGE' } },
  RESULTS: { GRANTED: 'granted' },
  request: jest.fn()
}))

const DOWNLOADS = `${DIRS.LegacyDownloadDir}/Keyway`
const CSV = { name: 'Brücke_BH-1_20270107_0915.csv', text: '\uFEFFsite,Brücke 北\r\n', mimeType: 'text/csv' }
const GKN = { name: 'Brücke_BH-1_20270107_0915.gkn', text: '***\r\n', mimeType: 'text/plain' }
const NAMESAKE = { ...CSV, text: 'another survey' }
const SECOND_NAME = 'Brücke_BH-1_20270107_0915-2.csv'

const { save } = createFiles()

beforeEach(() => {
  disk.reset()
  apps.reset()
  request.mockReset().mockImplementation(async permission => {
    disk.storageGranted = permission === 'android.permission.WRITE_EXTERNAL_STORAGE'
    return 'granted'
  })
})

describe.each(['Android 9', 'Android 15'])('saving on %s', system => {
  beforeEach(() => runAs(system))

  it('puts the exact bytes in Download/Keyway, where a PC sees them', async () => {
    expect(await save([CSV, GKN])).toEqual({ outcome: 'handed-off', place: 'downloads', names: [CSV.name, GKN.name] })
    expect(disk.seenOverUsb).toEqual([`${DOWNLOADS}/${CSV.name}`, `${DOWNLOADS}/${GKN.name}`])
    expect(disk.seenOverUsb.map(disk.textOf)).toEqual([CSV.text, GKN.text])
  })

  it('numbers a name that another survey holds', async () => {
    await save([CSV])
    expect((await save([NAMESAKE])).names).toEqual([SECOND_NAME])
    expect((await save([{ ...CSV, text: 'a third' }])).names).toEqual(['Brücke_BH-1_20270107_0915-3.csv'])
    expect(disk.seenOverUsb.map(disk.textOf)).toEqual([CSV.text, NAMESAKE.text, 'a third'])
  })

  it('keeps one file when the same export is saved twice', async () => {
    await save([CSV])
    expect((await save([CSV])).names).toEqual([CSV.name])
    expect(disk.namesIn(DOWNLOADS)).toEqual([CSV.name])
  })

  it('uses the plain name again once its file has been moved to a PC', async () => {
    await save([CSV])
    disk.files.delete(`${DOWNLOADS}/${CSV.name}`)
    expect((await save([NAMESAKE])).names).toEqual([CSV.name])
    expect(disk.textOf(`${DOWNLOADS}/${CSV.name}`)).toBe(NAMESAKE.text)
  })

  it('steps around a file that it may not read', async () => {
    disk.files.set(`${DOWNLOADS}/${CSV.name}`, Buffer.from('from an earlier installation'))
    disk.unreadable.add(`${DOWNLOADS}/${CSV.name}`)
    expect((await save([CSV])).names).toEqual([SECOND_NAME])
  })

  it.each([/files.*gkn/, /Download.*gkn/])('says why and leaves nothing when space runs out at %s', async fullAt => {
    disk.fullAt = fullAt
    await expect(save([CSV, GKN])).rejects.toThrow('No space left')
    expect(disk.files.size).toBe(0)
  })

  it('keeps an earlier export when a later one fails', async () => {
    await save([CSV])
    disk.fullAt = /Download.*gkn/
    await expect(save([CSV, GKN])).rejects.toThrow('No space left')
    expect(disk.namesIn(DOWNLOADS)).toEqual([CSV.name])
  })
})

describe('the storage permission', () => {
  it.each(['denied', 'blocked'])('stops the save on Android 9 when %s', async answer => {
    runAs('Android 9')
    request.mockResolvedValue(answer)
    await expect(save([CSV])).rejects.toMatchObject({ code: 'storage-permission' })
    expect(disk.files.size).toBe(0)
  })

  it.each(['Android 10', 'iOS'])('is not asked for on %s', async system => {
    runAs(system)
    await save([CSV])
    expect(request).not.toHaveBeenCalled()
  })
})

describe('saving on iOS', () => {
  beforeEach(() => runAs('iOS'))

  it('offers the exact bytes to the folder picker, and keeps them in the folder that shows over USB', async () => {
    expect(await save([CSV, GKN])).toEqual({ outcome: 'handed-off', place: 'chosen-folder', names: [CSV.name, GKN.name] })
    const [{ kind, attachments }] = apps.shown
    expect(kind).toBe('folder picker')
    expect(attachments.map(({ name, read }) => [name, read()])).toEqual([[CSV.name, CSV.text], [GKN.name, GKN.text]])
    expect(disk.namesIn(DIRS.DocumentDir)).toEqual([CSV.name, GKN.name])
  })

  it('numbers a name that another survey holds', async () => {
    await save([CSV])
    expect((await save([NAMESAKE])).names).toEqual([SECOND_NAME])
    expect(apps.shown[1].attachments[0].name).toBe(SECOND_NAME)
    expect(disk.textOf(`${DIRS.DocumentDir}/${CSV.name}`)).toBe(CSV.text)
  })

  it('leaves the files folder as it was after a cancel', async () => {
    await save([CSV])
    apps.reportsCancel = true
    expect(await save([CSV, GKN])).toEqual({ outcome: 'cancelled' })
    expect(disk.namesIn(DIRS.DocumentDir)).toEqual([CSV.name])
  })

  it.each([/files/, /cache/])('says why and opens no picker when space runs out at %s', async fullAt => {
    disk.fullAt = fullAt
    await expect(save([CSV])).rejects.toThrow('No space left')
    expect(disk.files.size).toBe(0)
    expect(apps.shown).toEqual([])
  })
})
