import { use } from 'react'
import { Button as PaperButton } from 'react-native-paper'

import { useStyles, useTheme } from '../styles'
import { TextGrowthLimit } from './Text'
import { useSinglePress } from './useSinglePress'

const MODES = { primary: 'contained', danger: 'contained', secondary: 'contained-tonal', outlined: 'outlined', quiet: 'text' }

/** `forGloves` makes it one of the run's large buttons. `grow` shares a row's width. */
export function Button ({ label, onPress, kind = 'primary', forGloves, grow, style, ...props }) {
  const { colors } = useTheme()
  const styles = useStyles(buildStyles)
  const { handlePress, isSlow } = useSinglePress(onPress)

  return (
    <PaperButton
      mode={MODES[kind]}
      onPress={handlePress}
      loading={isSlow}
      maxFontSizeMultiplier={Math.min(use(TextGrowthLimit), 1.5)}
      style={[styles.button, grow && styles.grow, style]}
      contentStyle={forGloves ? styles.gloveContent : styles.content}
      labelStyle={[!props.icon && !isSlow && styles.label, forGloves && styles.gloveLabel]}
      {...kind === 'danger' && { buttonColor: colors.error, textColor: colors.onError }}
      {...props}
    >
      {label}
    </PaperButton>
  )
}

const buildStyles = ({ fonts, gloveSize, radius, space, touchSize }) => ({
  button: { minWidth: space * 11, maxWidth: '100%', borderRadius: radius },
  grow: { flexGrow: 1 },
  content: { minHeight: touchSize },
  label: { marginHorizontal: space * 1.75 },
  gloveContent: { minHeight: gloveSize },
  gloveLabel: fonts.titleLarge
})
