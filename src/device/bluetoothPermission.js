import { Platform } from 'react-native'
import { checkMultiple, PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions'

const ANDROID_12 = 31

function neededPermissions () {
  if (Platform.OS === 'ios') return [PERMISSIONS.IOS.BLUETOOTH]
  if (Platform.Version >= ANDROID_12) return [PERMISSIONS.ANDROID.BLUETOOTH_SCAN, PERMISSIONS.ANDROID.BLUETOOTH_CONNECT]
  return [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]
}

// "Unavailable" passes: iOS also says it when Bluetooth is merely off, and the radio's own state tells the two apart.
function strictestOf (results) {
  const answers = Object.values(results)
  if (answers.includes(RESULTS.BLOCKED)) return 'blocked'
  return answers.includes(RESULTS.DENIED) ? 'denied' : 'granted'
}

async function check () {
  return strictestOf(await checkMultiple(neededPermissions()))
}

async function request () {
  const answer = await check()
  return answer === 'denied' ? strictestOf(await requestMultiple(neededPermissions())) : answer
}

export const bluetoothPermission = { check, request }
