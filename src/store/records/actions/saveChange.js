import { saveFailed } from '../../app'

/** Resolves true once the change is on disk. Otherwise it shows why, keeps the previous state and resolves false. */
export const saveChange = (action, needs) => async (dispatch, _getState, { recordKeeper }) => {
  try {
    await recordKeeper.commit(action, needs)
    return true
  } catch (error) {
    dispatch(saveFailed(error))
    return false
  }
}
