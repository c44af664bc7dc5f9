import 'react-native-gesture-handler/jestSetup'
import '@shopify/flash-list/jestSetup'
import { AppRegistry, DeviceEventEmitter } from 'react-native'
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native/pure'

import { installNativeModules } from './nativeModules'

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)

// Longer than the run screen's double-tap guard, and than a connection.
const SETTLE_MS = 1000

async function advanceTime (durationMs) {
  // React renders only when an act() ends, so the first one lets a new screen start its timers.
  await act(() => jest.advanceTimersByTimeAsync(0))
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Renders the component that `requireEntry` registers, on fake timers, and returns what a user can do with it. */
export async function launchApp (requireEntry) {
  const simulator = installNativeModules()
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation()
  requireEntry()
  const RootComponent = registerComponent.mock.calls.find(([name]) => name === 'Keyway')[1]()
  render(<RootComponent />)
  await advanceTime(SETTLE_MS)

  async function pressControl (name, role = 'button') {
    // A dialog's controls come last in the tree.
    fireEvent.press(screen.getAllByRole(role, { name }).at(-1))
    await advanceTime(SETTLE_MS)
  }

  return {
    simulator,
    advanceTime,
    pressControl,
    closeApp: cleanup,
    hasText: text => screen.queryAllByText(text).length > 0,
    fillField: (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text)),
    layOutChart: name => fireEvent(screen.getByRole('img', { name }), 'layout', { nativeEvent: { layout: { width: 300 } } }),
    countChartPaths: name => screen.getByRole('img', { name }).findAllByType('RNSVGPath').length,
    async pressHardwareBack () {
      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
      await advanceTime(SETTLE_MS)
    }
  }
}
