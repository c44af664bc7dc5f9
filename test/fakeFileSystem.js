import { Platform } from 'react-native'

export const DIRS = { DocumentDir: '/app/files', CacheDir: '/app/cache', LegacyDownloadDir: '/storage/Download' }

const EXTENSIONS = { 'text/csv': '.csv', 'text/plain': '.txt' }

/** The phone's disk, for a test to arrange and inspect. `fullAt` matches the paths whose writes run out of space. */
export const disk = {
  reset () {
    Object.assign(disk, { files: new Map(), unreadable: new Set(), seenOverUsb: [], fullAt: null, storageGranted: false })
  },
  namesIn: folder => [...disk.files.keys()].filter(path => path.startsWith(`${folder}/`)).map(path => path.slice(folder.length + 1)),
  textOf: path => disk.files.get(path).toString('utf8')
}
disk.reset()

const hasMediaStore = () => Platform.OS === 'android' && Platform.Version >= 29

function store (path, bytes) {
  const isFull = disk.fullAt?.test(path)
  disk.files.set(path, isFull ? bytes.subarray(0, 2) : bytes)
  if (isFull) throw Object.assign(new Error('write failed: ENOSPC (No space left on device)'), { code: 'EUNSPECIFIED' })
}

function load (path) {
  if (!disk.files.has(path) || disk.unreadable.has(path)) throw Object.assign(new Error(`No such file '${path}'`), { code: 'ENOENT' })
  return disk.files.get(path)
}

/** Stands in for react-native-blob-util, with the habits of its native halves. */
export const blobUtil = {
  fs: {
    dirs: DIRS,
    exists: async path => disk.files.has(path),
    stat: async path => ({ size: load(path).length }),
    readFile: async (path, encoding) => load(path).toString(encoding),
    async writeFile (path, data, encoding = 'utf8') {
      if (path.startsWith(DIRS.LegacyDownloadDir) && (hasMediaStore() || !disk.storageGranted)) throw new Error('Permission denied')
      store(path, Buffer.from(Platform.OS === 'ios' ? data.replace(/^\uFEFF/, '') : data, encoding))
    },
    async unlink (target) {
      const paths = [...disk.files.keys()].filter(path => path === target || path.startsWith(`${target}/`))
      if (paths.length === 0 && Platform.OS === 'android') throw new Error(`Failed to delete '${target}'`)
      paths.forEach(path => disk.files.delete(path))
    }
  },
  MediaCollection: {
    async copyToMediaStore ({ name, parentFolder, mimeType }, collection, source) {
      if (!hasMediaStore()) throw new Error('File could not be created')
      const extension = EXTENSIONS[mimeType] ?? ''
      const wanted = `/storage/${collection}/${parentFolder}/${name.endsWith(extension) ? name : name + extension}`
      const path = disk.files.has(wanted) ? wanted.replace(/\.\w+$/, ' (1)$&') : wanted
      store(path, load(source))
      return `content://media/external_primary/downloads/${disk.seenOverUsb.push(path)}`
    }
  },
  android: {
    async addCompleteDownload ({ path, title, description, mime, showNotification }) {
      if (!title || !description || !mime) throw new Error('A parameter can\'t be null')
      if (!showNotification) throw new Error('Invalid value for visibility: 2')
      load(path)
      disk.seenOverUsb.push(path)
    }
  }
}
