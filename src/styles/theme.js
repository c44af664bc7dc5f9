import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

import { DARK, LIGHT } from './palettes'

const BODY_SIZE = 16
const TABLET_WIDTH = 720
const SHORT_HEIGHT = 720

// Each weight is a family of its own. Asking for a bold weight as well would make Android fall back to its system font.
const face = name => ({ fontFamily: `IBMPlexSans-${name}`, fontWeight: 'normal' })
export const FACES = { regular: face('Regular'), medium: face('Medium'), bold: face('SemiBold') }

const type = (weight, fontSize, lineHeight) => ({ ...FACES[weight], fontSize, lineHeight, letterSpacing: 0 })

const FONTS = {
  ...configureFonts({ config: FACES.regular }),
  displayMedium: type('bold', 46, 54),
  displaySmall: type('bold', 36, 42),
  headlineMedium: type('bold', 28, 42),
  headlineSmall: type('medium', 22, 28),
  titleLarge: type('bold', 19, 24),
  titleMedium: type('medium', 17, 22),
  titleSmall: type('bold', 15, 20),
  bodyLarge: type('regular', BODY_SIZE, 22),
  bodyMedium: type('regular', 14, 20),
  bodySmall: type('regular', 13, 18),
  labelLarge: type('medium', 15, 20),
  labelMedium: type('medium', 13, 18),
  labelSmall: type('medium', 12, 16)
}

/** Paper's Material 3 theme with Keyway's colours and type, plus its sizes. */
export function buildTheme ({ isDark, width, height, fontScale }) {
  const base = isDark ? MD3DarkTheme : MD3LightTheme
  const { colors, tones, series } = isDark ? DARK : LIGHT
  const raised = Object.fromEntries([1, 2, 3, 4, 5].map(level => [`level${level}`, colors.raised]))

  return {
    ...base,
    roundness: 2,
    fonts: FONTS,
    colors: { ...base.colors, ...colors, elevation: { level0: 'transparent', ...raised } },
    tones,
    series,
    // Half the body size, growing a little with the user's text size.
    space: Math.round(BODY_SIZE / 2 * Math.min(fontScale, 1.15)),
    radius: 10,
    touchSize: 48,
    gloveSize: 64,
    columnWidth: 680,
    isTablet: width >= TABLET_WIDTH,
    isShort: height < SHORT_HEIGHT * fontScale
  }
}

export function navigationThemeFor ({ dark, colors }) {
  return {
    dark,
    fonts: { ...FACES, heavy: FACES.bold },
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.bar,
      text: colors.onBar,
      border: colors.outlineVariant,
      notification: colors.error
    }
  }
}
