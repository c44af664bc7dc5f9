import { useRef, useState } from 'react'
import { Animated, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import { TouchableRipple } from 'react-native-paper'

import { useStyles, useTheme } from '../styles'
import { clamp } from '../tools/numbers'
import { Icon } from './Icon'
import { ListRow } from './ListRow'
import { Stack } from './Layout'
import { Text } from './Text'

const ACTION_WIDTH = 84

/** A ListRow that slides left to show `actions`, each `{ icon, label, onPress, isDestructive }`. Key it by its item. */
export function SwipeRow ({ actions, onPress, ...row }) {
  const { colors } = useTheme()
  const styles = useStyles(buildStyles)
  const [offset] = useState(() => new Animated.Value(0))
  const [isRevealed, setRevealed] = useState(false)
  const drag = useRef({ restingAt: 0, hasMoved: false })
  const openAt = -ACTION_WIDTH * actions.length

  function settle (position) {
    drag.current.restingAt = position
    Animated.timing(offset, { toValue: position, duration: 140, useNativeDriver: false }).start(({ finished }) => {
      if (!finished) return
      drag.current.hasMoved = false
      setRevealed(position !== 0)
    })
  }

  const pan = usePanGesture({
    activeOffsetX: [-12, 12],
    failOffsetY: [-12, 12],
    onActivate () {
      drag.current.hasMoved = true
      setRevealed(true)
    },
    onUpdate: ({ translationX }) => offset.setValue(clamp(drag.current.restingAt + translationX, openAt, 0)),
    onDeactivate: ({ translationX }) => settle(drag.current.restingAt + translationX < openAt / 2 ? openAt : 0)
  })

  function handlePress () {
    // With a mouse, letting go of a drag is also a click.
    if (drag.current.hasMoved) return
    if (drag.current.restingAt === 0) onPress()
    else settle(0)
  }

  const choose = action => () => {
    settle(0)
    action.onPress()
  }

  return (
    <View style={styles.frame}>
      <View style={styles.actions}>
        {isRevealed && actions.map(action => {
          const [backgroundColor, color] = action.isDestructive ? [colors.error, colors.onError] : [colors.secondary, colors.onSecondary]
          return (
            <TouchableRipple key={action.label} role="button" onPress={choose(action)} style={{ backgroundColor }}>
              <Stack fill gap={0.25} style={styles.action}>
                <Icon name={action.icon} color={color} />
                <Text variant="labelMedium" style={{ color }}>{action.label}</Text>
              </Stack>
            </TouchableRipple>
          )
        })}
      </View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.sliding, { transform: [{ translateX: offset }] }]}>
          <ListRow {...row} onPress={handlePress} />
        </Animated.View>
      </GestureDetector>
    </View>
  )
}

const buildStyles = ({ colors }) => ({
  frame: { overflow: 'hidden', borderBottomWidth: 1, borderColor: colors.outlineVariant },
  actions: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' },
  sliding: { backgroundColor: colors.surface }
})
