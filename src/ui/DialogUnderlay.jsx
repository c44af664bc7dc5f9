import { createContext, use, useLayoutEffect, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

// A dialog inside another dialog renders in the portal, outside the provider, and the outer one is already counted.
const SetDialogCountContext = createContext(() => {})

/** Hides `children` from TalkBack while a dialog is open. Paper's modal flag does that only for VoiceOver. */
export function DialogUnderlay ({ children }) {
  const [dialogCount, setDialogCount] = useState(0)
  return (
    <SetDialogCountContext value={setDialogCount}>
      <View collapsable={false} importantForAccessibility={dialogCount > 0 ? 'no-hide-descendants' : 'auto'} style={styles.underlay}>
        {children}
      </View>
    </SetDialogCountContext>
  )
}

/** Counts the calling dialog as open while it is mounted, and closes a keyboard that would cover it. */
export function useDialogUnderlay () {
  const setDialogCount = use(SetDialogCountContext)
  useLayoutEffect(() => {
    Keyboard.dismiss()
    setDialogCount(count => count + 1)
    return () => setDialogCount(count => count - 1)
  }, [setDialogCount])
}

const styles = StyleSheet.create({
  underlay: { flex: 1 }
})
