import { useMemo } from 'react'
import { View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../styles'
import { AXES, combinedTilt, isSkip, worstQuality } from '../../../survey'
import { formatSigned } from '../../../tools/numbers'
import { Badge, Row, Stack, Text, TextGrowthLimit } from '../../../ui'
import { QualityBadge } from '../../components/badges'
import { FOLLOW_TOP } from '../../components/RecordList'
import { useUnits } from '../../hooks/useUnits'

const COLUMNS = ['first', 'second', 'checksum', 'combined']
const TILT_FIELDS = { a: 'tiltADeg', b: 'tiltBDeg' }
const HEADINGS = { index: 'headings' }

/** One block a depth, from the top down: a line for each axis, so that every column fits a phone. */
export function ReadingsTable ({ rows, checksums, header, onOpen }) {
  const items = useMemo(() => [HEADINGS, ...rows.filter(row => row[0] || row[180]).reverse()], [rows])
  const checksumAt = useMemo(() => new Map(checksums.points.map(point => [point.index, point])), [checksums])

  return (
    <FlashList
      data={items}
      keyExtractor={item => String(item.index)}
      getItemType={item => item === HEADINGS ? 'headings' : 'depth'}
      stickyHeaderIndices={[0]}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={FOLLOW_TOP}
      renderItem={({ item }) => (
        <TextGrowthLimit value={1.15}>
          {item === HEADINGS
            ? <Headings isEmpty={items.length === 1} />
            : <DepthBlock row={item} checksum={checksumAt.get(item.index)} onOpen={onOpen} />}
        </TextGrowthLimit>
      )}
    />
  )
}

function Headings ({ isEmpty }) {
  const { t } = useTranslation()
  const styles = useStyles(buildStyles)
  if (isEmpty) return <Text tone="muted" style={styles.block}>{t('review.noReadings')}</Text>

  return (
    <Row gap={0} style={styles.headings}>
      <Text variant="labelMedium" tone="muted" style={styles.axis}>(°)</Text>
      {COLUMNS.map(column => (
        <Text key={column} variant="labelMedium" tone="muted" style={styles.cell}>{t(`review.columns.${column}`)}</Text>
      ))}
    </Row>
  )
}

function DepthBlock ({ row, checksum, onOpen }) {
  const { t } = useTranslation()
  const units = useUnits()
  const styles = useStyles(buildStyles)

  const entries = [row[0], row[180]]
  const skip = entries.find(isSkip)
  const hasReading = entries.some(entry => entry && !isSkip(entry))
  const combined = checksum && combinedTilt(row)
  const valuesOn = axis => [...entries.map(entry => entry?.[TILT_FIELDS[axis]]), checksum?.[axis], combined?.[axis]]

  return (
    <TouchableRipple role="button" onPress={() => onOpen(row)} style={styles.block}>
      <Stack gap={0.25}>
        <Row gap={0.5}>
          <Stack fill><Text variant="titleSmall">{units.length(row.depthM)}</Text></Stack>
          {entries.some(entry => entry?.manual) && <Badge label={t('reading.manual')} />}
          {checksum?.outlying.length > 0 && <Badge tone="fair" icon="alert" label="3σ" />}
          {skip ? <Badge label={t('reading.skipped')} /> : <QualityBadge quality={worstQuality(entries)} />}
        </Row>
        {hasReading && AXES.map(axis => (
          <View key={axis} style={styles.line}>
            <Text variant="labelMedium" tone="muted" style={styles.axis}>{axis.toUpperCase()}</Text>
            {valuesOn(axis).map((value, column) => (
              <Text
                key={COLUMNS[column]}
                variant="bodyMedium"
                tone={COLUMNS[column] === 'checksum' && checksum?.outlying.includes(axis) ? 'fair' : 'normal'}
                style={styles.cell}
              >
                {value === undefined ? '—' : formatSigned(value, 4)}
              </Text>
            ))}
          </View>
        ))}
        {Boolean(skip?.skipReason) && <Text variant="bodyMedium" tone="muted">{skip.skipReason}</Text>}
      </Stack>
    </TouchableRipple>
  )
}

const buildStyles = ({ colors, space }) => ({
  headings: { paddingHorizontal: space * 2, paddingVertical: space, backgroundColor: colors.surfaceVariant },
  block: {
    paddingHorizontal: space * 2,
    paddingVertical: space,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant
  },
  line: { flexDirection: 'row', alignItems: 'center' },
  axis: { width: space * 2.5 },
  cell: { flex: 1, textAlign: 'right' }
})
