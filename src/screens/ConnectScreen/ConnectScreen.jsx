import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { KINDS } from '../../instrument'
import { selectBorehole } from '../../store/boreholes'
import { selectLastPair } from '../../store/instruments'
import { reconnectLastPair, selectLink } from '../../store/link'
import { Button } from '../../ui'
import { DepthSetup } from '../components/DepthSetup'
import { LostNotice, RadioProblemNotice } from '../components/LinkProblems'
import { ProbeDifferences } from '../components/ProbeDifferences'
import { Screen } from '../components/Screen'
import { useEnterRun } from '../hooks/useEnterRun'
import { useHeldRecords } from '../hooks/useHeldRecords'
import { Gate } from './components/Gate'
import { NearbyList } from './components/NearbyList'
import { ProbeCard } from './components/ProbeCard'
import { ReelCard } from './components/ReelCard'
import { RememberedList } from './components/RememberedList'
import { StatusTiles } from './components/StatusTiles'
import { useNearbyDevices } from './useNearbyDevices'
import { useSurveySetup } from './useSurveySetup'

/** With a `boreholeId` it is the way into a run, and ends in the calibration gate. */
export function ConnectScreen ({ route: { params: { boreholeId, surveyId, firstEvent } = {} } }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const enterRun = useEnterRun('replace')
  const link = useSelector(selectLink)
  const lastPair = useSelector(selectLastPair)
  const borehole = useSelector(state => selectBorehole(state, boreholeId))
  const nearby = useNearbyDevices(KINDS.some(kind => link[kind].status !== 'connected'))
  const [{ recordAnyway, ...setup }, changeSetup] = useSurveySetup(boreholeId, surveyId)
  useHeldRecords({ boreholeId })

  const idle = KINDS.filter(kind => ['disconnected', 'scanning'].includes(link[kind].status)).map(kind => lastPair[kind]).filter(Boolean)
  const canReconnect = idle.length > 0 && !link.problem

  const footer = (canReconnect || borehole) && (
    <>
      {canReconnect && (
        <Button
          icon="bluetooth-connect"
          kind={link.probe.status === 'connected' ? 'secondary' : 'primary'}
          label={idle.length > 1 ? t('connect.reconnectPair') : t('connect.reconnectOne', { serial: idle[0].serial })}
          onPress={() => dispatch(reconnectLastPair(nearby))}
        />
      )}
      {borehole && (
        <Gate
          boreholeId={boreholeId}
          surveyId={surveyId}
          recordAnyway={recordAnyway}
          onChange={changeSetup}
          onContinue={() => enterRun({ boreholeId, surveyId, firstEvent, recordAnyway, setup })}
        />
      )}
    </>
  )

  return (
    <Screen title={t('connect.title')} subtitle={borehole?.code} footer={footer} scrolls>
      <StatusTiles />
      {link.problem ? <RadioProblemNotice problem={link.problem} /> : <NearbyList devices={nearby} />}
      {!link.problem && <LostNotice kinds={KINDS} />}
      {borehole && !surveyId && <ProbeDifferences boreholeId={boreholeId} setup={setup} onChange={changeSetup} />}
      {link.probe.info && <ProbeCard info={link.probe.info} />}
      {link.reel.info && <ReelCard info={link.reel.info} offsetM={setup.depthReference?.offsetM ?? 0} />}
      {borehole && link.probe.info && <DepthSetup setup={setup} bottomDepthM={borehole.bottomDepthM} onChange={changeSetup} />}
      {idle.length > 0 && <RememberedList instruments={idle} />}
    </Screen>
  )
}
