import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { deleteSite, selectSiteList } from '../../store/sites'
import { formatDate } from '../../tools/dates'
import { EmptyState, Row } from '../../ui'
import { UnfinishedBadge } from '../components/badges'
import { RecordList } from '../components/RecordList'
import { RecordRow } from '../components/RecordRow'
import { Screen } from '../components/Screen'
import { describeLoss } from '../components/wording'
import { InstrumentBar } from './components/InstrumentBar'

export function SitesScreen ({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const sites = useSelector(selectSiteList)
  const createSite = () => navigation.navigate('SiteForm')
  const settings = { icon: 'cog-outline', label: t('settings.title'), onPress: () => navigation.navigate('Settings') }

  const renderSite = site => (
    <RecordRow
      key={site.id}
      title={site.name}
      description={[
        t('counts.boreholes', { count: site.boreholeCount }),
        site.lastSurveyAt ? t('sites.lastSurvey', { date: formatDate(site.lastSurveyAt) }) : t('sites.neverSurveyed')
      ].join(' · ')}
      onPress={() => navigation.navigate('Site', { siteId: site.id })}
      actions={[{ icon: 'pencil-outline', label: t('common.edit'), onPress: () => navigation.navigate('SiteForm', { siteId: site.id }) }]}
      deletion={{
        title: t('deletion.title', { name: site.name }),
        text: `${t('deletion.boreholes', { count: site.boreholeCount })} ${describeLoss(t, site)}`,
        onConfirm: () => dispatch(deleteSite(site.id))
      }}
    >
      {site.unfinishedCount > 0 && <Row><UnfinishedBadge count={site.unfinishedCount} /></Row>}
    </RecordRow>
  )

  return (
    <Screen isHome title={t('common.appName')} subtitle={t('sites.title')} actions={[settings]} footer={<InstrumentBar />}>
      {sites.length > 0
        ? <RecordList records={sites} renderRecord={renderSite} add={{ label: t('sites.add'), onPress: createSite }} />
        : (
            <EmptyState
              icon="terrain"
              title={t('sites.empty')}
              text={t('sites.emptyText')}
              action={{ label: t('sites.create'), onPress: createSite }}
            />
          )}
    </Screen>
  )
}
