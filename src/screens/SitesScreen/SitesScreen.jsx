import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectSiteList } from '../../store/sites'
import { EmptyState } from '../../ui'
import { RecordList } from '../components/RecordList'
import { Screen } from '../components/Screen'
import { InstrumentBar } from './components/InstrumentBar'
import { SiteRow } from './components/SiteRow'

const renderSite = site => <SiteRow key={site.id} {...site} />

export function SitesScreen ({ navigation }) {
  const { t } = useTranslation()
  const settings = { icon: 'cog-outline', label: t('settings.title'), onPress: () => navigation.navigate('Settings') }

  return (
    <Screen isHome title={t('common.appName')} subtitle={t('sites.title')} actions={[settings]} footer={<InstrumentBar />}>
      <SiteList onCreate={() => navigation.navigate('SiteForm')} />
    </Screen>
  )
}

function SiteList ({ onCreate }) {
  const { t } = useTranslation()
  const sites = useSelector(selectSiteList)

  if (sites.length === 0) {
    const createAction = { label: t('sites.create'), onPress: onCreate }
    return <EmptyState icon="terrain" title={t('sites.empty')} text={t('sites.emptyText')} action={createAction} />
  }
  return <RecordList records={sites} renderRecord={renderSite} add={{ label: t('sites.add'), onPress: onCreate }} />
}
