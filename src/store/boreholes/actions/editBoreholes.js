import uuid from 'react-native-uuid'

import { recordsDeleted, saveChange } from '../../records'
import { baselineChosen, boreholeSaved } from '../boreholesSlice'

/** Resolves with the borehole's id, or null when it could not be saved. */
export const saveBorehole = ({ id = uuid.v4(), ...fields }) => async dispatch =>
  await dispatch(saveChange(boreholeSaved({ id, ...fields }))) ? id : null

export const deleteBorehole = boreholeId => saveChange(recordsDeleted({ boreholeIds: [boreholeId] }))

export const chooseBaseline = ({ id, boreholeId }) => saveChange(baselineChosen({ boreholeId, surveyId: id }), { boreholeId })
