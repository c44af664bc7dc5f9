import { createSlice } from '@reduxjs/toolkit'

import { mustExist, selectRecords } from '../records'

/** Each probe's zero checks, oldest first. */
export const zeroChecksSlice = createSlice({
  name: 'zeroChecks',
  initialState: {},
  reducers: {
    zeroCheckAdded (zeroChecks, { payload: { probeId, check } }) {
      mustExist(zeroChecks[probeId]).push(check)
    }
  }
})

export const { zeroCheckAdded } = zeroChecksSlice.actions

export const selectZeroChecks = (state, probeId) => selectRecords(state).zeroChecks[probeId]
