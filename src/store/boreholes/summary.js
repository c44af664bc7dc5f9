import { isFullyExported } from '../../survey'
import { newestFirst } from '../../tools/dates'

/** What lists show of a borehole's surveys. It is stored with the borehole, so that start-up reads no survey. */
export function summariseSurveys (surveys) {
  const byAge = [...surveys].sort((a, b) => newestFirst(a.startedAt, b.startedAt))
  const latest = byAge.find(survey => survey.status !== 'draft')
  return {
    surveyCount: surveys.length,
    unexportedCount: surveys.filter(survey => !isFullyExported(survey)).length,
    unfinishedCount: surveys.filter(survey => survey.status !== 'complete').length,
    lastSurveyAt: latest?.startedAt ?? null,
    latestQuality: latest?.quality ?? null
  }
}
