import { memo, useMemo } from 'react'
import { Text as NativeText, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../styles'
import { AXES, combinedTilt, isSkip, worstQuality } from '../../../survey'
import { formatSigned } from '../../../tools/numbers'
import { Badge, Row, Text, TextGrowthLimit } from '../../../ui'
import { QualityBadge } from '../../components/badges'
import { FOLLOW_TOP } from '../../components/RecordList'
import { useUnits } from '../../hooks/useUnits'

const COLUMNS = ['first', 'second', 'checksum', 'combined']
const TILT_FIELDS = { a: 'tiltADeg', b: 'tiltBDeg' }
const MAX_FONT_SCALE = 1.15
const HEADINGS = { index: 'headings' }

// Each row mounted off screen delays the first paint.
const DRAW_DISTANCE = 120

// One batch fills a phone's screen. FlashList's default batch of 2 rows needs a layout pass for each pair.
const LIST_OVERRIDES = { initialDrawBatchSize: 9 }

/** One block a depth, from the top down: a line for each axis, so that every column fits a phone. */
export function ReadingsTable ({ rows, checksums, header, onOpen }) {
  const items = useMemo(() => [HEADINGS, ...rows.filter(row => row[0] || row[180]).reverse()], [rows])
  const checksumAt = useMemo(() => new Map(checksums.points.map(point => [point.index, point])), [checksums])

  return (
    <FlashList
      data={items}
      keyExtractor={item => String(item.index)}
      getItemType={item => item === HEADINGS ? 'headings' : 'depth'}
      drawDistance={DRAW_DISTANCE}
      overrideProps={LIST_OVERRIDES}
      stickyHeaderIndices={[0]}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={FOLLOW_TOP}
      renderItem={({ item }) => (
        <TextGrowthLimit value={MAX_FONT_SCALE}>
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
        <Text key={column} variant="labelMedium" tone="muted" maxFontSizeMultiplier={1} style={styles.heading}>
          {t(`review.columns.${column}`)}
        </Text>
      ))}
    </Row>
  )
}

const DepthBlock = memo(function DepthBlock ({ row, checksum, onOpen }) {
  const { t } = useTranslation()
  const units = useUnits()
  const styles = useStyles(buildStyles)

  const entries = [row[0], row[180]]
  const skip = entries.find(isSkip)
  const hasReading = entries.some(entry => entry && !isSkip(entry))

  return (
    <TouchableRipple role="button" onPress={() => onOpen(row)} style={styles.block}>
      <>
        <View style={styles.summary}>
          <Text variant="titleSmall" style={styles.depth}>{units.length(row.depthM)}</Text>
          {entries.some(entry => entry?.manual) && <Badge label={t('reading.manual')} />}
          {checksum?.outlying.length > 0 && <Badge tone="fair" icon="alert" label="3σ" />}
          {skip ? <Badge label={t('reading.skipped')} /> : <QualityBadge quality={worstQuality(entries)} />}
        </View>
        {hasReading && AXES.map(axis => <AxisLine key={axis} axis={axis} row={row} checksum={checksum} />)}
        {Boolean(skip?.skipReason) && <Text variant="bodyMedium" tone="muted">{skip.skipReason}</Text>}
      </>
    </TouchableRipple>
  )
})

// The cells are most of the screen's elements, so they use React Native's Text directly.
function AxisLine ({ axis, row, checksum }) {
  const styles = useStyles(buildStyles)
  const renderCell = (text, style) => <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={style}>{text}</NativeText>
  const renderAngle = (degrees, style = styles.angle) => renderCell(degrees === undefined ? '—' : formatSigned(degrees, 4), style)

  return (
    <View style={styles.line}>
      {renderCell(axis.toUpperCase(), styles.axis)}
      {renderAngle(row[0]?.[TILT_FIELDS[axis]])}
      {renderAngle(row[180]?.[TILT_FIELDS[axis]])}
      {renderAngle(checksum?.[axis], checksum?.outlying.includes(axis) ? [styles.angle, styles.outlier] : styles.angle)}
      {renderAngle(checksum && combinedTilt(row)[axis])}
    </View>
  )
}

const buildStyles = ({ colors, fonts, space, tones }) => ({
  headings: { paddingHorizontal: space * 2, paddingVertical: space, backgroundColor: colors.surfaceVariant },
  block: {
    gap: space / 4,
    paddingHorizontal: space * 2,
    paddingVertical: space,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space / 2 },
  depth: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  axis: { ...fonts.labelMedium, color: colors.onSurfaceVariant, width: space * 2.5 },
  heading: { flex: 1, textAlign: 'right' },
  angle: { ...fonts.bodyMedium, color: colors.onSurface, flex: 1, textAlign: 'right' },
  outlier: { color: tones.fair.ink }
})
