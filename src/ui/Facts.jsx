import { View } from 'react-native'

import { useStyles } from '../styles'
import { Row } from './Layout'
import { Text } from './Text'

/** Labelled values, three across where they fit. `facts` are `[label, value]`; an empty value shows as a dash. */
export function Facts ({ facts }) {
  const styles = useStyles(buildStyles)
  return (
    <Row wrap gap={0} rowGap={1.25} style={styles.grid}>
      {facts.filter(Boolean).map(([label, value]) => (
        <View key={label} style={styles.fact}>
          <Text variant="bodySmall" tone="muted">{label}</Text>
          <Text variant="labelLarge">{value || '—'}</Text>
        </View>
      ))}
    </Row>
  )
}

const buildStyles = ({ space }) => ({
  grid: { alignItems: 'flex-start' },
  fact: { minWidth: '33%', maxWidth: '100%', paddingRight: space * 1.25 }
})
