import { useMemo } from 'react'
import { useColorScheme, useWindowDimensions } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import { buildTheme } from './theme'

/** The theme for this device as it is set and held just now. */
export function useDeviceTheme () {
  const isDark = useColorScheme() === 'dark'
  const { fontScale } = useWindowDimensions()
  const { width, height } = useSafeAreaFrame()
  return useMemo(() => buildTheme({ isDark, width, height, fontScale }), [isDark, width, height, fontScale])
}
