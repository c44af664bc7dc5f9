import { useRef } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '../../ui'
import { LeaveGuard } from '../components/LeaveGuard'
import { Screen } from '../components/Screen'
import { discardQuestion } from './discardQuestion'

/** `onSave(values)` resolves with something truthy once they are saved, and the screen then closes. */
export function FormScreen ({ form, onSave, children, ...screen }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { isDirty } = useFormState({ control: form.control })
  const isSaved = useRef(false)

  async function save (values) {
    isSaved.current = Boolean(await onSave(values))
    if (isSaved.current) navigation.goBack()
  }

  return (
    <Screen {...screen} scrolls footer={<Button label={t('common.save')} onPress={() => form.handleSubmit(save)()} />}>
      {children}
      <LeaveGuard isActive={isDirty} letsThrough={() => isSaved.current} {...discardQuestion(t)} />
    </Screen>
  )
}
