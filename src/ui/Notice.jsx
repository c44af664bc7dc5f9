import { useStyles, useTheme } from '../styles'
import { Button } from './Button'
import { Icon } from './Icon'
import { Row, Stack } from './Layout'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

const ICONS = { good: 'check-circle', fair: 'alert', poor: 'alert-octagon', info: 'information', plain: 'information-outline' }

/** Says what happened and what to do. `actions` are `{ label, onPress }`; the first is the remedy. */
export function Notice ({ tone = 'info', icon = ICONS[tone], title, text, actions = [], isUrgent, children }) {
  const { tones } = useTheme()
  const styles = useStyles(buildStyles)
  const offered = actions.filter(Boolean)
  useAnnouncement(isUrgent && [title, text].filter(Boolean).join(' '))

  return (
    <Stack role={isUrgent ? 'alert' : undefined} style={[styles.notice, { backgroundColor: tones[tone].ground }]}>
      <Row style={styles.message}>
        <Icon name={icon} size={20} tone={tone} />
        <Stack fill gap={0.25}>
          {title && <Text variant="titleSmall" tone={tone}>{title}</Text>}
          {text && <Text variant="bodyMedium">{text}</Text>}
        </Stack>
      </Row>
      {children}
      {offered.length > 0 && (
        <Row wrap>
          {offered.map((action, index) => <Button key={action.label} grow kind={index === 0 ? 'primary' : 'outlined'} {...action} />)}
        </Row>
      )}
    </Stack>
  )
}

const buildStyles = ({ radius, space }) => ({
  notice: { borderRadius: radius, padding: space * 1.25 },
  message: { alignItems: 'flex-start' }
})
