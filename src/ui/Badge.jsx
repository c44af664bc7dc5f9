import { useStyles, useTheme } from '../styles'
import { Icon } from './Icon'
import { Row } from './Layout'
import { Text } from './Text'

export function Badge ({ label, tone = 'plain', icon }) {
  const { tones } = useTheme()
  const styles = useStyles(buildStyles)
  return (
    <Row gap={0.5} style={[styles.badge, { backgroundColor: tones[tone].ground }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="labelMedium" tone={tone} style={styles.label}>{label}</Text>
    </Row>
  )
}

const buildStyles = ({ space }) => ({
  badge: { borderRadius: 6, paddingHorizontal: space * 0.75, paddingVertical: 2, maxWidth: '100%' },
  label: { flexShrink: 1 }
})
