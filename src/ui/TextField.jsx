import { TextInput } from 'react-native-paper'

import { useStyles } from '../styles'
import { Stack } from './Layout'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

export function TextField ({ label, hint, error, style, ...input }) {
  const styles = useStyles(buildStyles)
  useAnnouncement(error && `${label}: ${error}`)
  return (
    <Stack gap={0.5} style={style}>
      <Text variant="labelLarge" aria-hidden>{label}</Text>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={Boolean(error)}
        autoComplete="off"
        style={input.multiline ? styles.multiline : styles.input}
        contentStyle={input.multiline && styles.multilineContent}
        outlineStyle={styles.outline}
        {...input}
      />
      {error
        ? <Text variant="bodyMedium" tone="poor" role="alert">{error}</Text>
        : hint && <Text variant="bodyMedium" tone="muted">{hint}</Text>}
    </Stack>
  )
}

const buildStyles = ({ colors, radius, space, touchSize }) => ({
  input: { backgroundColor: colors.surface, height: touchSize + space / 2 },
  multiline: { backgroundColor: colors.surface },
  multilineContent: { minHeight: touchSize * 2, maxHeight: touchSize * 3.5, paddingTop: space * 1.5, paddingBottom: space * 1.5 },
  outline: { borderRadius: radius }
})
