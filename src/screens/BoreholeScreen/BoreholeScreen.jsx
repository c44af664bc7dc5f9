import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { chooseBaseline, selectBorehole } from '../../store/boreholes'
import { selectSite } from '../../store/sites'
import { selectSurveysOf } from '../../store/surveys'
import { hasDepthsToRead } from '../../survey'
import { Button, EmptyState, Row, Text } from '../../ui'
import { ListIntro } from '../components/ListIntro'
import { RecordList } from '../components/RecordList'
import { Screen } from '../components/Screen'
import { Unavailable } from '../components/Unavailable'
import { describeGeometry } from '../components/wording'
import { useEnterRun } from '../hooks/useEnterRun'
import { useHeldRecords } from '../hooks/useHeldRecords'
import { useUnits } from '../hooks/useUnits'
import { ReplaceBaselineDialog } from './components/ReplaceBaselineDialog'
import { SurveyRow } from './components/SurveyRow'

export function BoreholeScreen ({ navigation, route: { params: { boreholeId } } }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const units = useUnits()
  const enterRun = useEnterRun('navigate')
  const held = useHeldRecords({ boreholeId })
  const borehole = useSelector(state => selectBorehole(state, boreholeId))
  const site = useSelector(state => selectSite(state, borehole.siteId))
  const surveys = useSelector(state => selectSurveysOf(state, boreholeId))
  const [proposedBaseline, setProposedBaseline] = useState(null)

  const baseline = surveys.find(survey => survey.id === borehole.baselineSurveyId)
  const requestBaseline = useCallback(
    survey => borehole.baselineSurveyId ? setProposedBaseline(survey) : dispatch(chooseBaseline(survey)),
    [dispatch, borehole.baselineSurveyId]
  )

  // Once a later survey has been finished, an abandoned one is resumed from its own menu.
  const latest = surveys.find(survey => survey.status !== 'draft')
  const resumable = [latest, surveys[0]].find(survey => survey && hasDepthsToRead(survey))

  const importing = { icon: 'tray-arrow-down', label: t('import.title'), onPress: () => navigation.navigate('Import', { boreholeId }) }
  const edit = {
    icon: 'pencil-outline',
    label: t('boreholeForm.edit'),
    onPress: () => navigation.navigate('BoreholeForm', { siteId: site.id, boreholeId })
  }

  const footer = held.isReady && (
    <Row wrap>
      <Button grow kind={resumable ? 'secondary' : 'primary'} label={t('borehole.start')} onPress={() => enterRun({ boreholeId })} />
      {resumable && <Button grow label={t('borehole.resume')} onPress={() => enterRun({ boreholeId, surveyId: resumable.id })} />}
    </Row>
  )

  const geometry = describeGeometry(t, units, borehole)
  const header = (
    <ListIntro heading={t('borehole.surveys')} action={importing} notes={borehole.notes}>
      <Text variant="labelLarge">{t('borehole.casing', { geometry, azimuth: borehole.a0AzimuthDeg })}</Text>
    </ListIntro>
  )
  const renderSurvey = survey => (
    <SurveyRow key={survey.id} survey={survey} isBaseline={survey === baseline} onSetBaseline={requestBaseline} />
  )

  return (
    <Screen title={borehole.code} subtitle={site.name} actions={[edit]} footer={footer}>
      {!held.isReady && <Unavailable held={held} />}
      {held.isReady && surveys.length > 0 && <RecordList records={surveys} renderRecord={renderSurvey} header={header} />}
      {held.isReady && surveys.length === 0 && (
        <EmptyState
          icon="chart-bell-curve-cumulative"
          title={t('borehole.empty')}
          text={t('borehole.emptyText', { geometry })}
          detail={borehole.notes}
          action={{ ...importing, kind: 'outlined' }}
        />
      )}
      {proposedBaseline && (
        <ReplaceBaselineDialog baseline={baseline} replacement={proposedBaseline} onClose={() => setProposedBaseline(null)} />
      )}
    </Screen>
  )
}
