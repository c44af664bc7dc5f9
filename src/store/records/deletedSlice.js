import { createSlice } from '@reduxjs/toolkit'

import { recordsDeleted, surveyAdded } from './changes'

/** The ids of deleted records whose rows may still be on disk. They are saved in the same write as the delete. */
export const deletedSlice = createSlice({
  name: 'deleted',
  initialState: {},
  reducers: {
    deletionsSwept (deleted, { payload: ids }) {
      ids.forEach(id => delete deleted[id])
    }
  },
  extraReducers: builder => builder
    .addCase(recordsDeleted, (deleted, { payload }) => {
      for (const id of [...payload.boreholeIds, ...payload.surveyIds]) deleted[id] = true
    })
    .addCase(surveyAdded, (deleted, { payload: { replacesId } }) => {
      if (replacesId) deleted[replacesId] = true
    })
})

export const { deletionsSwept } = deletedSlice.actions
