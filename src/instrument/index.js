export { createBluetoothLink } from './bluetoothLink'
export { parseMessage } from './messages'
export { KINDS, LinkError } from './probeLink'
