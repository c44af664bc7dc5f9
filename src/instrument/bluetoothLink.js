import { createEmitter } from '../tools/emitter'
import { createQueue } from '../tools/queue'
import { createInstrumentSlot } from './instrumentSlot'
import { KINDS } from './probeLink'
import { createRadio } from './radio'
import { createScanner } from './scanner'

/**
 * @typedef {() => Promise<'granted'|'denied'|'blocked'>} PermissionQuery
 *
 * @param {object} phone
 * @param {() => object} phone.createManager Makes a ble-plx BleManager. Called once, on first use.
 * @param {{ check: PermissionQuery, request: PermissionQuery }} phone.permission Only `request` may prompt.
 * @param {(base64: string) => Uint8Array} phone.decodeBase64
 * @returns {import('./probeLink').ProbeLink}
 */
export function createBluetoothLink ({ createManager, permission, decodeBase64 }) {
  const { emit, subscribe } = createEmitter()
  const lastSaid = {}

  function emitIfNew (topic, event) {
    const text = JSON.stringify(event)
    if (lastSaid[topic] === text) return
    lastSaid[topic] = text
    emit(event)
  }

  function announceStatuses () {
    for (const kind of KINDS) {
      const state = slots[kind].state()
      const status = state.status === 'disconnected' && scanner.isScanning() ? 'scanning' : state.status
      emitIfNew(kind, { type: 'status', kind, ...state, status })
    }
  }

  const announceProblem = problem => emitIfNew('radio', { type: 'radio', problem })
  const retry = () => KINDS.forEach(kind => slots[kind].retry())

  function onRadioProblem (problem) {
    announceProblem(problem)
    if (problem) return scanner.interrupt()
    scanner.resumeIfStalled()
    retry()
  }

  const radio = createRadio({ createManager, permission, onProblem: onRadioProblem })
  const scanner = createScanner({ radio, emit, onProblem: announceProblem, onChange: announceStatuses })
  // Android handles one connect at a time, so the probe and the reel share a queue.
  const takeTurn = createQueue()
  const slots = Object.fromEntries(
    KINDS.map(kind => [kind, createInstrumentSlot({ kind, radio, decodeBase64, takeTurn, emit, onChange: announceStatuses })])
  )

  return {
    subscribe,
    scan: scanner.start,
    stopScan: scanner.stop,
    connect: (id, { kind, serial }) => slots[kind].connect(id, serial),
    async disconnect (kind) {
      await Promise.all((kind ? [kind] : KINDS).map(each => slots[each].disconnect()))
    },
    retry,
    async check () {
      await Promise.all([scanner.resumeIfStalled(), ...KINDS.map(kind => slots[kind].verify())])
    }
  }
}
