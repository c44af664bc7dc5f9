import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectReadingMode } from '../../../store/settings'
import { useStyles } from '../../../styles'
import { Button, Meter, Row, Text, useDoubleTapGuard } from '../../../ui'
import { useLive } from '../../hooks/useLive'
import { useUnits } from '../../hooks/useUnits'

export function RunButtons ({ run, record: { survey }, controls }) {
  const { t } = useTranslation()
  const units = useUnits()
  const styles = useStyles(buildStyles)
  const mode = useSelector(selectReadingMode)
  // The next button appears where the last one was, so the second half of a double tap must find it disabled.
  const { isGuarded, startGuard } = useDoubleTapGuard()

  const { phase, candidate, obstacle, isSaving } = run
  const usesMarks = survey.depthSource === 'marks'

  const button = (label, act, { disabled, kind } = {}) => (
    <Button
      forGloves
      kind={kind}
      label={label}
      style={styles.button}
      disabled={disabled || isGuarded || isSaving}
      onPress={() => {
        startGuard()
        act()
      }}
    />
  )
  const sending = type => () => controls.send({ type })

  if (phase === 'briefing') return <Row>{button(t('run.start', { pass: run.target.pass }), sending('start'))}</Row>

  if (phase === 'deciding') {
    const accept = candidate.reading.quality === 'poor' ? () => controls.ask({ name: 'poor' }) : sending('accept')
    const isDoubtful = candidate.warning || candidate.doubts.length > 0
    return (
      <Row gap={1.5}>
        {button(t('run.retake'), sending('retake'), { kind: isDoubtful && !candidate.warning ? 'primary' : 'secondary' })}
        {button(t(isSaving ? 'run.saving' : 'run.accept'), accept, { kind: isDoubtful ? 'secondary' : 'primary' })}
      </Row>
    )
  }

  if (phase === 'reading') {
    const waitsForSteadiness = usesMarks && mode !== 'tap'
    return (
      <>
        <ReadProgress gaugeName={waitsForSteadiness ? 'stability' : 'windowFullness'} />
        <Row>{button(t('run.reading'), sending('read'), { disabled: true })}</Row>
      </>
    )
  }

  const label = usesMarks ? t('run.confirmAndRead', { depth: units.length(run.targetDepthM) }) : t('run.read')
  return (
    <>
      <Text variant="labelMedium" tone="muted" style={styles.hint}>
        {obstacle ? t(`obstacle.${obstacle}`, { depth: units.length(run.targetDepthM) }) : t(`run.hint.${usesMarks ? 'marks' : mode}`)}
      </Text>
      <Row>{button(label, sending('read'), { disabled: Boolean(obstacle) })}</Row>
    </>
  )
}

function ReadProgress ({ gaugeName }) {
  const { t } = useTranslation()
  const styles = useStyles(buildStyles)
  const progress = useLive('gauges', gauges => Math.min(gauges.windowFullness, gauges[gaugeName]))
  return <Meter label={t('run.reading')} value={progress} style={styles.progress} />
}

const buildStyles = ({ fonts, space }) => ({
  button: { flex: 1 },
  hint: { textAlign: 'center' },
  progress: { marginVertical: (fonts.labelMedium.lineHeight - space) / 2 }
})
