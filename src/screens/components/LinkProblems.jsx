import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { retryConnection, selectLink, startScan } from '../../store/link'
import { Notice } from '../../ui'
import { useServices } from '../hooks/useServices'

const SETTINGS_PAGES = { 'bluetooth-off': 'bluetooth', 'location-off': 'location', 'permission-denied': 'app', 'permission-blocked': 'app' }

export function RadioProblemNotice ({ problem }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const settingsAction = useSettingsAction(problem)
  const askAgain = problem === 'permission-denied' && { label: t('linkProblem.askAgain'), onPress: () => dispatch(startScan()) }

  return (
    <Notice
      isUrgent
      tone="poor"
      icon="bluetooth-off"
      title={t(`linkProblem.${problem}.title`)}
      text={t(`linkProblem.${problem}.text`)}
      actions={[settingsAction, askAgain]}
    />
  )
}

/** For the first of `kinds` that is lost, if any is. `actions` are offered after Retry. */
export function LostNotice ({ kinds, actions = [] }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const link = useSelector(selectLink)
  const kind = kinds.find(each => link[each].status === 'lost')
  const { retrying, error, info } = link[kind] ?? {}
  const settingsAction = useSettingsAction(error)
  if (!kind) return null

  return (
    <Notice
      isUrgent
      tone="poor"
      icon="bluetooth-off"
      title={t(retrying ? 'lost.reconnecting' : 'lost.gaveUp')}
      text={t([`lost.cause.${error}`, `lost.${kind}`], { serial: info.serial })}
      actions={[settingsAction || (!retrying && { label: t('common.retry'), onPress: () => dispatch(retryConnection()) }), ...actions]}
    />
  )
}

function useSettingsAction (problem) {
  const { t } = useTranslation()
  const { systemSettings } = useServices()
  const page = SETTINGS_PAGES[problem]
  return page && { label: t(`linkProblem.open.${page}`), onPress: () => systemSettings.open(page) }
}
