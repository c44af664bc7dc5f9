import { startTransition, useOptimistic } from 'react'
import { View } from 'react-native'
import { Switch, TouchableRipple } from 'react-native-paper'

import { useStyles, useTheme } from '../styles'
import { Icon } from './Icon'
import { Row, Stack } from './Layout'
import { Text } from './Text'

/** `children` go under the description and `aside` beside it. `control` stands outside the pressable part. */
export function ListRow ({ icon, iconTone, title, description, children, aside, control, onPress, disabled, ...accessibility }) {
  const styles = useStyles(buildStyles)
  const content = (
    <Row gap={1.5} style={[styles.content, control && styles.besideControl]}>
      {icon && <Icon name={icon} tone={iconTone} />}
      <Stack fill gap={0.25}>
        <Text variant="titleMedium" tone={disabled ? 'muted' : 'normal'}>{title}</Text>
        {Boolean(description) && <Text variant="bodyMedium" tone="muted">{description}</Text>}
        {children}
      </Stack>
      {aside}
    </Row>
  )

  return (
    <View style={styles.row}>
      {onPress
        ? (
            <TouchableRipple role="button" style={styles.main} onPress={() => onPress()} disabled={disabled} {...accessibility}>
              {content}
            </TouchableRipple>
          )
        : <View style={styles.main}>{content}</View>}
      {control}
    </View>
  )
}

export function SwitchRow ({ value, onChange, ...row }) {
  const { colors } = useTheme()
  const styles = useStyles(buildStyles)
  // A native Switch snaps back unless its value changes at once, and `onChange` resolves only after the save.
  const [shownValue, setShownValue] = useOptimistic(value)

  const toggleValue = () => startTransition(async () => {
    setShownValue(!shownValue)
    await onChange(!shownValue)
  })

  const control = (
    <Switch accessibilityLabel={row.title} value={shownValue} onValueChange={toggleValue} color={colors.primary} style={styles.switch} />
  )
  return <ListRow {...row} role="none" accessible={false} tabIndex={-1} onPress={toggleValue} control={control} />
}

const CHOICE_ICONS = { checkbox: ['checkbox-blank-outline', 'checkbox-marked'], radio: ['radiobox-blank', 'radiobox-marked'] }

export function ChoiceRow ({ role = 'checkbox', checked, onChange, ...row }) {
  const icon = CHOICE_ICONS[role][Number(checked)]
  const iconTone = checked ? 'info' : 'plain'
  return <ListRow {...row} role={role} aria-checked={checked} icon={icon} iconTone={iconTone} onPress={() => onChange(!checked)} />
}

const buildStyles = ({ space, touchSize }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  content: { minHeight: touchSize + space, paddingHorizontal: space * 2, paddingVertical: space * 1.25 },
  besideControl: { paddingRight: 0 },
  switch: { alignSelf: 'center', marginHorizontal: space * 2 }
})
