import { useTranslation } from 'react-i18next'

import { AXES } from '../../../survey'
import { formatAngle } from '../../../tools/numbers'
import { Card, Facts, Notice } from '../../../ui'

export const RESULT_TONES = { pass: 'good', watch: 'fair', fail: 'poor' }

export function CheckResult ({ check: { result, reason, checksum, noise } }) {
  const { t } = useTranslation()
  const factsFor = axis => [
    [t('zeroCheck.bias', { axis: axis.toUpperCase() }), formatAngle(checksum[axis] / 2)],
    [t('zeroCheck.noise', { axis: axis.toUpperCase() }), `σ ${noise[axis].toFixed(4)}°`],
    [t('zeroCheck.checksum', { axis: axis.toUpperCase() }), formatAngle(checksum[axis])]
  ]

  return (
    <Card>
      <Notice
        isUrgent
        tone={RESULT_TONES[result]}
        title={t(`zeroCheck.result.${result}`)}
        text={t(`zeroCheck.advice.${reason ?? result}`)}
      />
      <Facts facts={AXES.flatMap(factsFor)} />
    </Card>
  )
}
