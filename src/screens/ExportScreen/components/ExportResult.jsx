import { useTranslation } from 'react-i18next'

import { FormatError } from '../../../formats'
import { Notice } from '../../../ui'
import { useServices } from '../../hooks/useServices'

export function ExportResult ({ result: { outcome, place, names, error } }) {
  const { t } = useTranslation()
  const { systemSettings } = useServices()

  if (outcome === 'cancelled') return <Notice isUrgent tone="plain" text={t('export.cancelled')} />
  if (outcome === 'handed-off') {
    const done = `export.done.${place ?? 'mail'}`
    return <Notice isUrgent icon="check-circle" title={t(`${done}.title`)} text={t(`${done}.text`, { names: names?.join(', ') })} />
  }
  if (outcome !== 'failed') return null

  const failure = (text, actions) => <Notice isUrgent tone="poor" title={t('export.failed')} text={text} actions={actions} />
  if (error instanceof FormatError) return failure(t(`formats.${error.code}`, error.details))
  if (error.code === 'storage-permission') {
    return failure(t('export.noPermission'), [{ label: t('linkProblem.open.app'), onPress: () => systemSettings.open('app') }])
  }
  return failure(t('export.failedText', { reason: error.message }))
}
