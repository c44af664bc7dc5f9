import { LinkError } from './probeLink'

// ble-plx's BleErrorCode values.
const CODES = {
  100: 'unsupported',
  101: 'permission-denied',
  102: 'bluetooth-off',
  302: 'not-an-instrument',
  404: 'not-an-instrument',
  601: 'location-off'
}

export function asLinkError (error, otherwise) {
  return error instanceof LinkError ? error : new LinkError(CODES[error.errorCode] ?? otherwise, { cause: error })
}

/** Android's GATT error 133 has no one cause, and another try usually works. */
export function isPassingGattError (error) {
  return error.androidErrorCode === 133
}
