import { combineSlices, configureStore } from '@reduxjs/toolkit'

import { appSlice } from './app'
import { createLiveFeed, followLinks, linkSlice } from './link'
import { createEngine, createRecordKeeper, createRowStore, withStaging } from './persistence'
import { recordsReducer } from './recordsReducer'
import { createRunDriver, runSlice } from './run'

/**
 * @typedef {object} Services What an entry point hands in. Each contract is written beside its phone version in device/.
 * @property {Object<string, import('../instrument/probeLink').ProbeLink>} links By name; the first is the default.
 * @property {object} storage An AsyncStorage instance whose `setMany` is one transaction.
 * @property {object} files
 * @property {object} mail
 * @property {object} filePicker
 * @property {object} cues
 * @property {object} keepAwake
 * @property {object} systemSettings
 */

/**
 * @param {Services} services
 * @returns The Redux store, with the values that change too often for it under `live`.
 */
export function createAppStore (services) {
  const rowStore = createRowStore(services.storage)
  const engine = createEngine(rowStore)
  const feed = createLiveFeed(services.links)
  const extraArgument = { ...services, feed }

  const store = configureStore({
    reducer: combineSlices(appSlice, linkSlice, runSlice, { records: withStaging(recordsReducer, engine) }),
    // Both checks would walk every loaded reading on every action.
    middleware: defaults => defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false })
  })

  extraArgument.recordKeeper = createRecordKeeper({ store, engine, rowStore })
  extraArgument.runDriver = createRunDriver({ store, feed, cues: services.cues })
  store.dispatch(followLinks())

  return { ...store, live: { ...feed.values, gauges: extraArgument.runDriver.gauges } }
}
