import uuid from 'react-native-uuid'

import { timestampNow } from '../../../tools/dates'
import { selectBoreholesAt } from '../../boreholes'
import { recordsDeleted, saveChange } from '../../records'
import { siteSaved } from '../sitesSlice'

/** Resolves with the site's id, or null when it could not be saved. */
export const saveSite = ({ id = uuid.v4(), name, notes }) => async dispatch =>
  await dispatch(saveChange(siteSaved({ id, name, notes, updatedAt: timestampNow() }))) ? id : null

export const deleteSite = siteId => (dispatch, getState) => {
  const boreholeIds = selectBoreholesAt(getState(), siteId).map(borehole => borehole.id)
  return dispatch(saveChange(recordsDeleted({ siteIds: [siteId], boreholeIds })))
}
