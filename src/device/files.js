import { Platform } from 'react-native'
import BlobUtil from 'react-native-blob-util'
import { PERMISSIONS, RESULTS, request } from 'react-native-permissions'
import Share from 'react-native-share'

import { copiesToShare, keepAndDeliver, placeFiles, writeFile } from './exportFiles'

const ANDROID_10 = 29
const FOLDER_NAME = 'Keyway'

const handedOff = (place, files) => ({ outcome: 'handed-off', place, names: files.map(file => file.name) })

async function saveInDownloads (files, write) {
  return handedOff('downloads', await placeFiles(`${BlobUtil.fs.dirs.LegacyDownloadDir}/${FOLDER_NAME}`, files, write))
}

function copyToMediaStore ({ name, mimeType, source }) {
  // The media store adds the type's own extension to a name that it doesn't know: `.gkn.txt`.
  const storedType = name.endsWith('.gkn') ? 'application/octet-stream' : mimeType
  return BlobUtil.MediaCollection.copyToMediaStore({ name, parentFolder: FOLDER_NAME, mimeType: storedType }, 'Download', source)
}

async function writeAsDownload (file) {
  await writeFile(file)
  // A PC sees the file only once it is registered. Android refuses an empty description, and hiding the notice takes a permission.
  await BlobUtil.android.addCompleteDownload({
    path: file.path, title: file.name, description: FOLDER_NAME, mime: file.mimeType, showNotification: true
  })
}

async function requireStoragePermission () {
  if (await request(PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE) !== RESULTS.GRANTED) {
    throw Object.assign(new Error('Keyway is not allowed to use this phone\'s storage'), { code: 'storage-permission' })
  }
}

async function saveInChosenFolder (files) {
  try {
    // Copies, because the chosen folder may be the app's own, where a file would replace itself.
    await Share.open({ urls: await copiesToShare(files), saveToFiles: true })
    return handedOff('chosen-folder', files)
  } catch (error) {
    if (error.code === 'CANCELLED') return { outcome: 'cancelled' }
    throw error
  }
}

/**
 * `save(files)` puts ExportFiles where a PC can reach them: Download/Keyway on Android, a folder that the user picks on iOS.
 * It resolves `{ outcome: 'handed-off', place: 'downloads'|'chosen-folder', names }` or `{ outcome: 'cancelled' }`, and rejects
 * with the system's reason, or with the code 'storage-permission' when Android 7-9 refuses.
 */
export function createFiles () {
  return {
    save: files => keepAndDeliver(files, async kept => {
      if (Platform.OS === 'ios') return saveInChosenFolder(kept)
      if (Platform.Version >= ANDROID_10) {
        return saveInDownloads(files.map((file, index) => ({ ...file, source: kept[index].path })), copyToMediaStore)
      }
      await requireStoragePermission()
      return saveInDownloads(files, writeAsDownload)
    })
  }
}
