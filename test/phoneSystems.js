import { Platform } from 'react-native'

const SYSTEMS = {
  'Android 9': { os: 'android', version: 28 },
  'Android 10': { os: 'android', version: 29 },
  'Android 15': { os: 'android', version: 35 },
  iOS: { os: 'ios', version: '18.0' }
}

/** Makes `Platform.OS` and `Platform.Version` answer as that system does. */
export function runAs (system) {
  const { os, version } = SYSTEMS[system]
  jest.replaceProperty(Platform, 'OS', os)
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)
}
