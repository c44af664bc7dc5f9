import { View } from 'react-native'

import { useStyles, useTheme } from '../styles'

/** A bar filled from 0 to 1. It is scaled, not resized, so that updating it 20 times a second needs no layout. */
export function Meter ({ label, value, tone = 'info', style }) {
  const { tones } = useTheme()
  const styles = useStyles(buildStyles)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(value * 100)}
      style={[styles.track, style]}
    >
      <View style={[styles.filling, { backgroundColor: tones[tone].ink, transform: [{ scaleX: value }] }]} />
    </View>
  )
}

const buildStyles = ({ colors, space }) => ({
  track: { height: space, borderRadius: space / 2, overflow: 'hidden', backgroundColor: colors.outlineVariant },
  filling: { flex: 1, transformOrigin: 'left' }
})
