import { useSelector } from 'react-redux'

import { selectLatestCompleteSurvey, selectSurvey, selectSurveyRecord } from '../../store/surveys'
import { useHeldRecords } from './useHeldRecords'

/**
 * A survey with its readings. An unfinished one comes with the rows of the previous survey, which its checks go by.
 * `record` is undefined until both are in memory, and permanently when the survey is damaged: show `<Unavailable held>` then.
 */
export function useSurveyRecord (boreholeId, surveyId) {
  const previousId = useSelector(state =>
    selectSurvey(state, boreholeId, surveyId)?.status === 'complete' ? null : selectLatestCompleteSurvey(state, boreholeId)?.id
  )
  const held = useHeldRecords({ boreholeId, surveyIds: [surveyId] })
  const previousHeld = useHeldRecords({ boreholeId, surveyIds: [previousId] })
  const record = useSelector(state => selectSurveyRecord(state, boreholeId, surveyId))
  const previous = useSelector(state => selectSurveyRecord(state, boreholeId, previousId))

  // A previous survey that can't be read must not keep this one from opening.
  const isPreviousSettled = !previousId || previous || previousHeld.isReady || previousHeld.error
  return { held, record: isPreviousSettled ? record : undefined, previousRows: previous?.rows }
}
