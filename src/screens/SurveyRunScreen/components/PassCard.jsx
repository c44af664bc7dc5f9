import { useTranslation } from 'react-i18next'

import { isReading } from '../../../survey'
import { Button, Card, Icon, Row, Section, Stack, Text } from '../../../ui'
import { CalibrationBadge } from '../../components/badges'
import { DepthSetup } from '../../components/DepthSetup'
import { LastZeroCheck } from '../../components/LastZeroCheck'
import { WarmUp } from '../../components/liveReadouts'
import { ProbeDiagram } from '../../components/ProbeDiagram'
import { ProbeDifferences } from '../../components/ProbeDifferences'
import { useLive } from '../../hooks/useLive'
import { useUnits } from '../../hooks/useUnits'
import { ModeChoice } from './ModeChoice'
import { RecalibrationNotice } from './RecalibrationNotice'
import { RunInterruption } from './RunInterruption'

/** Shown whenever the probe has to go in: before each pass, on resuming, and for a re-take in the other pass. */
export function PassCard ({ run, record: { survey, rows }, controls }) {
  const { t } = useTranslation()
  const units = useUnits()
  const { pass } = run.target
  const purpose = run.isRevisit ? 'retake' : rows.some(row => isReading(row[pass])) ? 'resume' : 'start'

  return (
    <>
      <RunInterruption run={run} survey={survey} controls={controls} />
      {survey.status === 'draft'
        ? <ProbeDifferences boreholeId={survey.boreholeId} setup={survey} onChange={controls.amend} />
        : <RecalibrationNotice survey={survey} />}

      <Card>
        <Row gap={2}>
          <ProbeDiagram pass={pass} />
          <Stack fill gap={0.25}>
            <Text variant="titleLarge">{t([`passCard.${purpose}${pass}`, `passCard.${purpose}`], { pass })}</Text>
            <Text>{t(`passCard.wheels${pass}`, { a0: survey.a0AzimuthDeg, opposite: (survey.a0AzimuthDeg + 180) % 360 })}</Text>
          </Stack>
        </Row>
        <Row gap={1.5}>
          <Icon name="arrow-collapse-down" />
          <Stack fill gap={0}>
            <Text variant="titleMedium">
              {t(run.target.index === 0 ? 'passCard.lowerToBottom' : 'passCard.lower', { depth: units.length(run.targetDepthM) })}
            </Text>
            {survey.depthSource === 'reel' && <ReelNow />}
          </Stack>
        </Row>
        <WarmUp />
        {survey.calibrationFlag !== 'ok' && <Row><CalibrationBadge flag={survey.calibrationFlag} /></Row>}
        <LastZeroCheck serial={survey.probeSerial} />
      </Card>
      {run.isRevisit && <Button kind="outlined" label={t('run.keep')} onPress={() => controls.send({ type: 'keep' })} />}

      <Section title={t('mode.title')}><ModeChoice /></Section>
      <DepthSetup setup={survey} bottomDepthM={survey.bottomDepthM} onChange={controls.amend} />
      {!run.isRevisit && <Button kind="outlined" label={t('blockage.title')} onPress={() => controls.ask({ name: 'blockage' })} />}
    </>
  )
}

function ReelNow () {
  const { t } = useTranslation()
  const units = useUnits()
  const depthM = useLive('gauges', gauges => gauges.reelDepthM)
  return <Text variant="bodyMedium" tone="muted">{t('passCard.reelNow', { depth: depthM === null ? '—' : units.liveLength(depthM) })}</Text>
}
