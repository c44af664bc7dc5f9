import { writeSurveyFile } from '../../../formats'
import { timestampNow } from '../../../tools/dates'
import { selectBorehole } from '../../boreholes'
import { selectSite } from '../../sites'
import { amendSurvey } from './editSurveys'

/**
 * Writes the files and hands them over. Resolves with the service's result, or rejects with why it failed.
 * @param {{ formats: ('csv'|'gkn')[], destination: 'email'|'other-app'|'folder', subject: string, message: string }} choice
 */
export const exportSurvey = (record, { formats, destination, subject, message }) => async (dispatch, getState, services) => {
  const borehole = selectBorehole(getState(), record.survey.boreholeId)
  const site = selectSite(getState(), borehole.siteId)
  const files = formats.map(format => writeSurveyFile(format, { site, borehole, ...record }))

  const handOver = {
    email: () => services.mail.compose({ files, subject, message }),
    'other-app': () => services.mail.shareWithOtherApp({ files, subject, message }),
    folder: () => services.files.save(files)
  }
  const result = await handOver[destination]()
  if (result.outcome === 'handed-off') await dispatch(markExported(record.survey))
  return result
}

export const markExported = survey => amendSurvey(survey, { exportedAt: timestampNow(), changedSinceExport: false })
