import { G, Line, Rect, Text } from 'react-native-svg'

import { FACES, useTheme } from '../../styles'

const TICK_SPACING = { x: 56, y: 40 }

export function Axes ({ x, y, scaleX, scaleY, frame: { left, right, top, bottom } }) {
  const { colors } = useTheme()
  const lettering = { fill: colors.onSurfaceVariant, fontFamily: FACES.regular.fontFamily, fontSize: 12 }
  const strokeAt = (axis, value) => axis.zeroLine && value === 0 ? colors.outline : colors.surfaceVariant
  const middleY = (top + bottom) / 2

  return (
    <G>
      {ticksOf(x, scaleX, (right - left) / TICK_SPACING.x).map(({ value, at, text }) => (
        <G key={value}>
          <Line x1={at} x2={at} y1={top} y2={bottom} stroke={strokeAt(x, value)} />
          <Text {...lettering} x={at} y={bottom + 16} textAnchor="middle">{text}</Text>
        </G>
      ))}
      {ticksOf(y, scaleY, (bottom - top) / TICK_SPACING.y).map(({ value, at, text }) => (
        <G key={value}>
          <Line x1={left} x2={right} y1={at} y2={at} stroke={strokeAt(y, value)} />
          <Text {...lettering} x={left - 6} y={at + 4} textAnchor="end">{text}</Text>
        </G>
      ))}
      <Rect x={left} y={top} width={right - left} height={bottom - top} fill="none" stroke={colors.outlineVariant} />
      <Text {...lettering} x={(left + right) / 2} y={bottom + 36} textAnchor="middle">{x.label}</Text>
      <Text {...lettering} x={11} y={middleY} textAnchor="middle" transform={`rotate(-90 11 ${middleY})`}>{y.label}</Text>
    </G>
  )
}

function ticksOf (axis, scale, count) {
  const format = axis.format ?? scale.tickFormat(count, 'f')
  return (axis.ticks ?? scale.ticks(count)).map(value => ({ value, at: scale(value), text: format(value) }))
}
