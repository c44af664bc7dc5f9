import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { instrumentId, selectZeroChecks } from '../../store/instruments'
import { formatAngle } from '../../tools/numbers'
import { Button, Card, Meter, Notice, Row, Stack, Text } from '../../ui'
import { LostNotice } from '../components/LinkProblems'
import { LiveTilt } from '../components/liveReadouts'
import { ProbeDiagram } from '../components/ProbeDiagram'
import { Screen } from '../components/Screen'
import { Unavailable } from '../components/Unavailable'
import { useHeldRecords } from '../hooks/useHeldRecords'
import { useLive } from '../hooks/useLive'
import { CheckHistory } from './components/CheckHistory'
import { CheckResult } from './components/CheckResult'
import { useZeroCheck } from './useZeroCheck'

export function ZeroCheckScreen ({ navigation, route: { params: { serial } } }) {
  const { t } = useTranslation()
  const probeId = instrumentId({ kind: 'probe', serial })
  const held = useHeldRecords({ probeId })
  const history = useSelector(state => selectZeroChecks(state, probeId))
  const isStreaming = useLive('recentSamples', samples => samples.length > 0)
  const { step, first, check, trouble, stability, read, restart } = useZeroCheck(probeId, history)

  if (!held.isReady) return <Screen title={t('zeroCheck.title')} subtitle={serial}><Unavailable held={held} /></Screen>

  const isReading = stability !== null
  const footer = (
    <>
      {!isStreaming && !check && <Text variant="labelMedium" tone="muted">{t('obstacle.no-stream')}</Text>}
      <Row wrap>
        {step !== 'first' && (
          <Button grow forGloves kind="secondary" label={t('zeroCheck.restart')} disabled={isReading} onPress={restart} />
        )}
        {check
          ? <Button grow forGloves label={t('common.done')} onPress={navigation.goBack} />
          : <Button grow forGloves label={t(isReading ? 'run.reading' : 'run.read')} disabled={isReading || !isStreaming} onPress={read} />}
      </Row>
    </>
  )

  return (
    <Screen title={t('zeroCheck.title')} subtitle={serial} footer={footer} scrolls>
      <LostNotice kinds={['probe']} />
      {trouble === 'not-turned' && <Notice isUrgent tone="fair" title={t('warning.not-turned.title')} text={t('zeroCheck.notTurned')} />}
      {trouble && trouble !== 'not-turned' && <Notice isUrgent tone="fair" title={t('voided.title')} text={t(`voided.${trouble}`)} />}
      {check
        ? <CheckResult check={check} />
        : (
            <Card>
              <Row gap={2}>
                <ProbeDiagram pass={first ? 180 : 0} />
                <Stack fill gap={0.25}>
                  <Text variant="labelMedium" tone="muted">{t(`zeroCheck.${step}.step`)}</Text>
                  <Text variant="titleLarge">{t(`zeroCheck.${step}.title`)}</Text>
                </Stack>
              </Row>
              <Text>{t(`zeroCheck.${step}.text`)}</Text>
              <LiveTilt />
              <Meter label={t('run.stability')} value={stability ?? 0} />
              {first && (
                <Text variant="bodyMedium" tone="muted">
                  {t('zeroCheck.firstReading', { a: formatAngle(first.tiltADeg), b: formatAngle(first.tiltBDeg) })}
                </Text>
              )}
            </Card>
          )}
      <CheckHistory history={history} />
      <Text variant="bodySmall" tone="muted">{t('zeroCheck.limits')}</Text>
    </Screen>
  )
}
