import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectBoreholesAt } from '../../store/boreholes'
import { selectSite } from '../../store/sites'
import { EmptyState } from '../../ui'
import { ListIntro } from '../components/ListIntro'
import { RecordList } from '../components/RecordList'
import { Screen } from '../components/Screen'
import { BoreholeRow } from './components/BoreholeRow'

const renderBorehole = borehole => <BoreholeRow key={borehole.id} borehole={borehole} />

export function SiteScreen ({ navigation, route: { params: { siteId } } }) {
  const { t } = useTranslation()
  const site = useSelector(state => selectSite(state, siteId))
  const edit = { icon: 'pencil-outline', label: t('siteForm.edit'), onPress: () => navigation.navigate('SiteForm', { siteId }) }

  return (
    <Screen title={site.name} actions={[edit]}>
      <BoreholeList site={site} onCreate={() => navigation.navigate('BoreholeForm', { siteId })} />
    </Screen>
  )
}

function BoreholeList ({ site, onCreate }) {
  const { t } = useTranslation()
  const boreholes = useSelector(state => selectBoreholesAt(state, site.id))
  const add = { label: t('site.add'), onPress: onCreate }

  if (boreholes.length === 0) {
    return <EmptyState icon="arrow-collapse-down" title={t('site.empty')} text={t('site.emptyText')} detail={site.notes} action={add} />
  }
  const header = <ListIntro heading={t('site.boreholes')} notes={site.notes} />
  return <RecordList records={boreholes} renderRecord={renderBorehole} header={header} add={add} />
}
