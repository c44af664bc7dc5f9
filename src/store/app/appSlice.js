import { createSlice } from '@reduxjs/toolkit'

const describeError = ({ code = 'unexpected', message }) => ({ payload: { code, detail: message === code ? '' : message } })

export const appSlice = createSlice({
  name: 'app',
  initialState: { isOpen: false, openError: null, saveError: null, isForeground: true },
  reducers: create => ({
    openingStarted: create.reducer(app => {
      app.openError = null
    }),
    openingSucceeded: create.reducer(app => {
      app.isOpen = true
    }),
    openingFailed: create.preparedReducer(describeError, (app, { payload }) => {
      app.openError = payload
    }),
    saveFailed: create.preparedReducer(describeError, (app, { payload }) => {
      app.saveError = payload
    }),
    saveErrorSeen: create.reducer(app => {
      app.saveError = null
    }),
    foregroundChanged: create.reducer((app, { payload }) => {
      app.isForeground = payload
    })
  })
})

export const { openingStarted, openingSucceeded, openingFailed, saveFailed, saveErrorSeen, foregroundChanged } = appSlice.actions

export const selectApp = state => state.app
