import { timestampNow } from '../../../tools/dates'
import { saveChange } from '../../records'
import { instrumentForgotten, instrumentSeen } from '../instrumentsSlice'
import { zeroCheckAdded } from '../zeroChecksSlice'

export const rememberInstrument = ({ type, ...info }) => saveChange(instrumentSeen({ ...info, lastSeenAt: timestampNow() }))

export const saveCertificate = (info, certificate) => rememberInstrument({ ...info, certificate })

export const unpairInstrument = id => saveChange(instrumentForgotten(id))

export const saveZeroCheck = (probeId, check) => saveChange(zeroCheckAdded({ probeId, check }), { probeId })
