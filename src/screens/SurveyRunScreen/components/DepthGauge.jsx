import { memo } from 'react'
import { View } from 'react-native'
import { useTranslation } from 'react-i18next'

import { useStyles, useTheme } from '../../../styles'
import { isOnTarget, TARGET_TOLERANCE_M } from '../../../survey'
import { clamp } from '../../../tools/numbers'
import { Icon, Row, Stack, Text } from '../../../ui'
import { useLive } from '../../hooks/useLive'
import { useUnits } from '../../hooks/useUnits'

const HALF_SPAN_M = 0.25
const MARKER_SIZE = 16

export const DepthGauge = memo(function DepthGauge ({ targetM, survey: { depthSource, depthReference, bottomDepthM } }) {
  const { t } = useTranslation()
  const units = useUnits()
  const { isTablet } = useTheme()
  const styles = useStyles(buildStyles)
  const reelM = useLive('gauges', gauges => gauges.reelDepthM)

  // Sized once for the hole's longest number, so that the type doesn't change on the way up.
  const variant = isTablet ? 'displayMedium' : units.liveLength(bottomDepthM).length > 7 ? 'headlineMedium' : 'displaySmall'
  const figure = (label, text, tone) => (
    <Stack fill gap={0}>
      <Text variant="labelSmall" tone="muted" numberOfLines={1}>{label}</Text>
      <Text variant={variant} tone={tone} numberOfLines={1} maxFontSizeMultiplier={1} adjustsFontSizeToFit>{text}</Text>
    </Stack>
  )
  const target = figure(t('run.target'), units.length(targetM))

  if (depthSource === 'marks') {
    return <Row>{target}<Stack fill><Text variant="bodyMedium" tone="muted">{t('run.onMarks')}</Text></Stack></Row>
  }

  const reelLabel = depthReference ? t('run.reelWithReference', { offset: units.signedLength(depthReference.offsetM) }) : t('run.reel')
  const advice = reelM === null ? 'unknown' : isOnTarget(reelM, targetM) ? 'on' : reelM > targetM ? 'raise' : 'lower'
  const icon = { unknown: 'help', on: 'check-bold', raise: 'arrow-up-bold', lower: 'arrow-down-bold' }[advice]
  const tone = { unknown: 'plain', on: 'good' }[advice] ?? 'info'

  return (
    <Stack gap={0.25}>
      <Row>{target}{reelM === null ? figure(reelLabel, '—', 'muted') : figure(reelLabel, units.liveLength(reelM))}</Row>
      <Row>
        <View style={styles.gauge}>
          <View style={styles.track}>
            <View style={styles.tolerance} />
            {reelM !== null && <View style={[styles.marker, { left: `${50 + 50 * clamp((targetM - reelM) / HALF_SPAN_M, -1, 1)}%` }]} />}
          </View>
        </View>
        <Row fill gap={0.5}>
          <Icon name={icon} size={20} tone={tone} />
          <Text variant="titleMedium" tone={tone} numberOfLines={1}>
            {t(`run.advice.${advice}`, { distance: units.liveLength(Math.abs(reelM - targetM)) })}
          </Text>
        </Row>
      </Row>
    </Stack>
  )
})

const buildStyles = ({ colors, space }) => ({
  gauge: { flex: 1, height: space * 3, justifyContent: 'center' },
  track: { height: 2, marginLeft: MARKER_SIZE / 2, marginRight: MARKER_SIZE, justifyContent: 'center', backgroundColor: colors.outline },
  tolerance: {
    position: 'absolute',
    alignSelf: 'center',
    width: `${100 * TARGET_TOLERANCE_M / HALF_SPAN_M}%`,
    height: MARKER_SIZE + 6,
    borderRadius: 4,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    backgroundColor: colors.primary
  }
})
