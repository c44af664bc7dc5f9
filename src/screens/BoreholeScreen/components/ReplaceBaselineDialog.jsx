import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { chooseBaseline } from '../../../store/boreholes'
import { formatDateTime } from '../../../tools/dates'
import { ConfirmDialog } from '../../../ui'

export function ReplaceBaselineDialog ({ baseline, replacement, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const dates = { oldDate: formatDateTime(baseline.startedAt), newDate: formatDateTime(replacement.startedAt) }

  return (
    <ConfirmDialog
      title={t('borehole.replaceBaseline')}
      text={t('borehole.replaceBaselineText', dates)}
      label={t('borehole.setBaseline')}
      onConfirm={() => dispatch(chooseBaseline(replacement))}
      onClose={onClose}
    />
  )
}
