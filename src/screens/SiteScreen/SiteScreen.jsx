import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { deleteBorehole, selectBoreholesAt } from '../../store/boreholes'
import { selectSite } from '../../store/sites'
import { EmptyState, Row } from '../../ui'
import { QualityBadge, UnfinishedBadge } from '../components/badges'
import { ListIntro } from '../components/ListIntro'
import { RecordList } from '../components/RecordList'
import { RecordRow } from '../components/RecordRow'
import { Screen } from '../components/Screen'
import { describeLoss } from '../components/wording'
import { useUnits } from '../hooks/useUnits'

export function SiteScreen ({ navigation, route: { params: { siteId } } }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const units = useUnits()
  const site = useSelector(state => selectSite(state, siteId))
  const boreholes = useSelector(state => selectBoreholesAt(state, siteId))

  const openForm = boreholeId => navigation.navigate('BoreholeForm', { siteId, boreholeId })
  const add = { label: t('site.add'), onPress: openForm }
  const edit = { icon: 'pencil-outline', label: t('siteForm.edit'), onPress: () => navigation.navigate('SiteForm', { siteId }) }

  const renderBorehole = ({ id, code, bottomDepthM, summary }) => (
    <RecordRow
      key={id}
      title={code}
      description={`${t('site.depth', { depth: units.length(bottomDepthM) })} · ${t('counts.surveys', { count: summary.surveyCount })}`}
      onPress={() => navigation.navigate('Borehole', { boreholeId: id })}
      actions={[{ icon: 'pencil-outline', label: t('common.edit'), onPress: () => openForm(id) }]}
      deletion={{
        title: t('deletion.title', { name: code }),
        text: describeLoss(t, summary),
        onConfirm: () => dispatch(deleteBorehole(id))
      }}
    >
      <Row wrap gap={0.5}>
        {summary.lastSurveyAt && <QualityBadge quality={summary.latestQuality} />}
        <UnfinishedBadge count={summary.unfinishedCount} />
      </Row>
    </RecordRow>
  )

  const header = <ListIntro heading={t('site.boreholes')} notes={site.notes} />
  return (
    <Screen title={site.name} actions={[edit]}>
      {boreholes.length > 0
        ? <RecordList records={boreholes} renderRecord={renderBorehole} header={header} add={add} />
        : <EmptyState icon="arrow-collapse-down" title={t('site.empty')} text={t('site.emptyText')} detail={site.notes} action={add} />}
    </Screen>
  )
}
