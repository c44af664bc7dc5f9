import { parseJson } from '../../tools/json'
import { StorageError } from './storageError'

const KEYS_PER_CALL = 500

// Android can't read a row over about 2 MB, and a character takes up to three bytes.
const PART_LENGTH = 500_000

/**
 * JSON rows of any size on AsyncStorage. A row too long for Android is stored as `key#0`, `key#1`…,
 * with the number of parts under its own key. `write` is one transaction.
 */
export function createRowStore (storage) {
  async function readTexts (keys) {
    const texts = {}
    try {
      for (const batch of inBatches(keys)) Object.assign(texts, await storage.getMany(batch))
    } catch (error) {
      throw new StorageError('read-failed', error)
    }
    return keys.map(key => texts[key] ?? null)
  }

  async function parseRow (key, text) {
    if (text === null) return null
    const parts = /^\d{1,4}$/.test(text) ? await readTexts(Array.from({ length: Number(text) }, (_, part) => `${key}#${part}`)) : [text]
    const value = parseJson(parts.join(''))
    if (parts.includes(null) || value === null || typeof value !== 'object') throw new StorageError('damaged')
    return value
  }

  return {
    /** Resolves with the rows' values in order, null for one that doesn't exist. */
    async read (keys) {
      const texts = await readTexts(keys)
      return Promise.all(keys.map((key, index) => parseRow(key, texts[index])))
    },
    async write (rows) {
      try {
        await storage.setMany(Object.fromEntries(rows.flatMap(([key, value]) => inParts(key, JSON.stringify(value)))))
      } catch (error) {
        throw new StorageError('write-failed', error)
      }
    },
    keys: () => storage.getAllKeys().catch(error => Promise.reject(new StorageError('read-failed', error))),
    async remove (keys) {
      for (const batch of inBatches(keys)) await storage.removeMany(batch)
    }
  }
}

function inBatches (keys) {
  const count = Math.ceil(keys.length / KEYS_PER_CALL)
  return Array.from({ length: count }, (_, batch) => keys.slice(batch * KEYS_PER_CALL, (batch + 1) * KEYS_PER_CALL))
}

function inParts (key, text) {
  if (text.length <= PART_LENGTH) return [[key, text]]
  const parts = []
  for (let start = 0; start < text.length;) {
    // Half of a surrogate pair would not survive being stored as UTF-8.
    const end = start + PART_LENGTH + (text.codePointAt(start + PART_LENGTH - 1) > 0xffff ? 1 : 0)
    parts.push([`${key}#${parts.length}`, text.slice(start, end)])
    start = end
  }
  return [[key, String(parts.length)], ...parts]
}
