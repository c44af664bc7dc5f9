import { BleManager } from 'react-native-ble-plx'
import { toByteArray } from 'react-native-quick-base64'

import { createBluetoothLink } from '../instrument'
import { bluetoothPermission } from './bluetoothPermission'

/** @returns {import('../instrument/probeLink').ProbeLink} The link over the phone's own radio. */
export function createPhoneLink () {
  return createBluetoothLink({ createManager: () => new BleManager(), permission: bluetoothPermission, decodeBase64: toByteArray })
}
