import { openingFailed, openingStarted, openingSucceeded } from '../../app'

export const openRecords = () => async (dispatch, _getState, { recordKeeper }) => {
  dispatch(openingStarted())
  try {
    await recordKeeper.open()
    dispatch(openingSucceeded())
  } catch (error) {
    dispatch(openingFailed(error))
  }
}

export const holdRecords = needs => (_dispatch, _getState, { recordKeeper }) => recordKeeper.hold(needs)
