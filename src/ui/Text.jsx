import { createContext, use } from 'react'
import { Text as NativeText } from 'react-native'

import { useStyles } from '../styles'

/** How far text may grow with the phone's text size. A screen that can't scroll lowers it. */
export const TextGrowthLimit = createContext(2)

/** `variant` is one of the theme's type styles, and `tone` one of its tones or 'muted'. */
export function Text ({ variant = 'bodyLarge', tone = 'normal', style, ...props }) {
  const styles = useStyles(buildStyles)
  return <NativeText maxFontSizeMultiplier={use(TextGrowthLimit)} style={[styles[variant], styles[tone], style]} {...props} />
}

const buildStyles = ({ fonts, colors, tones }) => ({
  ...fonts,
  ...Object.fromEntries(Object.entries(tones).map(([name, { ink }]) => [name, { color: ink }])),
  normal: { color: colors.onSurface },
  muted: { color: colors.onSurfaceVariant }
})
