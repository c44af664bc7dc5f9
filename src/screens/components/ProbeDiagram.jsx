import { View } from 'react-native'
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg'

import { FACES, useTheme } from '../../styles'

/** The casing from above, with the probe's upper wheel in the A0 groove or opposite it. */
export function ProbeDiagram ({ pass }) {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Svg width={64} height={78} viewBox="-32 -46 64 78">
        <Text y={-35} textAnchor="middle" fontSize={12} fontFamily={FACES.bold.fontFamily} fill={colors.onSurfaceVariant}>A0</Text>
        <Circle r={26} fill="none" stroke={colors.outline} strokeWidth={10} />
        <Rect x={-4} y={-27} width={8} height={54} fill={colors.surface} />
        <Rect x={-27} y={-4} width={54} height={8} fill={colors.surface} />
        <G transform={`rotate(${pass})`} fill={colors.primary}>
          <Rect x={-2.5} y={-26} width={5} height={16} rx={2} />
          <Circle r={13} />
          <Path d="M0 -9 L7 0 H2.5 V8 H-2.5 V0 H-7 Z" fill={colors.onPrimary} />
        </G>
      </Svg>
    </View>
  )
}
