import { ScrollView } from 'react-native'

import { useStyles } from '../styles'
import { Button } from './Button'
import { Icon } from './Icon'
import { Text } from './Text'

/** Fills a screen that has nothing else to show, and says what to do next. */
export function EmptyState ({ icon, title, text, detail, action }) {
  const styles = useStyles(buildStyles)
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Icon name={icon} size={56} tone="info" />
      <Text variant="headlineSmall" style={styles.words}>{title}</Text>
      <Text tone="muted" style={styles.words}>{text}</Text>
      {action && <Button {...action} style={styles.action} />}
      {Boolean(detail) && <Text variant="bodySmall" tone="muted" style={styles.words}>{detail}</Text>}
    </ScrollView>
  )
}

const buildStyles = ({ space }) => ({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space, padding: space * 4 },
  words: { textAlign: 'center', maxWidth: 420 },
  action: { marginVertical: space * 1.5 }
})
