import { createSelector, createSlice } from '@reduxjs/toolkit'

import { KINDS } from '../../instrument'
import { newestFirst } from '../../tools/dates'
import { mustExist, selectRecords } from '../records'

/** An instrument is known by its serial: the phone's id for a device can change. */
export const instrumentId = ({ kind, serial }) => `${kind}:${serial}`

export const instrumentsSlice = createSlice({
  name: 'instruments',
  initialState: {},
  reducers: {
    instrumentSeen (instruments, { payload: seen }) {
      const id = instrumentId(seen)
      instruments[id] = { certificate: null, ...instruments[id], ...seen, id }
    },
    // Its certificate and zero checks stay, for the day it is paired again.
    instrumentForgotten (instruments, { payload: id }) {
      mustExist(instruments[id]).deviceId = null
    }
  }
})

export const { instrumentSeen, instrumentForgotten } = instrumentsSlice.actions

export const selectInstrument = (state, id) => selectRecords(state).instruments[id]

/** The probe and the reel that were used last, as far as they are remembered. */
export const selectLastPair = createSelector([state => selectRecords(state).instruments], instruments => {
  const remembered = Object.values(instruments).filter(each => each.deviceId).sort((a, b) => newestFirst(a.lastSeenAt, b.lastSeenAt))
  return Object.fromEntries(KINDS.map(kind => [kind, remembered.find(instrument => instrument.kind === kind) ?? null]))
})
