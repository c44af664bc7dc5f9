import { Linking, Platform } from 'react-native'

const ANDROID_PAGES = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS'
}

/** `open(page)` shows the system's settings for 'app', 'bluetooth' or 'location'. iOS lets an app open only its own page. */
export function createSystemSettings () {
  return {
    open: page => Platform.OS === 'android' && page in ANDROID_PAGES ? Linking.sendIntent(ANDROID_PAGES[page]) : Linking.openSettings()
  }
}
