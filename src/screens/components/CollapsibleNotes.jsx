import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, Text } from '../../ui'

const COLLAPSED_LINE_COUNT = 3
const MAX_UNCOLLAPSED_LENGTH = 200

export function CollapsibleNotes ({ notes }) {
  const { t } = useTranslation()
  const [isExpanded, setExpanded] = useState(false)
  const isCollapsed = !isExpanded && (notes.length > MAX_UNCOLLAPSED_LENGTH || notes.split('\n').length > COLLAPSED_LINE_COUNT)

  return (
    <>
      <Text variant="bodyMedium" tone="muted" numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>{notes}</Text>
      {isCollapsed && <Button kind="quiet" label={t('common.showAllNotes')} onPress={() => setExpanded(true)} />}
    </>
  )
}
