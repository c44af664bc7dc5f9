import { createConnection } from './connection'
import { LinkError } from './probeLink'
import { startRetryLoop } from './retryLoop'

/** The link's place for one kind of instrument: connects it, and wins the same one back after a loss. */
export function createInstrumentSlot ({ kind, radio, decodeBase64, takeTurn, emit, onChange }) {
  let state = { status: 'disconnected', retrying: false, error: null }
  let info = null
  let connection = null
  let stopRetrying = null
  // Counts the user's decisions, so that an attempt from before the latest one can stand down.
  let decision = 0

  function enter (status, { retrying = false, error = null } = {}) {
    state = { status, retrying, error }
    onChange()
  }

  function attempt (id, serial, { mayPrompt }) {
    const madeFor = decision
    return takeTurn(async () => {
      await connection?.end()
      const manager = await radio.ready({ mayPrompt })
      if (madeFor !== decision) throw new LinkError('cancelled')
      connection = createConnection({ manager, decodeBase64, id, kind, serial, onOpen, onMessage: emit, onLoss: reconnect })
      return connection.open()
    })
  }

  function onOpen (opened) {
    info = opened
    emit(info)
    enter('connected')
  }

  function reconnect () {
    enter('lost', { retrying: true })
    stopRetrying = startRetryLoop(
      () => attempt(info.deviceId, info.serial, { mayPrompt: false }),
      (error, isLast) => enter('lost', { retrying: !isLast, error: error.code })
    )
  }

  function letGo (status) {
    decision++
    stopRetrying?.()
    const ending = connection?.end()
    enter(status)
    return ending
  }

  return {
    state: () => state,
    async connect (id, serial) {
      letGo('connecting')
      const madeFor = decision
      try {
        return await attempt(id, serial, { mayPrompt: true })
      } catch (error) {
        if (madeFor === decision) enter('disconnected', { error: error.code })
        throw error
      }
    },
    disconnect: () => letGo('disconnected'),
    retry () {
      if (state.status === 'lost' && !state.retrying) reconnect()
    },
    verify: () => state.status === 'connected' && connection.verify()
  }
}
