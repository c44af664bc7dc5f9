import { useTranslation } from 'react-i18next'

import { QUALITY_LEVELS } from '../../survey'
import { Badge } from '../../ui'

export const CALIBRATION_TONES = { ok: 'good', due: 'fair', expired: 'poor', unknown: 'poor' }
export const ZERO_CHECK_TONES = { pass: 'good', watch: 'fair', fail: 'poor' }

export function QualityBadge ({ quality }) {
  const { t } = useTranslation()
  if (!quality) return <Badge label={t('quality.none')} />
  return <Badge tone={quality} icon="circle" label={`${QUALITY_LEVELS[quality]}/3 ${t(`quality.${quality}`)}`} />
}

export function CalibrationBadge ({ flag }) {
  const { t } = useTranslation()
  return <Badge tone={CALIBRATION_TONES[flag]} icon="alert" label={t(`calibration.flag.${flag}`)} />
}

/** A survey's status and quality, its calibration flag unless that is 'ok', and its unresolved warnings. */
export function SurveyBadges ({ survey, isBaseline }) {
  const { t } = useTranslation()
  const { status, quality, calibrationFlag, warningKinds } = survey
  return (
    <>
      <Badge tone={status === 'complete' ? 'plain' : 'info'} label={t(`surveyStatus.${status}`)} />
      {status !== 'draft' && <QualityBadge quality={quality} />}
      {isBaseline && <Badge tone="info" icon="flag" label={t('common.baseline')} />}
      {calibrationFlag !== 'ok' && <CalibrationBadge flag={calibrationFlag} />}
      {warningKinds.map(kind => <Badge key={kind} tone="fair" icon="alert" label={t(`warning.${kind}.title`)} />)}
    </>
  )
}

export function UnfinishedBadge ({ count }) {
  const { t } = useTranslation()
  return count > 0 && <Badge tone="info" icon="progress-clock" label={t('counts.unfinished', { count })} />
}
