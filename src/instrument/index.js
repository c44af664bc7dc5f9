export { createBluetoothLink } from './bluetoothLink'
export { readMessage } from './messages'
export { KINDS, LinkError } from './probeLink'
