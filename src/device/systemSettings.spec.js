import { Linking } from 'react-native'

import { runAs } from '../../test/phoneSystems'
import { createSystemSettings } from './systemSettings'

const { open } = createSystemSettings()

beforeEach(() => jest.clearAllMocks())

it.each([
  ['bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
  ['location', 'android.settings.LOCATION_SOURCE_SETTINGS']
])('opens Android\'s %s switch', async (page, action) => {
  runAs('Android 10')
  await open(page)
  expect(Linking.sendIntent).toHaveBeenCalledWith(action)
  expect(Linking.openSettings).not.toHaveBeenCalled()
})

it.each([['Android 10', 'app'], ['iOS', 'app'], ['iOS', 'bluetooth']])('opens the app\'s own page on %s for %s', async (system, page) => {
  runAs(system)
  await open(page)
  expect(Linking.openSettings).toHaveBeenCalled()
  expect(Linking.sendIntent).not.toHaveBeenCalled()
})
