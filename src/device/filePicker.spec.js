import { keepLocalCopy, pick } from '@react-native-documents/picker'
import { Platform } from 'react-native'

import { DIRS, disk } from '../../test/fakeFileSystem'
import { runAs } from '../../test/phoneSystems'
import { createFilePicker } from './filePicker'

jest.mock('react-native-blob-util', () => require('../../test/fakeFileSystem').blobUtil)
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { allFiles: '*/*' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn()
}))

const WINDOWS_1252 = [0x42, 0x72, 0xfc, 0x63, 0x6b, 0x65]
const picker = createFilePicker()

function userPicks (...files) {
  const picked = files.map(({ bytes, ...details }, index) => ({ uri: `content://docs/in%2F${index}.gkn`, size: bytes?.length, ...details }))
  const sources = new Map(picked.map(({ uri }, index) => [uri, files[index].bytes]))

  pick.mockResolvedValue(picked)
  keepLocalCopy.mockImplementation(async ({ files: [{ uri, fileName }] }) => {
    const bytes = sources.get(uri)
    if (!bytes) return [{ status: 'error', copyError: 'The file is not available' }]
    if (Platform.OS === 'android' && bytes.length === 0) return [{ status: 'error', copyError: 'No data was copied' }]
    if (Platform.OS === 'ios') sources.delete(uri)

    const path = `${DIRS.CacheDir}/copy ${keepLocalCopy.mock.calls.length}/${fileName}`
    disk.files.set(path, Buffer.from(bytes))
    return [{ status: 'success', localUri: `file://${encodeURI(path)}` }]
  })
  return picker.pick()
}

beforeEach(() => {
  disk.reset()
  jest.clearAllMocks()
})

describe.each(['Android 15', 'iOS'])('picking files on %s', system => {
  beforeEach(() => runAs(system))

  it('lists several files of any type without copying them', async () => {
    const files = await userPicks({ name: 'a.gkn', bytes: WINDOWS_1252 }, { name: 'b.csv', bytes: [1] })
    expect(files).toMatchObject([{ name: 'a.gkn', size: 6 }, { name: 'b.csv', size: 1 }])
    expect(pick).toHaveBeenCalledWith({ type: ['*/*'], allowMultiSelection: true })
    expect(keepLocalCopy).not.toHaveBeenCalled()
  })

  it('reads the bytes as they are, as often as asked, and leaves no copy', async () => {
    const [file] = await userPicks({ name: 'a.gkn', bytes: WINDOWS_1252 })
    expect([...await file.read()]).toEqual(WINDOWS_1252)
    expect([...await file.read()]).toEqual(WINDOWS_1252)
    expect(disk.files.size).toBe(0)
  })

  it('reads an empty file', async () => {
    const [file] = await userPicks({ name: 'a.gkn', bytes: [] })
    expect(await file.read()).toHaveLength(0)
  })

  it('removes a copy that it could not read', async () => {
    const [file] = await userPicks({ name: 'a.gkn', bytes: [1] })
    disk.unreadable.add(`${DIRS.CacheDir}/copy 1/picked`)
    await expect(file.read()).rejects.toThrow('No such file')
    expect(disk.files.size).toBe(0)
  })

  it('fails only the file that is out of reach', async () => {
    const [missing, present] = await userPicks({ name: 'a.gkn', size: null }, { name: 'b.csv', bytes: [1] })
    expect(missing.size).toBe(0)
    await expect(missing.read()).rejects.toThrow('The file is not available')
    expect([...await present.read()]).toEqual([1])
  })
})

it('names and measures a file that an Android provider does not describe', async () => {
  runAs('Android 15')
  const [file] = await userPicks({ name: null, size: null, bytes: WINDOWS_1252 })
  expect(file).toMatchObject({ name: '0.gkn', size: 6 })
  expect(disk.files.size).toBe(0)
  expect([...await file.read()]).toEqual(WINDOWS_1252)
})

it('resolves no files on a cancel, and passes other failures on', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' }).mockRejectedValueOnce(new Error('No app can pick files'))
  expect(await picker.pick()).toEqual([])
  await expect(picker.pick()).rejects.toThrow('No app can pick files')
})
