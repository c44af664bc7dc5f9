import { useMemo } from 'react'
import { shallowEqual, useSelector } from 'react-redux'

import { selectBorehole } from '../../store/boreholes'
import { selectSurveyRecord } from '../../store/surveys'
import { changeFromBaseline, displacementProfile, overlaidOnBaseline } from '../../survey'
import { useHeldRecords } from '../hooks/useHeldRecords'

/**
 * The survey, the baseline and the others, each as `{ survey, slot, shape, change }`. `slot` fixes its colour: 0 is the
 * survey and 1 the baseline. `change` is null without a baseline. Damaged surveys are left out, and named in `held`.
 */
export function useComparison ({ id, boreholeId }, otherIds) {
  const baselineId = useSelector(state => selectBorehole(state, boreholeId).baselineSurveyId)
  const surveyIds = [id, baselineId, ...otherIds].map((each, slot, all) => all.indexOf(each) === slot ? each : null)
  const held = useHeldRecords({ boreholeId, surveyIds })
  const records = useSelector(state => surveyIds.map(each => selectSurveyRecord(state, boreholeId, each)), shallowEqual)

  const compared = useMemo(() => {
    const baseline = records.find(record => record?.survey.id === baselineId)
    const baselineShape = baseline && displacementProfile(baseline)

    return records.flatMap((record, slot) => {
      if (!record) return []
      const change = baseline ? changeFromBaseline(record, baseline) : null
      const shape = change?.points.length ? overlaidOnBaseline(change.points, baselineShape) : displacementProfile(record)
      return [{ survey: record.survey, slot, shape, change }]
    })
  }, [records, baselineId])

  return { held, baselineId, compared }
}
