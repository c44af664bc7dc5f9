import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { amendSurvey } from '../../../store/surveys'
import { MAX_LENGTH, textProblem } from '../../../survey'
import { Field, FormDialog, useFields } from '../../forms'

export function NotesDialog ({ survey, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const form = useFields({ notes: 'notes' }, survey, ({ notes }) => ({ notes: textProblem(notes, MAX_LENGTH.notes) }))

  return (
    <FormDialog title={t('review.editNotes')} form={form} onSave={changes => dispatch(amendSurvey(survey, changes))} onClose={onClose}>
      <Field form={form} name="notes" label={t('common.notes')} autoFocus />
    </FormDialog>
  )
}
