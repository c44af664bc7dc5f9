import { View } from 'react-native'

import { useStyles, useTheme } from '../styles'

/** Gaps are in spacing units. `fill` takes the room that its parent has left. */
export function Stack ({ gap = 1, rowGap = gap, fill, style, ...props }) {
  const { space } = useTheme()
  const styles = useStyles(buildStyles)
  return <View style={[{ columnGap: gap * space, rowGap: rowGap * space }, fill && styles.fill, style]} {...props} />
}

export function Row ({ wrap, spread, style, ...props }) {
  const styles = useStyles(buildStyles)
  return <Stack style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} {...props} />
}

/** `flush` leaves out the padding, for a card of list rows. */
export function Card ({ flush, style, ...props }) {
  const styles = useStyles(buildStyles)
  return <Stack gap={flush ? 0 : 1.5} style={[styles.card, !flush && styles.padded, style]} {...props} />
}

const buildStyles = ({ colors, radius, space }) => ({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  card: { backgroundColor: colors.surface, borderColor: colors.outlineVariant, borderWidth: 1, borderRadius: radius, overflow: 'hidden' },
  padded: { padding: space * 2 }
})
