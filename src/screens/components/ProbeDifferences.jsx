import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectBorehole } from '../../store/boreholes'
import { selectReadyProbe } from '../../store/link'
import { selectSurvey } from '../../store/surveys'
import { formatDate } from '../../tools/dates'
import { wholeMillimetres } from '../../tools/units'
import { Notice } from '../../ui'
import { useToday } from '../hooks/useToday'
import { useUnits } from '../hooks/useUnits'

/** Says, before a survey, where the connected probe differs from the borehole's wheelbase or from the baseline's probe. */
export function ProbeDifferences ({ boreholeId, setup, onChange }) {
  const { t } = useTranslation()
  const units = useUnits()
  const today = useToday()
  const probe = useSelector(state => selectReadyProbe(state, today))
  const baseline = useSelector(state => selectSurvey(state, boreholeId, selectBorehole(state, boreholeId).baselineSurveyId))
  if (!probe) return null

  const hasOtherWheelbase = probe.wheelbaseM !== null && wholeMillimetres(probe.wheelbaseM) !== wholeMillimetres(setup.wheelbaseM)
  const isOtherProbe = Boolean(baseline?.probeSerial) && baseline.probeSerial !== probe.serial
  const isRecalibrated = !isOtherProbe && Boolean(baseline?.calibrationDate) && baseline.calibrationDate !== probe.calibrationDate

  return (
    <>
      {hasOtherWheelbase && (
        <Notice
          tone="fair"
          title={t('setup.wheelbase.title')}
          text={t('setup.wheelbase.text', { probe: units.length(probe.wheelbaseM), borehole: units.length(setup.wheelbaseM) })}
          actions={[{ label: t('setup.wheelbase.use'), onPress: () => onChange({ wheelbaseM: probe.wheelbaseM }) }]}
        />
      )}
      {isOtherProbe && (
        <Notice tone="fair" title={t('setup.otherProbe.title')} text={t('setup.otherProbe.text', { serial: baseline.probeSerial })} />
      )}
      {isRecalibrated && (
        <Notice
          tone="fair"
          title={t('setup.recalibrated.title')}
          text={t('setup.recalibrated.text', { date: formatDate(baseline.calibrationDate) })}
        />
      )}
    </>
  )
}
