import { createSelector, createSlice } from '@reduxjs/toolkit'

import { calibrationDates, calibrationVerdict } from '../../survey'
import { instrumentId, selectInstrument } from '../instruments'

const UNCONNECTED = { status: 'disconnected', retrying: false, error: null, info: null }

/** The link's slow-moving state. Samples and depths never come here. */
export const linkSlice = createSlice({
  name: 'link',
  initialState: { probe: UNCONNECTED, reel: UNCONNECTED, problem: null },
  reducers: {
    statusHeard (link, { payload: { kind, status, retrying, error } }) {
      link[kind] = { status, retrying, error, info: status === 'connected' || status === 'lost' ? link[kind].info : null }
    },
    infoHeard (link, { payload: info }) {
      link[info.kind].info = info
    },
    radioHeard (link, { payload: { problem } }) {
      link.problem = problem
    }
  }
})

export const { statusHeard, infoHeard, radioHeard } = linkSlice.actions

export const selectLink = state => state.link

export const selectConnected = (state, kind) => state.link[kind].status === 'connected' ? state.link[kind].info : null

/** A probe's info with the calibration dates in force, and the verdict on them for `today`. */
export const selectCalibration = createSelector(
  [
    (_state, info) => info,
    (state, info) => info && selectInstrument(state, instrumentId(info))?.certificate,
    (_state, _info, today) => today
  ],
  (info, certificate, today) => {
    if (!info) return null
    const dates = calibrationDates(info, certificate)
    return { ...info, ...dates, ...calibrationVerdict(dates, today) }
  }
)

export const selectReadyProbe = (state, today) => selectCalibration(state, selectConnected(state, 'probe'), today)
