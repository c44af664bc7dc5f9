import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { formatSigned } from '../../tools/numbers'
import { Icon, Row, Stack, Text } from '../../ui'
import { useLive } from '../hooks/useLive'
import { Tilts } from './Tilts'

const WARM_UP_ICONS = { warming: 'thermometer-chevron-up', cooling: 'thermometer-chevron-down', settled: 'thermometer-check' }

export const LiveTilt = memo(function LiveTilt ({ variant }) {
  return <Tilts variant={variant} of={useLive('recentSamples', samples => samples.at(-1))} />
})

/** Advice only: a probe whose temperature is still changing drifts a little. */
export function WarmUp () {
  const { t } = useTranslation()
  const warmUp = useLive('warmUp')
  const state = warmUp?.state ?? 'waiting'
  const tone = { settled: 'good', warming: 'fair', cooling: 'fair' }[state]
  const figures = { temperature: warmUp?.tempC.toFixed(1), rate: formatSigned(warmUp?.cPerMinute ?? 0, 2) }

  return (
    <Row gap={1.5}>
      <Icon name={WARM_UP_ICONS[state] ?? 'thermometer'} tone={tone} />
      <Stack fill gap={0}>
        <Text variant="titleMedium" tone={tone}>{t(`warmUp.${state}.title`, figures)}</Text>
        <Text variant="bodyMedium" tone="muted">{t(`warmUp.${state}.text`, figures)}</Text>
      </Stack>
    </Row>
  )
}
