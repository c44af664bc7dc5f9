import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../../styles'
import { Stack, TapGuard } from '../../ui'
import { ScreenBar } from './ScreenBar'

/**
 * Every screen's frame: the bar, the safe areas, and a `footer` that stays above the keyboard.
 * `scrolls` puts the children in one padded column. The other props go to ScreenBar.
 */
export function Screen ({ footer, scrolls, children, ...barProps }) {
  const insets = useSafeAreaInsets()
  const styles = useStyles(buildStyles)
  const sides = { paddingLeft: insets.left, paddingRight: insets.right }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenBar {...barProps} />

      <View style={[styles.body, sides, !footer && { paddingBottom: insets.bottom }]}>
        {scrolls
          ? <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>{children}</ScrollView>
          : children}
      </View>

      {footer && (
        <View style={[styles.footer, sides, { paddingBottom: insets.bottom }]}>
          <TapGuard><Stack style={styles.footerContent}>{footer}</Stack></TapGuard>
        </View>
      )}
    </KeyboardAvoidingView>
  )
}

function buildStyles ({ colors, columnWidth, space }) {
  const centred = { width: '100%', maxWidth: columnWidth, alignSelf: 'center' }
  return {
    screen: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1 },
    column: { ...centred, padding: space * 2, gap: space * 2 },
    footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.outlineVariant },
    footerContent: { ...centred, paddingHorizontal: space * 2, paddingVertical: space * 1.25 }
  }
}
