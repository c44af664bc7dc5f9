import { NativeModules } from 'react-native'

it('holds the screen on until it is released', () => {
  const calls = []
  NativeModules.ReactNativeKCKeepAwake = { activate: () => calls.push('on'), deactivate: () => calls.push('off') }
  const keepAwake = require('./keepAwake').createKeepAwake()

  keepAwake.activate()
  expect(calls).toEqual(['on'])
  keepAwake.deactivate()
  expect(calls).toEqual(['on', 'off'])
})
