import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'

const sheetsByTheme = new WeakMap()

/** The styles that `buildStyles(theme)` returns, built once a theme however many rows use them. */
export function useStyles (buildStyles) {
  return sheetFor(useTheme(), buildStyles)
}

function sheetFor (theme, buildStyles) {
  if (!sheetsByTheme.has(theme)) sheetsByTheme.set(theme, new Map())
  const sheets = sheetsByTheme.get(theme)
  if (!sheets.has(buildStyles)) sheets.set(buildStyles, StyleSheet.create(buildStyles(theme)))
  return sheets.get(buildStyles)
}
