import { ScrollView, View } from 'react-native'
import { useTranslation } from 'react-i18next'

import { useStyles, useTheme } from '../../../styles'
import { Meter, Notice, Row, Stack, Text } from '../../../ui'
import { LiveTilt } from '../../components/liveReadouts'
import { useUnits } from '../../hooks/useUnits'
import { DepthGauge } from './DepthGauge'
import { DoneList } from './DoneList'
import { ReadingCard } from './ReadingCard'
import { RunInterruption } from './RunInterruption'
import { StabilityBar, TiltTrace } from './signalViews'
import { WarningNotice } from './WarningNotice'

/** Live readouts above, the depths done in between, and the reading on offer under the thumb. */
export function WorkingView ({ run, record: { survey, rows }, controls }) {
  const { t } = useTranslation()
  const units = useUnits()
  const { isShort, isTablet } = useTheme()
  const styles = useStyles(buildStyles)

  const { candidate, target: { pass } } = run
  const doneCount = rows.filter(row => row[pass]).length
  const list = <DoneList rows={rows} pass={pass} onAsk={controls.ask} />
  // A small phone has room for a warning or for the live signal, and with a reading on offer the warning matters more.
  const showsSignal = isTablet || !isShort || !candidate?.warning

  return (
    <View style={styles.columns}>
      <View style={styles.main}>
        <Stack gap={isShort ? 0.75 : 1.5} style={styles.readouts}>
          <Row gap={1.5}>
            <Meter label={t('run.progress')} value={doneCount / rows.length} style={styles.progress} />
            <Text variant="labelMedium" tone="muted">{t('run.done', { done: doneCount, total: rows.length })}</Text>
          </Row>
          <DepthGauge targetM={run.targetDepthM} survey={survey} />
          {showsSignal && <><LiveTilt variant="headlineSmall" /><TiltTrace /><StabilityBar obstacle={run.obstacle} /></>}
        </Stack>

        <Stack fill>{!isTablet && list}</Stack>

        <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
          <RunInterruption run={run} survey={survey} controls={controls} />
          {run.voided && <Notice isUrgent tone="fair" title={t('voided.title')} text={t(`voided.${run.voided}`)} />}
          {run.isRevisit && !candidate && (
            <Notice
              icon="backup-restore"
              text={t('run.retaking', { depth: units.length(run.targetDepthM) })}
              actions={[{ label: t('run.keep'), kind: 'outlined', onPress: () => controls.send({ type: 'keep' }) }]}
            />
          )}
          {candidate?.warning && <WarningNotice candidate={candidate} survey={survey} controls={controls} />}
          {candidate && <ReadingCard candidate={candidate} />}
        </ScrollView>
      </View>
      {isTablet && <View style={styles.side}>{list}</View>}
    </View>
  )
}

const buildStyles = ({ colors, isShort, space }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  side: { width: '45%', borderLeftWidth: 1, borderColor: colors.outlineVariant },
  readouts: {
    paddingHorizontal: space * 2,
    paddingVertical: isShort ? space : space * 1.75,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant
  },
  progress: { flex: 1, height: space * 0.75 },
  panel: { flexGrow: 0, flexShrink: 1 },
  panelContent: { gap: space * 0.75, paddingHorizontal: space, paddingVertical: space * 0.75 }
})
