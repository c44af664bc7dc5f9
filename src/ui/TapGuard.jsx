import { StyleSheet, View } from 'react-native'

import { useDoubleTapGuard } from './useDoubleTapGuard'

/** Ignores touches briefly after mounting, so that a double tap cannot press a button that its first tap revealed. */
export function TapGuard ({ children }) {
  const { isGuarded } = useDoubleTapGuard({ startsOnMount: true })
  return (
    <View>
      {children}
      {isGuarded && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  )
}
