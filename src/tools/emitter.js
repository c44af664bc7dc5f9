/** One stream of events. `subscribe` returns the function that ends the subscription. */
export function createEmitter () {
  const listeners = new Set()
  return {
    emit: event => [...listeners].forEach(listener => listener(event)),
    subscribe (listener) {
      listeners.add(listener)
      return () => {
        listeners.delete(listener)
      }
    }
  }
}

/** A value that changes too often for Redux, in the shape that React's useSyncExternalStore takes. */
export function createLiveValue (initial) {
  const { emit, subscribe } = createEmitter()
  let value = initial
  return {
    subscribe,
    get: () => value,
    set (next) {
      value = next
      emit(value)
    }
  }
}
