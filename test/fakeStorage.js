const MAX_ROW_BYTES = 2_000_000
const MAX_KEYS_PER_CALL = 500

/**
 * An in-memory AsyncStorage with Android's limits on row size and keys per call. Each write is atomic.
 * A test injects faults through the async hooks `beforeRead` and `beforeWrite`, and observes through `afterWrite`.
 */
export class FakeStorage {
  writeCount = 0
  beforeRead = null
  beforeWrite = null
  afterWrite = null

  constructor (rows = {}) {
    this.rows = { ...rows }
  }

  async getAllKeys () {
    await this.beforeRead?.()
    return Object.keys(this.rows)
  }

  async getMany (keys) {
    checkKeyCount(keys)
    await this.beforeRead?.()
    const oversizedKey = keys.find(key => Buffer.byteLength(this.rows[key] ?? '') > MAX_ROW_BYTES)
    if (oversizedKey) throw new Error(`Row ${oversizedKey} is too big to fit into CursorWindow`)
    return Object.fromEntries(keys.map(key => [key, this.rows[key] ?? null]))
  }

  setMany (entries) {
    // SQLite stores UTF-8, which replaces a lone surrogate.
    return this.writeRows(Object.keys(entries), key => {
      this.rows[key] = entries[key].toWellFormed()
    })
  }

  removeMany (keys) {
    return this.writeRows(keys, key => delete this.rows[key])
  }

  async writeRows (keys, writeRow) {
    checkKeyCount(keys)
    this.writeCount++
    await this.beforeWrite?.()
    keys.forEach(writeRow)
    this.afterWrite?.(keys)
  }
}

export function throwDiskFull () {
  throw new Error('database or disk is full')
}

function checkKeyCount (keys) {
  if (keys.length > MAX_KEYS_PER_CALL) throw new Error(`Too many SQL variables: ${keys.length} keys`)
}
