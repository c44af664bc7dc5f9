import { useState } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog, Dialog } from '../../ui'
import { discardQuestion } from './discardQuestion'

/** A short form in a dialog, which closes once `onSave(values)` resolves with something truthy. Notes are not dropped unasked. */
export function FormDialog ({ form, onSave, onClose, label, ...dialog }) {
  const { t } = useTranslation()
  const { dirtyFields } = useFormState({ control: form.control })
  const [isAsking, setAsking] = useState(false)
  const save = form.handleSubmit(async values => await onSave(values) && onClose())

  return (
    <>
      <Dialog
        {...dialog}
        action={{ label: label ?? t('common.save'), onPress: save }}
        onClose={dirtyFields.notes ? () => setAsking(true) : onClose}
      />
      {isAsking && <ConfirmDialog {...discardQuestion(t)} onConfirm={onClose} onClose={() => setAsking(false)} />}
    </>
  )
}
