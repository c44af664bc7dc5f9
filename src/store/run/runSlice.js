import { createSlice } from '@reduxjs/toolkit'

/** The open run's summary with its `boreholeId` and `surveyId`, or null. */
export const runSlice = createSlice({
  name: 'run',
  initialState: null,
  reducers: {
    runAdvanced: (_run, { payload }) => payload,
    runClosed: () => null
  }
})

export const { runAdvanced, runClosed } = runSlice.actions

export const selectRun = state => state.run
