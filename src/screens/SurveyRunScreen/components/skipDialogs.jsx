import { useTranslation } from 'react-i18next'

import { depthAt, firstIndexAtOrAbove, MAX_LENGTH, rangeProblem, textProblem } from '../../../survey'
import { Field, FormDialog, useFields } from '../../forms'
import { useUnits } from '../../hooks/useUnits'

const reasonProblem = reason => textProblem(reason, MAX_LENGTH.skipReason, { required: true })

export function SkipDialog ({ depthM, send, onClose }) {
  const { t } = useTranslation()
  const units = useUnits()
  const form = useFields({ reason: 'text' }, { reason: '' }, ({ reason }) => ({ reason: reasonProblem(reason) }))
  const skipDepth = ({ reason }) => send({ type: 'skip', reason })

  return (
    <FormDialog
      title={t('skip.title', { depth: units.length(depthM) })}
      text={t('skip.text')}
      label={t('skip.confirm')}
      form={form}
      onSave={skipDepth}
      onClose={onClose}
    >
      <Field form={form} name="reason" label={t('skip.reason')} autoFocus />
    </FormDialog>
  )
}

export function BlockageDialog ({ survey, index, send, onClose }) {
  const { t } = useTranslation()
  const initialValues = { reachedM: null, reason: t('blockage.reason') }
  const form = useFields({ reachedM: 'depth', reason: 'text' }, initialValues, ({ reachedM, reason }) => ({
    reachedM: rangeProblem(reachedM, { min: survey.topDepthM, max: depthAt(survey, index) }) ??
      (firstIndexAtOrAbove(survey, reachedM) > index ? null : { code: 'nothing-blocked' }),
    reason: reasonProblem(reason)
  }))
  const skipDepths = ({ reachedM, reason }) => send({ type: 'skip', reason, throughIndex: firstIndexAtOrAbove(survey, reachedM) - 1 })

  return (
    <FormDialog
      title={t('blockage.title')}
      text={t('blockage.text')}
      label={t('blockage.confirm')}
      form={form}
      onSave={skipDepths}
      onClose={onClose}
    >
      <Field form={form} name="reachedM" label={t('blockage.reached')} autoFocus />
      <Field form={form} name="reason" label={t('skip.reason')} selectTextOnFocus />
    </FormDialog>
  )
}
