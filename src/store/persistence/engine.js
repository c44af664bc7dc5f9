import { CATALOG_BRANCHES, catalogKey, FORMAT, FORMAT_KEY, rowsOf } from './layout'
import { StorageError } from './storageError'

/**
 * The storage engine under redux-persist. It is handed the whole state and writes only the rows that changed, by reference.
 * A row absent from memory is left alone. Until `open()` has succeeded it writes nothing.
 */
export function createEngine (rowStore) {
  let catalog = null
  let onDisk = null
  let lastWrite = Promise.resolve()

  async function write (records) {
    const rows = rowsOf(records)
    const changed = [...rows].filter(([key, value]) => onDisk.get(key) !== value)
    if (changed.length > 0) await rowStore.write(changed)
    onDisk = rows
  }

  return {
    async open () {
      const [format] = await rowStore.read([FORMAT_KEY])
      if (format?.version > FORMAT.version) throw new StorageError('newer-version')
      if (!format && (await rowStore.keys()).length === 0) {
        onDisk = new Map()
        return
      }

      const branches = await rowStore.read(CATALOG_BRANCHES.map(catalogKey))
      if (format?.version !== FORMAT.version || branches.some(branch => !branch || Array.isArray(branch))) throw new StorageError('damaged')
      catalog = Object.fromEntries(CATALOG_BRANCHES.map((branch, index) => [branch, branches[index]]))
      onDisk = rowsOf({ ...catalog, surveys: {}, readings: {}, zeroChecks: {} })
    },

    /** Takes these records as what the disk holds, after rows were loaded or evicted. */
    adopt (records) {
      const isCatalogUnwritten = !onDisk.has(FORMAT_KEY)
      if (!isCatalogUnwritten) onDisk = rowsOf(records)
    },

    /** redux-persist swallows a failed write, so the outcome is asked for here. */
    outcome: () => lastWrite,

    getItem: async () => catalog,
    setItem (_key, records) {
      lastWrite = write(records)
      return lastWrite.catch(() => {})
    }
  }
}
