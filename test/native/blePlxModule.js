import { DeviceEventEmitter } from 'react-native'

const serializeError = ({ errorCode, androidErrorCode = null }) => JSON.stringify({ errorCode, androidErrorCode })

/**
 * A fake `NativeModules.BlePlx` over the simulated radio's `manager`, so that ble-plx's own JavaScript runs.
 * As on a phone, results arrive as events and errors as JSON strings.
 */
export function createBlePlxModule (manager) {
  const monitors = new Map()
  let state = 'Unknown'

  async function callManager (method, ...args) {
    try {
      return await manager[method](...args)
    } catch (error) {
      throw new Error(serializeError(error))
    }
  }

  const createDeviceMethod = method => async (id, ...args) => ({ id, ...await callManager(method, id, ...args) })

  return {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener: jest.fn(),
    removeListeners: jest.fn(),

    createClient: jest.fn(() => manager.onStateChange(nextState => {
      state = nextState
      DeviceEventEmitter.emit('StateChangeEvent', state)
    })),
    state: async () => state,

    startDeviceScan: jest.fn((uuids, options) => manager.startDeviceScan(uuids, options, (error, device) => {
      DeviceEventEmitter.emit('ScanEvent', [error && serializeError(error), device])
    })),
    stopDeviceScan: () => callManager('stopDeviceScan'),

    connectToDevice (id, options) {
      const subscription = manager.onDeviceDisconnected(id, () => {
        subscription.remove()
        DeviceEventEmitter.emit('DisconnectionEvent', [null, { id }])
      })
      return callManager('connectToDevice', id, options)
    },
    isDeviceConnected: id => callManager('isDeviceConnected', id),
    cancelDeviceConnection: createDeviceMethod('cancelDeviceConnection'),
    requestMTUForDevice: createDeviceMethod('requestMTUForDevice'),
    discoverAllServicesAndCharacteristicsForDevice: createDeviceMethod('discoverAllServicesAndCharacteristicsForDevice'),
    servicesForDevice: async () => [],
    readCharacteristicForDevice: createDeviceMethod('readCharacteristicForDevice'),

    // The promise stays pending for as long as the monitor is active.
    monitorCharacteristicForDevice: (id, serviceUuid, uuid, transactionId) => new Promise((_resolve, reject) => {
      const failMonitor = error => reject(new Error(serializeError(error)))
      const subscription = manager.monitorCharacteristicForDevice(id, serviceUuid, uuid, (error, characteristic) => {
        if (error) failMonitor(error)
        else DeviceEventEmitter.emit('ReadEvent', [null, characteristic, transactionId])
      })
      monitors.set(transactionId, { subscription, failMonitor })
    }),
    async cancelTransaction (transactionId) {
      const { subscription, failMonitor } = monitors.get(transactionId)
      subscription.remove()
      failMonitor({ errorCode: 2 })
    }
  }
}
