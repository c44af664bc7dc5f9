import { Buffer } from 'buffer'

import { INFO_UUID, SERVICE_UUIDS, STREAM_UUID } from '../../src/instrument/profile'
import { createEmitter } from '../../src/tools/emitter'
import { instrumentsInRange, probeDates } from './instruments'
import { createRandom } from './random'
import { createTransmitter } from './transmitter'

const POWER_STATES = { on: 'PoweredOn', off: 'PoweredOff', unsupported: 'Unsupported' }
const CONNECT_MS = 250
const ADVERTISE_MS = 300

const bleError = (errorCode, details) => Object.assign(new Error(`BLE error ${errorCode}`), { errorCode, ...details })
const subscription = remove => ({ remove })

/**
 * The part of ble-plx's BleManager that the link uses, with a real phone's habits: a state that starts unknown, scan errors
 * that go to the listener, a limit on scans, and a loss reported twice. `transmit(kind, message)` is the instruments speaking.
 */
export function createSimulatedRadio (controls, calibrationDue) {
  const random = createRandom('radio')
  const disconnections = createEmitter()
  const connections = new Map()
  const attempts = new Map()
  const scanStarts = []
  let advertising
  let connectCount = 0

  const inRange = () => controls.get().bluetooth === 'on' ? instrumentsInRange(controls.get()) : []
  const deviceAt = id => inRange().find(device => device.id === id)

  function drop (id) {
    const connection = connections.get(id)
    connections.delete(id)
    disconnections.emit(id)
    connection?.listener?.(bleError(201), null)
  }

  function characteristicOf (id, service, uuid, expected) {
    const connection = connections.get(id)
    if (!connection) throw bleError(205)
    if (!connection.isDiscovered || !deviceAt(id).hasProfile || service !== SERVICE_UUIDS[connection.info.kind]) throw bleError(302)
    if (uuid !== expected) throw bleError(404)
    return connection
  }

  controls.subscribe(({ bluetooth }) => {
    if (bluetooth !== 'on') clearInterval(advertising)
    for (const [id, { info }] of connections) if (deviceAt(id)?.info !== info) drop(id)
  })

  const manager = {
    onStateChange (listener) {
      let state = 'Unknown'
      const report = () => state !== POWER_STATES[controls.get().bluetooth] && listener(state = POWER_STATES[controls.get().bluetooth])
      listener(state)
      setTimeout(report, 20)
      return subscription(controls.subscribe(report))
    },

    async startDeviceScan (_uuids, _options, listener) {
      if (controls.get().location === 'off') return listener(bleError(601), null)
      if (Date.now() - scanStarts.at(-5) < 30_000) return listener(bleError(600), null)
      scanStarts.push(Date.now())
      advertising = setInterval(() => inRange().filter(({ id }) => !connections.has(id)).forEach(({ id, info }) => listener(null, {
        id,
        localName: info.serial,
        serviceUUIDs: [SERVICE_UUIDS[info.kind]],
        rssi: Math.round((info.kind === 'reel' ? -52 : -66) + random.normal(2))
      })), ADVERTISE_MS)
    },

    stopDeviceScan: async () => clearInterval(advertising),

    connectToDevice: (id, { timeout }) => new Promise((resolve, reject) => {
      attempts.get(id)?.(bleError(2))
      let waitedMs = 0
      const timer = setInterval(() => {
        waitedMs += CONNECT_MS
        if (deviceAt(id)) end(controls.get().connects === 'flaky' && connectCount++ % 2 === 0 && bleError(201, { androidErrorCode: 133 }))
        else if (waitedMs >= timeout) end(bleError(3))
      }, CONNECT_MS)

      function end (error) {
        clearInterval(timer)
        attempts.delete(id)
        if (error) {
          disconnections.emit(id)
          return reject(error)
        }
        connections.set(id, { info: deviceAt(id).info })
        resolve({ id })
      }
      attempts.set(id, end)
    }),

    async cancelDeviceConnection (id) {
      if (attempts.has(id)) return attempts.get(id)(bleError(2))
      if (!connections.has(id)) throw bleError(205)
      drop(id)
    },

    isDeviceConnected: async id => connections.has(id),

    onDeviceDisconnected: (id, listener) => subscription(disconnections.subscribe(lost => lost === id && listener(null, { id }))),

    async requestMTUForDevice () {
      if (controls.get().packets === 'small') throw bleError(206)
    },

    async discoverAllServicesAndCharacteristicsForDevice (id) {
      if (!connections.has(id)) throw bleError(205)
      connections.get(id).isDiscovered = true
    },

    async readCharacteristicForDevice (id, service, uuid) {
      const { info } = characteristicOf(id, service, uuid, INFO_UUID)
      const dates = info.kind === 'probe' && probeDates(controls.get().calibration, calibrationDue)
      return { value: Buffer.from(JSON.stringify({ ...info, ...dates })).toString('base64') }
    },

    monitorCharacteristicForDevice (id, service, uuid, listener) {
      const connection = characteristicOf(id, service, uuid, STREAM_UUID)
      connection.listener = listener
      connection.transmit = createTransmitter(controls, value => connection.listener?.(null, { value }))
      return subscription(() => {
        connection.listener = null
      })
    }
  }

  return {
    manager,
    drop: kind => [...connections].forEach(([id, { info }]) => info.kind === kind && drop(id)),
    transmit (kind, message) {
      for (const [id, connection] of connections) {
        if (connection.info.kind === kind && !deviceAt(id).isSilent) connection.transmit?.(message)
      }
    }
  }
}
