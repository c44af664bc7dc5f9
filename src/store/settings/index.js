export * from './actions/saveSettings'
export {
  READING_MODES, selectDefaultIntervalM, selectDefaultWheelbaseM, selectReadingMode, selectSettings, settingsSlice
} from './settingsSlice'
