import { useStyles } from '../../styles'
import { Stack, Text } from '../../ui'

/** What stands above a list of records: the parent's details, its notes and the list's heading. */
export function ListIntro ({ heading, notes, children }) {
  const styles = useStyles(buildStyles)
  return (
    <Stack gap={2} style={styles.intro}>
      {children}
      {Boolean(notes) && <Text variant="bodyMedium" tone="muted">{notes}</Text>}
      {heading && <Text variant="titleSmall" tone="info" role="heading" aria-level={2}>{heading}</Text>}
    </Stack>
  )
}

const buildStyles = ({ colors, space }) => ({
  intro: { padding: space * 2, paddingBottom: space * 1.25, borderBottomWidth: 1, borderColor: colors.outlineVariant }
})
