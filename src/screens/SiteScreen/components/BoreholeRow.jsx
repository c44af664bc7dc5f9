import { memo } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { deleteBorehole } from '../../../store/boreholes'
import { Row } from '../../../ui'
import { QualityBadge, UnfinishedBadge } from '../../components/badges'
import { RecordRow } from '../../components/RecordRow'
import { describeLoss } from '../../components/wording'
import { useUnits } from '../../hooks/useUnits'

export const BoreholeRow = memo(function BoreholeRow ({ borehole: { id: boreholeId, siteId, code, bottomDepthM, summary } }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const units = useUnits()
  const openForm = () => navigation.navigate('BoreholeForm', { siteId, boreholeId })

  return (
    <RecordRow
      title={code}
      description={`${t('site.depth', { depth: units.length(bottomDepthM) })} · ${t('counts.surveys', { count: summary.surveyCount })}`}
      onPress={() => navigation.navigate('Borehole', { boreholeId })}
      actions={[{ icon: 'pencil-outline', label: t('common.edit'), onPress: openForm }]}
      deletion={{
        title: t('deletion.title', { name: code }),
        text: describeLoss(t, summary),
        onConfirm: () => dispatch(deleteBorehole(boreholeId))
      }}
    >
      <Row wrap gap={0.5}>
        {summary.lastSurveyAt && <QualityBadge quality={summary.latestQuality} />}
        <UnfinishedBadge count={summary.unfinishedCount} />
      </Row>
    </RecordRow>
  )
})
