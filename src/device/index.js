import { createAsyncStorage } from '@react-native-async-storage/async-storage'

import { createPhoneLink } from './bluetooth'
import { createCues } from './cues'
import { createFilePicker } from './filePicker'
import { createFiles } from './files'
import { createKeepAwake } from './keepAwake'
import { createMail } from './mail'
import { createSystemSettings } from './systemSettings'

/** @returns {import('../store').Services} */
export function createPhoneServices () {
  return {
    links: { bluetooth: createPhoneLink() },
    // A named instance is one SQLite database. The default export's setMany is not atomic on iOS.
    storage: createAsyncStorage('keyway'),
    files: createFiles(),
    mail: createMail(),
    filePicker: createFilePicker(),
    cues: createCues(),
    keepAwake: createKeepAwake(),
    systemSettings: createSystemSettings()
  }
}
