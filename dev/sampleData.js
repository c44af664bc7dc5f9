import moment from 'moment'

import { chooseBaseline, saveBorehole } from '../src/store/boreholes'
import { openRecords } from '../src/store/records'
import { saveSite } from '../src/store/sites'
import { addSurvey } from '../src/store/surveys'
import { SAMPLE_BOREHOLES } from './sampleBoreholes'
import { simulatedSurvey } from './simulatedSurvey'

const DAYS_AGO = [360, 302, 241, 183, 124, 66, 14]

/** One site with a year of surveys, added through the app's own actions. */
export async function addSampleData ({ dispatch }) {
  await dispatch(openRecords())
  const siteId = await dispatch(saveSite({ name: 'Quarry Road Slope', notes: 'Sample data, made by the simulator.' }))

  for (const [order, { shear, ...fields }] of SAMPLE_BOREHOLES.entries()) {
    const borehole = { siteId, topDepthM: 0.5, intervalM: 0.5, wheelbaseM: 0.5, ...fields }
    const boreholeId = await dispatch(saveBorehole(borehole))

    for (const daysAgo of DAYS_AGO) {
      const startedAt = moment().subtract(daysAgo, 'days').startOf('day').add(9 + order, 'hours').add(daysAgo % 50, 'minutes')
      const growth = (1 - daysAgo / DAYS_AGO[0]) ** 1.4
      const id = await dispatch(addSurvey(simulatedSurvey({ ...borehole, id: boreholeId }, startedAt, growth)))
      if (daysAgo === DAYS_AGO[0]) await dispatch(chooseBaseline({ id, boreholeId }))
    }
  }
}
