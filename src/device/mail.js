import { Platform } from 'react-native'
import Share from 'react-native-share'

import { copiesToShare, keepAndDeliver } from './exportFiles'

const GMAIL = 'com.google.android.gm'
const URL_SAFE_NAME = /^[\w.-]+$/

async function composerSuits (files) {
  // On iOS the library names an attachment after its percent-encoded URL. On Android its only composer is Gmail's.
  if (Platform.OS === 'ios') return files.every(file => URL_SAFE_NAME.test(file.name))
  return (await Share.isPackageInstalled(GMAIL)).isInstalled
}

async function openComposer (draft) {
  // It resolves as the composer opens, and on iOS always with `success: false`.
  await Share.shareSingle({ ...draft, social: Share.Social.EMAIL })
  return { outcome: 'handed-off' }
}

async function openShareSheet (draft) {
  const { success } = await Share.open({ ...draft, failOnCancel: false })
  if (success) return { outcome: 'handed-off' }
  // Many Android mail apps report a cancel after sending.
  return { outcome: Platform.OS === 'ios' ? 'cancelled' : 'unsure' }
}

// Without a message, iOS's composer neither opens nor settles.
function send ({ files, subject, message = '' }, open) {
  return keepAndDeliver(files, async () => open({ urls: await copiesToShare(files), subject, message }))
}

/**
 * Both calls take `{ files, subject, message }` and resolve `{ outcome: 'handed-off'|'cancelled'|'unsure' }`; after 'unsure',
 * only the user knows whether it went. `compose` opens the mail composer, or the share sheet on a phone that has none set up.
 */
export function createMail () {
  return {
    compose: mail => send(mail, async draft => {
      if (!await composerSuits(mail.files)) return openShareSheet(draft)
      return openComposer(draft).catch(() => openShareSheet(draft))
    }),
    shareWithOtherApp: mail => send(mail, openShareSheet)
  }
}
