import { NativeModules, Platform } from 'react-native'

import { createSimulator } from '../../dev/simulator'
import { FakeStorage } from '../fakeStorage'
import { createBlePlxModule } from './blePlxModule'

jest.mock('react-native-blob-util', () => require('../fakeFileSystem').blobUtil)
jest.mock('react-native-share', () => require('../fakeShare').share)
jest.mock('@react-native-documents/picker', () => ({ types: {}, pick: async () => [] }))
jest.mock('react-native-sound', () => jest.fn(() => ({ play: jest.fn(), release: jest.fn() })))

/**
 * Installs fakes of the native modules behind src/device/. Call it before requiring that directory.
 * @returns The simulator whose radio answers ble-plx.
 */
export function installNativeModules () {
  const simulator = createSimulator()
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.OS === 'android' ? 35 : '18.0')

  Object.assign(NativeModules, {
    BlePlx: createBlePlxModule(simulator.radio.manager),
    QuickBase64: { base64ToArrayBuffer: text => Uint8Array.from(Buffer.from(text, 'base64')).buffer },
    ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    RNAsyncStorage: createAsyncStorageModule(new FakeStorage()),
    RNPermissions: createPermissionsModule()
  })
  return simulator
}

function createAsyncStorageModule (storage) {
  return {
    getKeys: () => storage.getAllKeys(),
    getValues: async (_database, keys) => Object.entries(await storage.getMany(keys)).map(([key, value]) => ({ key, value })),
    setValues: (_database, entries) => storage.setMany(Object.fromEntries(entries.map(({ key, value }) => [key, value]))),
    removeValues: (_database, keys) => storage.removeMany(keys)
  }
}

/** `check` and `request` are Jest mocks that answer 'granted' by default. */
function createPermissionsModule () {
  const check = jest.fn(() => 'granted')
  const request = jest.fn(() => 'granted')
  const queryEach = (permissions, query) => Object.fromEntries(permissions.map(permission => [permission, query(permission)]))

  return {
    check,
    request,
    checkMultiple: async permissions => queryEach(permissions, check),
    requestMultiple: async permissions => queryEach(permissions, request)
  }
}
