import { use } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { NavigationContext } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles, useTheme } from '../../styles'
import { IconButton, Row, Stack, Text } from '../../ui'

/**
 * Every screen's frame: the bar, the safe areas, and a footer that stays above the keyboard.
 * `actions` are the bar's `{ icon, label, onPress }`. `scrolls` puts the children in one padded column.
 */
export function Screen ({ title, subtitle, isHome, status, actions = [], footer, scrolls, children }) {
  const { t } = useTranslation()
  const navigation = use(NavigationContext)
  const insets = useSafeAreaInsets()
  const { colors } = useTheme()
  const styles = useStyles(buildStyles)
  const sides = { paddingLeft: insets.left, paddingRight: insets.right }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.bar, sides, { paddingTop: insets.top }]}>
        <Row gap={0} style={styles.barContent}>
          {!isHome && <IconButton icon="arrow-left" label={t('common.back')} color={colors.onBar} onPress={navigation.goBack} />}
          <Stack fill gap={0} style={isHome ? styles.homeTitles : styles.titles}>
            <Text variant="titleLarge" role="heading" numberOfLines={1} style={styles.title}>{title}</Text>
            {subtitle && <Text variant="bodySmall" numberOfLines={1} style={styles.subtitle}>{subtitle}</Text>}
          </Stack>
          {status}
          {actions.map(action => <IconButton key={action.label} {...action} color={colors.onBar} />)}
        </Row>
      </View>

      <View style={[styles.body, sides, !footer && { paddingBottom: insets.bottom }]}>
        {scrolls
          ? <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>{children}</ScrollView>
          : children}
      </View>

      {footer && (
        <View style={[styles.footer, sides, { paddingBottom: insets.bottom }]}>
          <Stack style={styles.footerContent}>{footer}</Stack>
        </View>
      )}
    </KeyboardAvoidingView>
  )
}

function buildStyles ({ colors, columnWidth, space }) {
  const centred = { width: '100%', maxWidth: columnWidth, alignSelf: 'center' }
  return {
    screen: { flex: 1, backgroundColor: colors.background },
    bar: { backgroundColor: colors.bar },
    barContent: { minHeight: space * 7, paddingHorizontal: space / 2 },
    titles: { paddingHorizontal: space / 2 },
    homeTitles: { paddingHorizontal: space * 1.5 },
    title: { color: colors.onBar },
    subtitle: { color: colors.onBarVariant },
    body: { flex: 1 },
    column: { ...centred, padding: space * 2, gap: space * 2 },
    footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.outlineVariant },
    footerContent: { ...centred, paddingHorizontal: space * 2, paddingVertical: space * 1.25 }
  }
}
