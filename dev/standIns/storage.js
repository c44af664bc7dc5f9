/** Wraps `storage` so that its calls reject while the `storage` control selects a fault. */
export function withStagedFaults (storage, controls) {
  function injectFault (fault, message, method) {
    return async (...args) => {
      if (controls.get().storage === fault) throw new Error(message)
      return storage[method](...args)
    }
  }

  return {
    getMany: injectFault('unreadable', 'disk I/O error', 'getMany'),
    getAllKeys: injectFault('unreadable', 'disk I/O error', 'getAllKeys'),
    setMany: injectFault('full', 'database or disk is full', 'setMany'),
    removeMany: keys => storage.removeMany(keys)
  }
}
