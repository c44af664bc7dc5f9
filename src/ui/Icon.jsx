import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons'

import { useTheme } from '../styles'

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon ({ name, size = 24, tone, color }) {
  const { colors, tones } = useTheme()
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color ?? tones[tone]?.ink ?? colors.onSurfaceVariant} />
}
