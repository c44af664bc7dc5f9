import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'

/** Holds the screen on from `activate()` to `deactivate()`. Calls are not counted, so it must have one owner. */
export function createKeepAwake () {
  return { activate: activateKeepAwake, deactivate: deactivateKeepAwake }
}
