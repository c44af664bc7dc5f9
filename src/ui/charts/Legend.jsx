import { StyleSheet } from 'react-native'
import Svg, { Line } from 'react-native-svg'

import { Row } from '../Layout'
import { Text } from '../Text'

export function Legend ({ series }) {
  return (
    <Row wrap gap={2} rowGap={0.25}>
      {series.map(({ label, color, dash }, index) => (
        <Row key={index} gap={0.75} style={styles.shrinking}>
          <Svg width={26} height={8}>
            <Line x1={0} x2={26} y1={4} y2={4} stroke={color} strokeWidth={3} strokeDasharray={dash} />
          </Svg>
          <Text variant="bodySmall" style={styles.shrinking}>{label}</Text>
        </Row>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 }
})
