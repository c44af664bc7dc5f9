import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

export const DOUBLE_TAP_MS = 450

/** Ignores touches for DOUBLE_TAP_MS after mounting, so that a double tap cannot press a button that its first tap revealed. */
export function TapGuard ({ children }) {
  const [isActive, setActive] = useState(true)

  useEffect(() => {
    const timer = setTimeout(() => setActive(false), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [])

  return (
    <View>
      {children}
      {isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  )
}
