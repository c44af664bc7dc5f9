import { useEffect, useMemo } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectBorehole } from '../../store/boreholes'
import { selectRun } from '../../store/run'
import { TextGrowthLimit } from '../../ui'
import { LeaveGuard } from '../components/LeaveGuard'
import { Screen } from '../components/Screen'
import { Unavailable } from '../components/Unavailable'
import { useSurveyRecord } from '../hooks/useSurveyRecord'
import { LinkMarks } from './components/LinkMarks'
import { PassCard } from './components/PassCard'
import { RunButtons } from './components/RunButtons'
import { RunDialogs } from './components/RunDialogs'
import { WorkingView } from './components/WorkingView'
import { useRunControls } from './useRunControls'

export function SurveyRunScreen ({ route: { params: { boreholeId, surveyId, firstEvent } } }) {
  const code = useSelector(state => selectBorehole(state, boreholeId).code)
  const { held, record } = useSurveyRecord(boreholeId, surveyId)
  // Until this screen's own hold is ready, a record that is in memory may still be evicted.
  if (!held.isReady || !record) return <Screen title={code}><Unavailable held={held} /></Screen>
  return <OpenRun code={code} record={record} firstEvent={firstEvent} />
}

function OpenRun ({ code, record, firstEvent }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const controls = useRunControls(record.survey, firstEvent)
  const run = useSelector(selectRun)

  const isFinished = run?.phase === 'finished' && !run.isSaving
  const { boreholeId, id: surveyId, depthSource } = record.survey
  useEffect(() => {
    if (isFinished) navigation.replace('SurveyReview', { boreholeId, surveyId })
  }, [navigation, isFinished, boreholeId, surveyId])

  // Memoized so that the bar does not render again at each step of the run.
  const { ask } = controls
  const barControls = useMemo(() => ({
    status: <LinkMarks usesReel={depthSource === 'reel'} />,
    actions: [{ icon: 'dots-vertical', label: t('run.menu'), onPress: () => ask({ name: 'menu' }) }]
  }), [t, ask, depthSource])

  if (!run?.target) return <Screen title={code} />

  const parts = { run, record, controls }
  const isBriefing = run.phase === 'briefing'

  return (
    <TextGrowthLimit value={1.2}>
      <Screen
        title={code}
        subtitle={t('run.pass', { pass: run.target.pass })}
        {...barControls}
        footer={<RunButtons {...parts} />}
        scrolls={isBriefing}
      >
        {isBriefing ? <TextGrowthLimit value={2}><PassCard {...parts} /></TextGrowthLimit> : <WorkingView {...parts} />}
      </Screen>
      <RunDialogs {...parts} />
      <LeaveGuard
        isActive={!isBriefing}
        letsThrough={action => action.type === 'REPLACE'}
        title={t('run.leave.title')}
        text={t(run.candidate ? 'run.leave.unaccepted' : 'run.leave.text')}
        label={t('run.leave.confirm')}
        closeLabel={t('run.leave.stay')}
      />
    </TextGrowthLimit>
  )
}
