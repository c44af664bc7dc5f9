import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectReadyProbe } from '../../../store/link'
import { formatDate } from '../../../tools/dates'
import { Notice } from '../../../ui'
import { useToday } from '../../hooks/useToday'

/** Shown when the connected probe's calibration date differs from the one that `survey` was started with. */
export function RecalibrationNotice ({ survey: { calibrationDate } }) {
  const { t } = useTranslation()
  const today = useToday()
  const probe = useSelector(state => selectReadyProbe(state, today))
  if (!calibrationDate || !probe?.calibrationDate || probe.calibrationDate === calibrationDate) return null

  const text = t('passCard.recalibrated.text', { date: formatDate(calibrationDate) })
  return <Notice tone="fair" title={t('passCard.recalibrated.title')} text={text} />
}
