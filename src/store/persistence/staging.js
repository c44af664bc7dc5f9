import { createAction, freeze } from '@reduxjs/toolkit'
import { persistReducer } from 'redux-persist'

import { FORMAT } from './layout'

export const changeStaged = createAction('records/changeStaged')
export const changeConfirmed = createAction('records/changeConfirmed')
export const changeDiscarded = createAction('records/changeDiscarded')
export const rowsLoaded = createAction('records/rowsLoaded')
export const rowsEvicted = createAction('records/rowsEvicted')

/**
 * Holds the records twice, sharing structure: `staged` is what redux-persist writes, and `saved`, which screens read,
 * follows it only once the write has landed. The slices' own actions reach them only inside `changeStaged`.
 */
export function withStaging (recordsReducer, engine) {
  // With its usual timeout, redux-persist would write the empty state over a store that is slow to read.
  const config = { key: 'records', version: FORMAT.version, storage: engine, serialize: false, deserialize: false, timeout: 0 }

  const stagedReducer = persistReducer(config, (records, { type, payload }) => {
    switch (type) {
      case changeStaged.type:
        return recordsReducer(records, payload)
      case changeDiscarded.type:
        return payload
      case rowsLoaded.type:
        return { ...records, [payload.branch]: { ...records[payload.branch], [payload.id]: freeze(payload.value, true) } }
      case rowsEvicted.type: {
        const { [payload.id]: evicted, ...kept } = records[payload.branch]
        return { ...records, [payload.branch]: kept }
      }
      default:
        return records
    }
  })

  const empty = recordsReducer(undefined, { type: 'records/created' })
  return (state = { staged: empty, saved: empty }, action) => {
    if (changeConfirmed.match(action)) return { ...state, saved: state.staged }
    const staged = stagedReducer(state.staged, changeDiscarded.match(action) ? changeDiscarded(state.saved) : action)
    if (rowsLoaded.match(action) || rowsEvicted.match(action)) return { staged, saved: staged }
    return staged === state.staged ? state : { ...state, staged }
  }
}
