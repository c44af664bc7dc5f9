import { memo } from 'react'
import { View } from 'react-native'
import { useTranslation } from 'react-i18next'
import Svg, { Polyline } from 'react-native-svg'

import { useStyles, useTheme } from '../../../styles'
import { median } from '../../../survey'
import { clamp } from '../../../tools/numbers'
import { Meter, Row, Text } from '../../../ui'
import { useLive } from '../../hooks/useLive'

const TRACE_WIDTH = 320
const TRACE_MS = 4000

/** The last few seconds of both axes around their present values. */
export const TiltTrace = memo(function TiltTrace () {
  const { colors, isShort, isTablet, series } = useTheme()
  const samples = useLive('recentSamples')
  const height = isShort ? 28 : isTablet ? 96 : 48

  function pointsOf (field) {
    const resting = median(samples.slice(-9).map(sample => sample[field]))
    // Nearly logarithmic, to show half a degree of swing and a thousandth of creep in one strip.
    const swing = sample => clamp(Math.asinh((sample[field] - resting) / 0.003) / 6, -1, 1)
    const x = sample => TRACE_WIDTH * (1 - (samples.at(-1).t - sample.t) / TRACE_MS)
    return samples.map(sample => `${x(sample).toFixed(1)},${(height / 2 * (1 - 0.95 * swing(sample))).toFixed(1)}`).join(' ')
  }

  return (
    <View aria-hidden style={{ height }}>
      {samples.length > 1 && (
        <Svg width="100%" height={height} viewBox={`0 0 ${TRACE_WIDTH} ${height}`} preserveAspectRatio="none">
          <Polyline points={pointsOf('tiltBDeg')} fill="none" stroke={colors.outline} strokeWidth={1} />
          <Polyline points={pointsOf('tiltADeg')} fill="none" stroke={series[0]} strokeWidth={1.5} />
        </Svg>
      )}
    </View>
  )
})

export const StabilityBar = memo(function StabilityBar ({ obstacle }) {
  const { t } = useTranslation()
  const styles = useStyles(buildStyles)
  const stability = useLive('gauges', gauges => gauges.stability)

  const state = obstacle === 'off-target' ? 'moving' : obstacle ? 'paused' : stability === 1 ? 'steady' : 'settling'
  const tone = state === 'steady' ? 'good' : 'plain'
  return (
    <Row gap={1.5}>
      <Meter label={t('run.stability')} value={stability} tone={tone} style={styles.bar} />
      <Text variant="titleSmall" tone={tone} style={styles.word}>{t(`run.signal.${state}`)}</Text>
    </Row>
  )
})

const buildStyles = ({ space }) => ({
  bar: { flex: 1, height: space * 1.5 },
  word: { minWidth: space * 9, textAlign: 'right' }
})
