import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { chooseReadingMode, READING_MODES, selectReadingMode } from '../../../store/settings'
import { Segmented, Text } from '../../../ui'

export function ModeChoice () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const mode = useSelector(selectReadingMode)
  const options = READING_MODES.map(value => ({ value, label: t(`mode.${value}.label`) }))

  return (
    <>
      <Segmented label={t('mode.title')} options={options} value={mode} onChange={choice => dispatch(chooseReadingMode(choice))} />
      <Text variant="bodyMedium" tone="muted">{t(`mode.${mode}.text`)}</Text>
    </>
  )
}
