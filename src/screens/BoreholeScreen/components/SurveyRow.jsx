import { memo } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { deleteSurvey } from '../../../store/surveys'
import { hasDepthsToRead, isFullyExported } from '../../../survey'
import { formatDateTime } from '../../../tools/dates'
import { Row } from '../../../ui'
import { SurveyBadges } from '../../components/badges'
import { RecordRow } from '../../components/RecordRow'
import { useEnterRun } from '../../hooks/useEnterRun'

export const SurveyRow = memo(function SurveyRow ({ survey, isBaseline, onSetBaseline }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const enterRun = useEnterRun('navigate')

  const ids = { boreholeId: survey.boreholeId, surveyId: survey.id }
  const date = formatDateTime(survey.startedAt)
  const isExported = isFullyExported(survey)
  const exportLabel = t(isExported ? 'borehole.exported' : 'borehole.notExported')
  const canBeBaseline = survey.status === 'complete' && !isBaseline

  return (
    <RecordRow
      title={date}
      description={[survey.probeSerial, survey.operator, exportLabel].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('SurveyReview', ids)}
      actions={[
        { icon: 'export-variant', label: t('export.title'), onPress: () => navigation.navigate('Export', ids) },
        hasDepthsToRead(survey) && { icon: 'play-outline', label: t('borehole.resume'), onPress: () => enterRun(ids) },
        canBeBaseline && { icon: 'flag-outline', label: t('borehole.setBaseline'), onPress: () => onSetBaseline(survey) }
      ]}
      deletion={{
        title: t('deletion.surveyTitle', { date }),
        text: [
          isBaseline && t('deletion.isBaseline'),
          t(isExported ? 'deletion.surveyExported' : 'deletion.surveyUnexported'),
          t('deletion.final')
        ].filter(Boolean).join(' '),
        onConfirm: () => dispatch(deleteSurvey(survey))
      }}
    >
      <Row wrap gap={0.5}><SurveyBadges survey={survey} isBaseline={isBaseline} /></Row>
    </RecordRow>
  )
})
