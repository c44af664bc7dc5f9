import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectSettings } from '../../../store/settings'
import { AXES } from '../../../survey'
import { formatAngle } from '../../../tools/numbers'
import { Card, Facts, Notice } from '../../../ui'
import { ZERO_CHECK_TONES } from '../../components/badges'

export function CheckResult ({ check: { result, reason, checksum, noise } }) {
  const { t } = useTranslation()
  const { goodStdDeg } = useSelector(selectSettings)
  const isNoisy = AXES.some(axis => noise[axis] > goodStdDeg)
  const factsFor = axis => [
    [t('zeroCheck.bias', { axis: axis.toUpperCase() }), formatAngle(checksum[axis] / 2)],
    [t('zeroCheck.noise', { axis: axis.toUpperCase() }), `σ ${noise[axis].toFixed(4)}°`],
    [t('zeroCheck.checksum', { axis: axis.toUpperCase() }), formatAngle(checksum[axis])]
  ]

  return (
    <Card>
      <Notice
        isUrgent
        tone={ZERO_CHECK_TONES[result]}
        title={t(`zeroCheck.result.${result}`)}
        text={t(`zeroCheck.advice.${reason ?? result}`)}
      />
      {isNoisy && <Notice tone="fair" text={t('zeroCheck.noisy')} />}
      <Facts facts={AXES.flatMap(factsFor)} />
    </Card>
  )
}
