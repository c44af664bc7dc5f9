import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import { useTranslation } from 'react-i18next'

import { useStyles } from '../styles'
import { Button } from './Button'
import { useDialogUnderlay } from './DialogUnderlay'
import { Row } from './Layout'
import { ListRow } from './ListRow'
import { TapGuard } from './TapGuard'
import { Text } from './Text'

/**
 * Shown for as long as it is mounted. `action` is the Button that does the deed; the other one calls `onClose`.
 * A tap beside it does nothing, since that is often the second half of a double tap or a wet sleeve.
 */
export function Dialog ({ title, text, children, action, closeLabel, onClose, flush }) {
  const { t } = useTranslation()
  const styles = useStyles(buildStyles)
  useDialogUnderlay()
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={styles.room}>
          <Modal visible dismissable={false} dismissableBackButton onDismiss={onClose} contentContainerStyle={styles.surface}>
            <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                <Text variant="titleLarge" role="heading" aria-level={2} style={styles.inset}>{title}</Text>
                {text && <Text style={styles.inset}>{text}</Text>}
                {children && <View style={!flush && [styles.inset, styles.body]}>{children}</View>}
              </ScrollView>
              <TapGuard>
                <Row wrap style={[styles.inset, styles.buttons]}>
                  <Button kind="quiet" label={closeLabel ?? t('common.cancel')} onPress={onClose} />
                  {action && <Button {...action} />}
                </Row>
              </TapGuard>
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  )
}

/** Asks before something is done, and closes as it is done. */
export function ConfirmDialog ({ label, kind, onConfirm, onClose, ...dialog }) {
  function confirm () {
    onClose()
    return onConfirm()
  }
  return <Dialog {...dialog} action={{ label, kind, onPress: confirm }} onClose={onClose} />
}

/** A menu with rows large enough for a glove. `actions` are `{ icon, label, description, onPress }`. */
export function ActionMenu ({ actions, onClose, ...dialog }) {
  const choose = action => () => {
    onClose()
    action.onPress()
  }
  return (
    <Dialog flush {...dialog} onClose={onClose}>
      {actions.filter(Boolean).map(action => (
        <ListRow key={action.label} icon={action.icon} title={action.label} description={action.description} onPress={choose(action)} />
      ))}
    </Dialog>
  )
}

const buildStyles = ({ colors, radius, space }) => ({
  room: { flex: 1 },
  surface: {
    backgroundColor: colors.raised,
    borderRadius: radius * 1.5,
    width: '91%',
    maxWidth: 460,
    maxHeight: '92%',
    alignSelf: 'center'
  },
  dialog: { flexShrink: 1, gap: space * 2, paddingTop: space * 2.5, paddingBottom: space * 2 },
  body: { gap: space * 1.5 },
  inset: { paddingHorizontal: space * 2 },
  buttons: { justifyContent: 'flex-end' }
})
