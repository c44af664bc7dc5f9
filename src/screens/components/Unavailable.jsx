import { StyleSheet } from 'react-native'
import { useTranslation } from 'react-i18next'

import { EmptyState, Spinner } from '../../ui'

/** Stands in for records that are still loading, could not be read, or are damaged. `held` is from useHeldRecords. */
export function Unavailable ({ held: { error, damagedIds, retry } }) {
  const { t } = useTranslation()
  if (!error && damagedIds.length === 0) return <Spinner label={t('common.loading')} size="large" style={StyleSheet.absoluteFill} />

  const fault = error?.code ?? 'survey-damaged'
  return (
    <EmptyState
      icon="database-alert-outline"
      title={t(`storage.${fault}.title`)}
      text={t(`storage.${fault}.text`)}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  )
}
