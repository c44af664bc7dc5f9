import { memo, use } from 'react'
import { View } from 'react-native'
import { NavigationContext } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles, useTheme } from '../../styles'
import { IconButton, Row, Stack, Text } from '../../ui'

const TITLE_PROPS = { numberOfLines: 1, ellipsizeMode: 'middle', maxFontSizeMultiplier: 1.2 }

/** A screen's top bar. `status` is an element shown before `actions`, which are `{ icon, label, onPress }`. */
export const ScreenBar = memo(function ScreenBar ({ title, subtitle, isHome, status, actions = [] }) {
  const { t } = useTranslation()
  const navigation = use(NavigationContext)
  const insets = useSafeAreaInsets()
  const { colors } = useTheme()
  const styles = useStyles(buildStyles)

  return (
    <View style={[styles.bar, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <Row gap={0} style={styles.content}>
        {!isHome && <IconButton icon="arrow-left" label={t('common.back')} color={colors.onBar} onPress={navigation.goBack} />}
        <Stack fill gap={0} style={isHome ? styles.homeTitles : styles.titles}>
          <Text variant="titleLarge" role="heading" {...TITLE_PROPS} style={styles.title}>{title}</Text>
          {subtitle && <Text variant="bodySmall" {...TITLE_PROPS} style={styles.subtitle}>{subtitle}</Text>}
        </Stack>
        {status}
        {actions.map(action => <IconButton key={action.label} {...action} color={colors.onBar} />)}
      </Row>
    </View>
  )
})

const buildStyles = ({ colors, space }) => ({
  bar: { backgroundColor: colors.bar },
  content: { minHeight: space * 7, paddingHorizontal: space / 2 },
  titles: { paddingHorizontal: space / 2 },
  homeTitles: { paddingHorizontal: space * 1.5 },
  title: { color: colors.onBar },
  subtitle: { color: colors.onBarVariant }
})
