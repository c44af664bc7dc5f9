import { KINDS } from '../../../instrument'
import { foregroundChanged } from '../../app'
import { instrumentId, rememberInstrument, selectLastPair, unpairInstrument } from '../../instruments'
import { saveSettings, selectSettings } from '../../settings'
import { infoHeard, radioHeard, selectLink, statusHeard } from '../linkSlice'

// The link reports each failure as a status or a radio problem, and those are what screens show.
const alreadyReported = () => {}

export function chosenLinkName (state, links) {
  const { link } = selectSettings(state)
  return link in links ? link : Object.keys(links)[0]
}

const withLink = work => (dispatch, getState, { links }) => work(links[chosenLinkName(getState(), links)], dispatch, getState)

export const followLinks = () => (dispatch, getState, { feed }) => feed.subscribe(event => {
  if (event.type === 'status') dispatch(statusHeard(event))
  if (event.type === 'radio') dispatch(radioHeard(event))
  if (event.type === 'info') {
    if (selectLink(getState())[event.kind].status !== 'lost') dispatch(rememberInstrument(event))
    dispatch(infoHeard(event))
  }
})

export const listenForDevices = onFound => (_dispatch, _getState, { feed }) =>
  feed.subscribe(event => event.type === 'found' && onFound(event))

export const startScan = () => withLink(link => link.scan().catch(alreadyReported))

export const stopScan = () => withLink(link => link.stopScan())

export const connectDevice = ({ id, kind, serial }) => withLink(link => link.connect(id, { kind, serial }).catch(alreadyReported))

/** `nearby` is what the scan has found: an instrument advertises its serial, which finds it even under a new device id. */
export const reconnectLastPair = nearby => (dispatch, getState) => Promise.all(KINDS.map(kind => {
  const remembered = selectLastPair(getState())[kind]
  if (!remembered || selectLink(getState())[kind].status === 'connected') return null
  const advertised = nearby.findLast(device => device.kind === kind && device.name === remembered.serial)
  return dispatch(connectDevice({ id: advertised?.id ?? remembered.deviceId, kind, serial: remembered.serial }))
}))

export const disconnectInstrument = kind => withLink(link => link.disconnect(kind))

export const forgetInstrument = info => async dispatch => {
  if (await dispatch(unpairInstrument(instrumentId(info)))) await dispatch(disconnectInstrument(info.kind))
}

export const retryConnection = () => withLink(link => link.retry())

export const chooseLink = name => withLink(async (previous, dispatch) => {
  if (await dispatch(saveSettings({ link: name }))) await previous.disconnect()
})

export const noteForeground = isForeground => withLink((link, dispatch) => {
  dispatch(foregroundChanged(isForeground))
  if (isForeground) link.check()
})
