import { useTranslation } from 'react-i18next'

import { INTERVAL_RANGE_M, MAX_LENGTH, rangeProblem, textProblem, thresholdProblems } from '../../../survey'
import { ChoiceRow, Dialog } from '../../../ui'
import { Field, FormDialog, useFields } from '../../forms'

export function ChoiceDialog ({ title, setting, choices, chosen, onSave, onClose }) {
  const { t } = useTranslation()

  function choose (choice) {
    onClose()
    if (choice !== chosen) onSave(choice)
  }

  return (
    <Dialog flush title={title} onClose={onClose}>
      {choices.map(choice => (
        <ChoiceRow
          key={choice}
          role="radio"
          title={t(`settings.${setting}.${choice}`, choice)}
          checked={choice === chosen}
          onChange={() => choose(choice)}
        />
      ))}
    </Dialog>
  )
}

export function OperatorDialog ({ stored, ...dialog }) {
  const { t } = useTranslation()
  const form = useFields({ operator: 'text' }, stored, ({ operator }) => ({ operator: textProblem(operator, MAX_LENGTH.operator) }))
  return (
    <FormDialog {...dialog} form={form} text={t('settings.operator.text')}>
      <Field form={form} name="operator" label={t('settings.operator.label')} autoCapitalize="characters" autoFocus />
    </FormDialog>
  )
}

export function IntervalDialog ({ stored, ...dialog }) {
  const { t } = useTranslation()
  const problemsOf = ({ defaultIntervalM }) => ({ defaultIntervalM: rangeProblem(defaultIntervalM, INTERVAL_RANGE_M) })
  const form = useFields({ defaultIntervalM: 'length' }, stored, problemsOf)
  return (
    <FormDialog {...dialog} form={form} text={t('settings.interval.text')}>
      <Field form={form} name="defaultIntervalM" label={t('boreholeFields.intervalM')} autoFocus selectTextOnFocus />
    </FormDialog>
  )
}

export function ThresholdsDialog ({ stored, ...dialog }) {
  const { t } = useTranslation()
  const form = useFields({ goodStdDeg: 'number', fairStdDeg: 'number' }, stored, thresholdProblems)
  return (
    <FormDialog {...dialog} form={form} text={t('settings.thresholds.text')}>
      <Field form={form} name="goodStdDeg" label={t('settings.thresholds.good')} selectTextOnFocus />
      <Field form={form} name="fairStdDeg" label={t('settings.thresholds.fair')} selectTextOnFocus />
    </FormDialog>
  )
}
