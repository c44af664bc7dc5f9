import { memo } from 'react'
import { FAB } from 'react-native-paper'
import { FlashList } from '@shopify/flash-list'

import { useStyles, useTheme } from '../../styles'
import { Stack } from '../../ui'

// Otherwise a row added at the top would be out of view.
export const FOLLOW_TOP = { disabled: true }

/** A list of sites, boreholes or surveys. `add` is the floating button's `{ label, onPress }`. */
export function RecordList ({ records, renderRecord, header, add }) {
  const styles = useStyles(buildStyles)
  return (
    <Stack fill>
      <FlashList
        data={records}
        keyExtractor={record => record.id}
        renderItem={({ item }) => renderRecord(item)}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={FOLLOW_TOP}
        contentContainerStyle={add && styles.clearOfButton}
      />
      {add && <AddButton {...add} />}
    </Stack>
  )
}

const AddButton = memo(function AddButton ({ label, onPress }) {
  const { colors } = useTheme()
  const styles = useStyles(buildStyles)
  return <FAB icon="plus" label={label} onPress={onPress} color={colors.onPrimary} style={styles.button} />
})

const buildStyles = ({ colors, radius, space }) => ({
  clearOfButton: { paddingBottom: space * 12 },
  button: { position: 'absolute', right: space * 2, bottom: space * 2, borderRadius: radius * 1.5, backgroundColor: colors.primary }
})
