/** The real storage, failing when the panel says so. */
export function withStagedFaults (storage, controls) {
  const unless = (fault, message, call) => (...args) => controls.get().storage === fault ? Promise.reject(new Error(message)) : call(...args)
  return {
    getMany: unless('unreadable', 'disk I/O error', storage.getMany),
    getAllKeys: unless('unreadable', 'disk I/O error', storage.getAllKeys),
    setMany: unless('full', 'database or disk is full', storage.setMany),
    removeMany: storage.removeMany
  }
}
