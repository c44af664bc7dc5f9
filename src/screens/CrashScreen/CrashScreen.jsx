import { useTranslation } from 'react-i18next'

import { EmptyState } from '../../ui'
import { Screen } from '../components/Screen'

export function CrashScreen ({ error, resetErrorBoundary }) {
  const { t } = useTranslation()
  return (
    <Screen isHome title={t('common.appName')}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('crash.title')}
        text={t('crash.text')}
        detail={error?.message}
        action={{ label: t('crash.back'), onPress: resetErrorBoundary }}
      />
    </Screen>
  )
}
