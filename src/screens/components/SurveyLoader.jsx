import { useSelector } from 'react-redux'

import { selectBorehole } from '../../store/boreholes'
import { selectSurvey } from '../../store/surveys'
import { formatDateTime } from '../../tools/dates'
import { useSurveyRecord } from '../hooks/useSurveyRecord'
import { Screen } from './Screen'
import { Unavailable } from './Unavailable'

/** Loads one survey, then renders `component` with its `record`, its `previousRows` and the Screen's `titles`. */
export function SurveyLoader ({ title, boreholeId, surveyId, component: Loaded }) {
  const code = useSelector(state => selectBorehole(state, boreholeId).code)
  const startedAt = useSelector(state => selectSurvey(state, boreholeId, surveyId)?.startedAt)
  const { held, record, previousRows } = useSurveyRecord(boreholeId, surveyId)
  const titles = { title, subtitle: startedAt ? `${code} · ${formatDateTime(startedAt)}` : code }

  if (!record) return <Screen {...titles}><Unavailable held={held} /></Screen>
  return <Loaded titles={titles} record={record} previousRows={previousRows} />
}
