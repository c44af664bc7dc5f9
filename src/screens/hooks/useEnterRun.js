import { useNavigation } from '@react-navigation/native'
import { useDispatch } from 'react-redux'

import { admitToRun } from '../../store/run'

/**
 * Goes to the run when the gate lets the probe through, and otherwise to Connect, which says why not.
 * `firstEvent` is sent to the run as it opens. `move` is the navigation method: 'navigate' or 'replace'.
 */
export function useEnterRun (move) {
  const dispatch = useDispatch()
  const navigation = useNavigation()

  return async ({ firstEvent, ...request }) => {
    const { boreholeId } = request
    const { surveyId, obstacle } = await dispatch(admitToRun(request))
    if (obstacle) navigation[move]('Connect', { boreholeId, surveyId: request.surveyId, firstEvent })
    else if (surveyId) navigation[move]('SurveyRun', { boreholeId, surveyId, firstEvent })
  }
}
