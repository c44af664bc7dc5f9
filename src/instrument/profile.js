// Published in docs/bluetooth-profile.md: firmware depends on every value here.

export const SERVICE_UUIDS = {
  probe: '6b770001-52c4-4d0b-9a3e-7f1c0e8d45a2',
  reel: '6b770002-52c4-4d0b-9a3e-7f1c0e8d45a2'
}
export const INFO_UUID = '6b770010-52c4-4d0b-9a3e-7f1c0e8d45a2'
export const STREAM_UUID = '6b770011-52c4-4d0b-9a3e-7f1c0e8d45a2'

export const MAX_LINE_BYTES = 512
export const PREFERRED_MTU = 185
export const SILENCE_LIMIT_MS = 3000
