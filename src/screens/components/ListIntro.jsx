import { useStyles } from '../../styles'
import { Button, Row, Stack, Text } from '../../ui'
import { CollapsibleNotes } from './CollapsibleNotes'

/** What stands above a list of records: the parent's details and notes, and the list's heading with an optional button. */
export function ListIntro ({ heading, action, notes, children }) {
  const styles = useStyles(buildStyles)
  return (
    <>
      {Boolean(children || notes) && (
        <Stack gap={0.5} style={styles.details}>
          {children}
          {Boolean(notes) && <CollapsibleNotes notes={notes} />}
        </Stack>
      )}
      <Row spread style={styles.heading}>
        <Text variant="titleSmall" tone="info" role="heading" aria-level={2}>{heading}</Text>
        {action && <Button kind="quiet" {...action} />}
      </Row>
    </>
  )
}

const buildStyles = ({ colors, space, touchSize }) => ({
  details: { paddingTop: space * 2, paddingHorizontal: space * 2 },
  heading: { minHeight: touchSize, paddingLeft: space * 2, borderBottomWidth: 1, borderColor: colors.outlineVariant }
})
