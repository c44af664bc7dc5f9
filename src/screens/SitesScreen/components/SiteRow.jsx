import { memo } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { deleteSite } from '../../../store/sites'
import { formatDate } from '../../../tools/dates'
import { Row } from '../../../ui'
import { UnfinishedBadge } from '../../components/badges'
import { RecordRow } from '../../components/RecordRow'
import { describeLoss } from '../../components/wording'

/** Takes the fields of a `selectSiteList` item as separate props, because that selector creates new items on every change. */
export const SiteRow = memo(function SiteRow (site) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()

  return (
    <RecordRow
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
})
