import { Platform } from 'react-native'

import { DIRS, disk } from './fakeFileSystem'

/** The other apps on the phone. `shown` lists each composer, share sheet and folder picker that opened. */
export const apps = {
  reset () {
    Object.assign(apps, { shown: [], hasComposer: true, reportsCancel: false })
  }
}
apps.reset()

function show (kind, { urls, subject, message }, toName = decodeURIComponent) {
  const attachments = urls
    .map(url => ({ name: toName(url.split('/').pop()), path: decodeURIComponent(url.match(/^file:\/\/(.*)/)[1]) }))
    .filter(({ path }) => Platform.OS === 'ios' || path.startsWith(DIRS.CacheDir))
    .map(({ name, path }) => ({ name, read: () => disk.textOf(path) }))
  apps.shown.push({ kind, subject, message, attachments })
}

/** Stands in for react-native-share, with the habits of its native halves. */
export const share = {
  Social: { EMAIL: 'email' },
  async isPackageInstalled (name) {
    if (Platform.OS === 'ios') throw new Error('Not implemented')
    return { isInstalled: name === 'com.google.android.gm' && apps.hasComposer }
  },
  async shareSingle (options) {
    const isIos = Platform.OS === 'ios'
    if (options.social !== 'email' || (isIos && options.message == null)) return new Promise(() => {})
    if (isIos && !apps.hasComposer) throw new Error('Mail services are not available.')
    if (apps.hasComposer) show('composer', options, isIos ? String : decodeURIComponent)
    return { success: !isIos }
  },
  async open ({ saveToFiles, failOnCancel = true, ...options }) {
    show(saveToFiles ? 'folder picker' : 'share sheet', options)
    if (!apps.reportsCancel) return { success: true }
    if (saveToFiles) throw Object.assign(new Error('CANCELLED'), { code: 'CANCELLED' })
    if (failOnCancel) throw new Error('User did not share')
    return { success: false, dismissedAction: true }
  }
}
