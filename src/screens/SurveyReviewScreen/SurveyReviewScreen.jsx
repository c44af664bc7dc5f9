import { useCallback, useMemo, useState } from 'react'
import { ScrollView, View } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectBorehole } from '../../store/boreholes'
import { completeSurvey } from '../../store/surveys'
import { useStyles, useTheme } from '../../styles'
import { checksumSpread, hasDepthsToRead, PASSES } from '../../survey'
import { Button, ConfirmDialog, Notice, Row, Segmented, Stack } from '../../ui'
import { SurveyBadges } from '../components/badges'
import { DepthDialog } from '../components/DepthDialog'
import { Screen } from '../components/Screen'
import { SurveyLoader } from '../components/SurveyLoader'
import { useEnterRun } from '../hooks/useEnterRun'
import { NotesDialog } from './components/NotesDialog'
import { ReadingsTable } from './components/ReadingsTable'
import { SurveyCharts } from './components/SurveyCharts'
import { SurveyDetails } from './components/SurveyDetails'
import { Verdict } from './components/Verdict'

export function SurveyReviewScreen ({ route }) {
  const { t } = useTranslation()
  return <SurveyLoader title={t('review.title')} {...route.params} component={Review} />
}

function Review ({ titles, record, previousRows }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const enterRun = useEnterRun('replace')
  const { isTablet } = useTheme()
  const styles = useStyles(buildStyles)
  const [view, setView] = useState('table')
  const [dialog, setDialog] = useState(null)

  const { survey, rows } = record
  const ids = { boreholeId: survey.boreholeId, surveyId: survey.id }
  const isBaseline = useSelector(state => selectBorehole(state, survey.boreholeId).baselineSurveyId === survey.id)
  const checksums = useMemo(() => checksumSpread(rows), [rows])
  const isLocked = survey.status === 'complete'
  const canComplete = !isLocked && checksums.points.length > 0
  const hasWarnings = survey.warningKinds.length > 0
  const reopen = firstEvent => enterRun({ ...ids, firstEvent })
  const close = () => setDialog(null)
  const openDepthDialog = useCallback(row => setDialog({ row }), [])
  const editNotesAction = { icon: 'note-edit-outline', label: t('review.editNotes'), onPress: () => setDialog('notes') }

  const footer = (
    <Row wrap>
      <Button grow kind="secondary" label={t('compare.title')} onPress={() => navigation.navigate('Compare', ids)} />
      <Button grow kind={isLocked ? 'primary' : 'secondary'} label={t('export.title')} onPress={() => navigation.navigate('Export', ids)} />
      {hasDepthsToRead(survey)
        ? <Button grow label={t('borehole.resume')} onPress={reopen} />
        : canComplete && <Button grow label={t('review.complete')} onPress={() => setDialog('complete')} />}
    </Row>
  )

  const views = ['table', 'charts', 'details'].map(value => ({ value, label: t(`review.views.${value}`) }))
  const overview = (
    <Stack gap={1.5} style={styles.overview}>
      {!isLocked && <Verdict record={record} previousRows={previousRows} onRemedy={reopen} />}
      {isLocked && hasWarnings && <Notice tone="fair" text={t('review.completedWithWarning')} />}
      <Row wrap gap={0.5}><SurveyBadges survey={survey} isBaseline={isBaseline} /></Row>
      {!isTablet && <Segmented label={t('review.view')} options={views} value={view} onChange={setView} />}
      {(isTablet || view === 'charts') && <SurveyCharts record={record} checksums={checksums} />}
      {(isTablet || view === 'details') && <SurveyDetails survey={survey} />}
    </Stack>
  )
  const table = header => <ReadingsTable rows={rows} checksums={checksums} header={header} onOpen={openDepthDialog} />

  return (
    <Screen {...titles} actions={[editNotesAction]} footer={footer}>
      <View style={styles.columns}>
        {(isTablet || view !== 'table') && <ScrollView tabIndex={0} style={styles.column}>{overview}</ScrollView>}
        {(isTablet || view === 'table') && <View style={styles.column}>{table(isTablet ? null : overview)}</View>}
      </View>

      {dialog === 'notes' && <NotesDialog survey={survey} onClose={close} />}
      {dialog === 'complete' && (
        <ConfirmDialog
          title={t('review.completeTitle')}
          text={t(hasWarnings ? 'review.completeWithWarningText' : 'review.completeText')}
          label={t('review.complete')}
          onConfirm={() => dispatch(completeSurvey(survey))}
          onClose={close}
        />
      )}
      {dialog?.row && (
        <DepthDialog
          entries={PASSES.map(pass => dialog.row[pass]).filter(Boolean)}
          onRetake={isLocked ? null : ({ pass }) => reopen({ type: 'revisit', pass, index: dialog.row.index })}
          onClose={close}
        />
      )}
    </Screen>
  )
}

const buildStyles = ({ space }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, flexBasis: 0 },
  overview: { padding: space * 2, paddingBottom: space * 1.5 }
})
