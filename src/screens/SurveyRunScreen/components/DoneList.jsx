import { memo } from 'react'
import { TouchableRipple } from 'react-native-paper'
import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../styles'
import { isReading } from '../../../survey'
import { formatAngle } from '../../../tools/numbers'
import { Badge, Row, Stack, Text } from '../../../ui'
import { QualityBadge } from '../../components/badges'
import { FOLLOW_TOP } from '../../components/RecordList'
import { useUnits } from '../../hooks/useUnits'

// Every mounted row moves when a reading is added, so only about two are kept off screen.
const DRAW_DISTANCE = 100

/** The depths done in this pass, newest first, and then those of the other pass. */
export const DoneList = memo(function DoneList ({ rows, pass, onAsk }) {
  const { t } = useTranslation()
  const styles = useStyles(buildStyles)

  const otherPass = 180 - pass
  const [own, other] = [pass, otherPass].map(each => rows.map(row => row[each]).filter(Boolean).reverse())
  const items = other.some(isReading) ? [...own, { heading: t('run.pass', { pass: otherPass }) }, ...other] : own

  if (items.length === 0) return <Text variant="bodyMedium" tone="muted" style={styles.empty}>{t('run.noneDone')}</Text>

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.heading ?? `${item.pass}:${item.depthM}`}
      getItemType={item => item.heading ? 'heading' : 'entry'}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={FOLLOW_TOP}
      renderItem={({ item }) => item.heading
        ? <Text variant="labelMedium" tone="info" style={styles.heading}>{item.heading}</Text>
        : <DoneRow entry={item} onAsk={onAsk} />}
    />
  )
})

const DoneRow = memo(function DoneRow ({ entry, onAsk }) {
  const { t } = useTranslation()
  const units = useUnits()
  const styles = useStyles(buildStyles)
  const marks = [entry.manual && t('reading.manual'), entry.retakes > 0 && t('counts.retakes', { count: entry.retakes })].filter(Boolean)

  return (
    <TouchableRipple role="button" onPress={() => onAsk({ name: 'entry', entry })}>
      <Row style={styles.row}>
        <Text variant="titleSmall" style={styles.depth}>{units.length(entry.depthM)}</Text>
        <Stack fill gap={0}>
          <Text variant="bodyMedium" numberOfLines={2}>
            {isReading(entry) ? `${formatAngle(entry.tiltADeg)}  ${formatAngle(entry.tiltBDeg)}` : entry.skipReason}
          </Text>
          {marks.length > 0 && <Text variant="labelSmall" tone="muted">{marks.join(' · ')}</Text>}
        </Stack>
        {isReading(entry) ? <QualityBadge quality={entry.quality} /> : <Badge label={t('reading.skipped')} />}
      </Row>
    </TouchableRipple>
  )
})

const buildStyles = ({ colors, space, touchSize }) => ({
  row: { minHeight: touchSize, paddingHorizontal: space * 2, borderBottomWidth: 1, borderColor: colors.outlineVariant },
  depth: { minWidth: space * 7 },
  heading: { paddingHorizontal: space * 2, paddingTop: space },
  empty: { flexShrink: 1, overflow: 'hidden', paddingHorizontal: space * 2, lineHeight: touchSize, textAlign: 'center' }
})
