import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionMenu, ConfirmDialog, IconButton, SwipeRow } from '../../ui'

/**
 * A record in a list. Its first action and Delete are a swipe away, and all of them are in its menu.
 * `deletion` is the confirmation's `{ title, text, onConfirm }`. Key it by the record's id.
 */
export function RecordRow ({ actions, deletion, ...row }) {
  const { t } = useTranslation()
  const [dialog, setDialog] = useState(null)
  const close = () => setDialog(null)
  const remove = { icon: 'trash-can-outline', label: t('common.delete'), isDestructive: true, onPress: () => setDialog('delete') }

  return (
    <>
      <SwipeRow
        {...row}
        actions={[actions[0], remove]}
        control={<IconButton icon="dots-vertical" label={t('common.actionsFor', { name: row.title })} onPress={() => setDialog('menu')} />}
      />
      {dialog === 'menu' && <ActionMenu title={row.title} actions={[...actions, remove]} onClose={close} />}
      {dialog === 'delete' && <ConfirmDialog {...deletion} kind="danger" label={t('common.delete')} onClose={close} />}
    </>
  )
}
