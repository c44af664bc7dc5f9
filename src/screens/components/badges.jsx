import { useTranslation } from 'react-i18next'

import { QUALITY_LEVELS } from '../../survey'
import { Badge } from '../../ui'

export const CALIBRATION_TONES = { ok: 'good', due: 'fair', expired: 'poor', unknown: 'poor' }

export function QualityBadge ({ quality }) {
  const { t } = useTranslation()
  if (!quality) return <Badge label={t('quality.none')} />
  return <Badge tone={quality} icon="circle" label={`${QUALITY_LEVELS[quality]}/3 ${t(`quality.${quality}`)}`} />
}

export function CalibrationBadge ({ flag }) {
  const { t } = useTranslation()
  return <Badge tone={CALIBRATION_TONES[flag]} icon="alert" label={t(`calibration.flag.${flag}`)} />
}

/** A survey's status and quality, and its calibration flag unless that is in order. */
export function SurveyBadges ({ survey, isBaseline }) {
  const { t } = useTranslation()
  const { status, quality, calibrationFlag } = survey
  return (
    <>
      <Badge tone={status === 'complete' ? 'plain' : 'info'} label={t(`surveyStatus.${status}`)} />
      {status !== 'draft' && <QualityBadge quality={quality} />}
      {isBaseline && <Badge tone="info" icon="flag" label={t('common.baseline')} />}
      {calibrationFlag !== 'ok' && <CalibrationBadge flag={calibrationFlag} />}
    </>
  )
}

export function UnfinishedBadge ({ count }) {
  const { t } = useTranslation()
  return count > 0 && <Badge tone="info" icon="progress-clock" label={t('counts.unfinished', { count })} />
}
