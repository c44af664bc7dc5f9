import { ActivityIndicator } from 'react-native'

import { useTheme } from '../styles'

export function Spinner ({ label, ...props }) {
  const { colors } = useTheme()
  return <ActivityIndicator accessibilityLabel={label} color={colors.primary} {...props} />
}
