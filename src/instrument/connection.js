import { asLinkError, isPassingGattError } from './bleErrors'
import { LinkError } from './probeLink'
import { INFO_UUID, PREFERRED_MTU, SERVICE_UUIDS, SILENCE_LIMIT_MS, STREAM_UUID } from './profile'
import { createStreamDecoder, decodeMessage } from './streamDecoder'

const CONNECT_TIMEOUT_MS = 5000
const HANDSHAKE_TIMEOUT_MS = 15000
const GATT_TRIES = 3
const WATCH_EVERY_MS = 500

/**
 * One connection to one instrument, from the first attempt to its end. It is never reopened, and says nothing once closed.
 * Only a message proves that a subscription is live, so `open()` resolves, and `onOpen` gets the info, with the first one.
 * From then on `onMessage` gets the stream, and `onLoss` is called at most once.
 */
export function createConnection ({ manager, decodeBase64, id, kind, serial, onOpen, onMessage, onLoss }) {
  const cleanUps = []
  let closing = null
  let failOpening = null

  function close () {
    cleanUps.splice(0).forEach(cleanUp => cleanUp())
    // iOS rejects this when the device has already gone.
    closing ??= manager.cancelDeviceConnection(id).catch(() => {})
    return closing
  }

  function lose (error) {
    if (closing) return
    close()
    if (failOpening) failOpening(error)
    else onLoss()
  }

  async function whileOpen (request) {
    const result = await request
    if (closing) throw new LinkError('cancelled')
    return result
  }

  async function connect (triesLeft) {
    try {
      await whileOpen(manager.connectToDevice(id, { timeout: CONNECT_TIMEOUT_MS }))
    } catch (error) {
      if (closing || triesLeft === 1 || !isPassingGattError(error)) throw error
      await connect(triesLeft - 1)
    }
  }

  async function identify () {
    await connect(GATT_TRIES)
    // Small packets work too, only less efficiently.
    await whileOpen(manager.requestMTUForDevice(id, PREFERRED_MTU).catch(() => {}))
    await whileOpen(manager.discoverAllServicesAndCharacteristicsForDevice(id))
    const { value } = await whileOpen(manager.readCharacteristicForDevice(id, SERVICE_UUIDS[kind], INFO_UUID))

    const info = decodeMessage(decodeBase64(value ?? ''), kind)
    if (info?.type !== 'info') throw new LinkError('not-an-instrument')
    if (serial && info.serial !== serial) throw new LinkError('different-instrument')
    return { ...info, deviceId: id }
  }

  function listen (onHeard) {
    const decode = createStreamDecoder(kind)
    // Silence is counted in ticks, so time that the app spent suspended doesn't count.
    let silentMs = 0

    const watch = setInterval(() => {
      silentMs += WATCH_EVERY_MS
      if (silentMs > SILENCE_LIMIT_MS) lose(new LinkError('silent'))
    }, WATCH_EVERY_MS)
    const disconnection = manager.onDeviceDisconnected(id, () => lose(new LinkError('connect-failed')))
    const monitor = manager.monitorCharacteristicForDevice(id, SERVICE_UUIDS[kind], STREAM_UUID, (error, characteristic) => {
      if (error) return lose(error)
      for (const message of decode(decodeBase64(characteristic.value ?? ''))) {
        if (closing || message.type === 'info') continue
        silentMs = 0
        onHeard(message)
      }
    })
    cleanUps.push(() => clearInterval(watch), () => disconnection.remove(), () => monitor.remove())
  }

  function open () {
    return new Promise((resolve, reject) => {
      failOpening = error => closing.then(() => reject(asLinkError(error, 'connect-failed')))
      const deadline = setTimeout(() => lose(new LinkError('connect-failed')), HANDSHAKE_TIMEOUT_MS)
      cleanUps.push(() => clearTimeout(deadline))

      identify().then(info => listen(message => {
        if (failOpening) {
          clearTimeout(deadline)
          failOpening = null
          onOpen(info)
          resolve(info)
        }
        onMessage(message)
      })).catch(lose)
    })
  }

  return {
    open,
    /** Ends it on purpose, without `onLoss`. An `open()` under way rejects as cancelled. */
    end () {
      if (failOpening) lose(new LinkError('cancelled'))
      return close()
    },
    async verify () {
      if (!await manager.isDeviceConnected(id).catch(() => false)) lose(new LinkError('connect-failed'))
    }
  }
}
