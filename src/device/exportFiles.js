import { Buffer } from 'buffer'
import BlobUtil from 'react-native-blob-util'
import uuid from 'react-native-uuid'

const { fs } = BlobUtil

/**
 * @typedef {{ name: string, text: string, mimeType: string }} ExportFile
 * @typedef {ExportFile & { path: string, isNew: boolean }} PlacedFile Not new when the same file was already there.
 */

// iOS can drop a leading byte-order mark from a string on its way to native code, so text travels as base64.
const encode = text => Buffer.from(text, 'utf8').toString('base64')

export const writeFile = ({ path, text }) => fs.writeFile(path, encode(text), 'base64')

// Android hides the content of files that this installation did not write. Those count as different.
const holds = (path, text) => fs.readFile(path, 'base64').then(content => content === encode(text), () => false)

const numbered = (name, number) => number === 1 ? name : name.replace(/(\.[^.]*)?$/, `-${number}$1`)

async function findPlace (folder, file) {
  for (let number = 1; ; number++) {
    const name = numbered(file.name, number)
    const path = `${folder}/${name}`
    const isNew = !await fs.exists(path)
    if (isNew || await holds(path, file.text)) return { ...file, name, path, isNew }
  }
}

const removeNew = placed => Promise.allSettled(placed.filter(file => file.isNew).map(file => fs.unlink(file.path)))

/**
 * Puts all of the files in a folder, or none. A name that a different file holds gets a number: `name-2.csv`.
 * @param {(file: PlacedFile) => Promise<unknown>} write
 * @returns {Promise<PlacedFile[]>}
 */
export async function placeFiles (folder, files, write = writeFile) {
  const placed = []
  try {
    for (const file of files) {
      const place = await findPlace(folder, file)
      placed.push(place)
      if (place.isNew) await write(place)
    }
    return placed
  } catch (error) {
    await removeNew(placed)
    throw error
  }
}

/**
 * Writes an export to the app's files folder, then delivers it. A cancel or a failure leaves the folder as it was.
 * @param {(kept: PlacedFile[]) => Promise<{ outcome: string }>} deliver
 */
export async function keepAndDeliver (files, deliver) {
  const kept = await placeFiles(fs.dirs.DocumentDir, files)
  try {
    const result = await deliver(kept)
    if (result.outcome === 'cancelled') await removeNew(kept)
    return result
  } catch (error) {
    await removeNew(kept)
    throw error
  }
}

/**
 * Resolves the URLs of copies for another app. Android shares only from the cache, and a mail app may read its attachment
 * much later, so each hand-off has a cache folder of its own, which is left for the system to clear.
 */
export async function copiesToShare (files) {
  const copies = await placeFiles(`${fs.dirs.CacheDir}/outgoing/${uuid.v4()}`, files)
  return copies.map(({ path }) => `file://${path.split('/').map(encodeURIComponent).join('/')}`)
}
