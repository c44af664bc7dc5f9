import { createSlice } from '@reduxjs/toolkit'

import { DEFAULT_THRESHOLDS } from '../../survey'
import { metresFrom } from '../../tools/units'
import { selectRecords } from '../records'

const USUAL_LENGTH_M = 0.5

const MODE_SWITCHES = {
  tap: { autoRead: false, handsFree: false },
  'auto-read': { autoRead: true, handsFree: false },
  'hands-free': { autoRead: true, handsFree: true }
}

export const READING_MODES = Object.keys(MODE_SWITCHES)

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    units: 'm',
    ...MODE_SWITCHES.tap,
    sound: true,
    ...DEFAULT_THRESHOLDS,
    defaultIntervalM: USUAL_LENGTH_M,
    operator: '',
    link: null,
    compareShowsChange: false
  },
  reducers: {
    settingsChanged (settings, { payload }) {
      Object.assign(settings, payload)
    },
    readingModeChosen (settings, { payload: mode }) {
      Object.assign(settings, MODE_SWITCHES[mode])
    }
  }
})

export const { settingsChanged, readingModeChosen } = settingsSlice.actions

export const selectSettings = state => selectRecords(state).settings

export function selectReadingMode (state) {
  const { autoRead, handsFree } = selectSettings(state)
  return handsFree ? 'hands-free' : autoRead ? 'auto-read' : 'tap'
}

/** Imperial probes and cable marks are 2 ft apart where metric ones are 0.5 m. */
export const selectDefaultWheelbaseM = state => selectSettings(state).units === 'ft' ? metresFrom('ft', 2) : USUAL_LENGTH_M

export function selectDefaultIntervalM (state) {
  const { defaultIntervalM } = selectSettings(state)
  return defaultIntervalM === USUAL_LENGTH_M ? selectDefaultWheelbaseM(state) : defaultIntervalM
}
