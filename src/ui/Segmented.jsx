import { View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { useStyles } from '../styles'
import { Text } from './Text'

/** One choice of a few. Paper's own segments are too low for a glove, and cut long labels short. */
export function Segmented ({ label, options, value, onChange, style }) {
  const styles = useStyles(buildStyles)
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option, index) => {
        const isChosen = option.value === value
        return (
          <TouchableRipple
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, index > 0 && styles.divided, option.disabled && styles.disabled, isChosen && styles.chosen]}
          >
            <Text variant="labelLarge" style={[styles.label, option.disabled && styles.disabledLabel, isChosen && styles.chosenLabel]}>
              {option.label}
            </Text>
          </TouchableRipple>
        )
      })}
    </View>
  )
}

const buildStyles = ({ colors, radius, space, touchSize }) => ({
  group: { flexDirection: 'row', borderWidth: 1, borderColor: colors.outline, borderRadius: radius, overflow: 'hidden' },
  segment: { flex: 1, minHeight: touchSize, justifyContent: 'center', padding: space / 2, backgroundColor: colors.surface },
  divided: { borderLeftWidth: 1, borderColor: colors.outline },
  chosen: { backgroundColor: colors.secondary },
  disabled: { backgroundColor: colors.surfaceDisabled },
  label: { textAlign: 'center' },
  chosenLabel: { color: colors.onSecondary },
  disabledLabel: { color: colors.onSurfaceDisabled }
})
