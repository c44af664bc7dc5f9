import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectApp } from '../../store/app'
import { openRecords } from '../../store/records'
import { Screen } from '../components/Screen'
import { Unavailable } from '../components/Unavailable'

/** Shown until the stored records are read, so that a store that fails to open never looks like an empty one. */
export function OpeningScreen () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const error = useSelector(state => selectApp(state).openError)

  return (
    <Screen isHome title={t('common.appName')}>
      <Unavailable held={{ error, damagedIds: [], retry: () => dispatch(openRecords()) }} />
    </Screen>
  )
}
