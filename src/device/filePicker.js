import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker'
import { Buffer } from 'buffer'
import BlobUtil from 'react-native-blob-util'

const { fs } = BlobUtil

async function withLocalCopy (uri, inspect) {
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'picked' }], destination: 'cachesDirectory' })
  if (copy.status === 'error') throw new Error(copy.copyError)

  const path = decodeURIComponent(copy.localUri.replace('file://', ''))
  try {
    return await inspect(path)
  } finally {
    // The picker makes a folder for each copy.
    await fs.unlink(path.slice(0, path.lastIndexOf('/')))
  }
}

async function readBytes ({ uri, size }) {
  // Android's picker reports copying an empty file as a failure.
  if (size === 0) return Buffer.alloc(0)
  return Buffer.from(await withLocalCopy(uri, path => fs.readFile(path, 'base64')), 'base64')
}

// Some Android providers give no size. A file that can't be measured can't be read either, and `read` says why.
const measure = uri => withLocalCopy(uri, fs.stat).then(stat => stat.size, () => 0)

async function describe (picked) {
  let bytes
  return {
    name: picked.name ?? decodeURIComponent(picked.uri).split('/').pop(),
    size: picked.size ?? await measure(picked.uri),
    // iOS moves the picked file instead of copying it, so it can be fetched only once.
    read: () => bytes ??= readBytes(picked)
  }
}

/**
 * `pick()` resolves `[{ name, size, read }]`, or `[]` on a cancel. `size` is in bytes, and `read()` resolves them as a Buffer.
 */
export function createFilePicker () {
  return {
    async pick () {
      try {
        // Any narrower type greys out `.gkn`.
        const picked = await pick({ type: [types.allFiles], allowMultiSelection: true })
        return await Promise.all(picked.map(describe))
      } catch (error) {
        if (error.code === errorCodes.OPERATION_CANCELED) return []
        throw error
      }
    }
  }
}
