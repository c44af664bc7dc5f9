import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { saveErrorSeen, selectApp } from '../../store/app'
import { Dialog, Text } from '../../ui'

export function SaveErrorDialog () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const error = useSelector(state => selectApp(state).saveError)
  if (!error) return null

  return (
    <Dialog
      title={t('saveError.title')}
      text={t([`saveError.${error.code}`, 'saveError.unexpected'])}
      closeLabel={t('common.ok')}
      onClose={() => dispatch(saveErrorSeen())}
    >
      {error.detail ? <Text variant="bodySmall" tone="muted">{error.detail}</Text> : null}
    </Dialog>
  )
}
