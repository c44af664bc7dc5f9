import { useTranslation } from 'react-i18next'

import { useStyles, useTheme } from '../../../styles'
import { AXES, HIGH_CHECKSUM_DEG } from '../../../survey'
import { formatAngle } from '../../../tools/numbers'
import { Stack, Text } from '../../../ui'
import { ReadingFigures } from '../../components/ReadingFigures'

export function ReadingCard ({ candidate: { reading, checksum, change, doubts, warning } }) {
  const { t } = useTranslation()
  const { tones } = useTheme()
  const styles = useStyles(buildStyles)
  const angles = ({ a, b }) => ({ a: formatAngle(a, 3), b: formatAngle(b, 3) })
  const isChecksumUnusual = warning || (checksum && AXES.some(axis => Math.abs(checksum[axis]) > HIGH_CHECKSUM_DEG))

  return (
    <Stack gap={0.25} role="group" aria-label={t('reading.onOffer')} style={[styles.card, { borderColor: tones[reading.quality].ink }]}>
      <ReadingFigures reading={reading} />
      {checksum && (
        <Text variant="bodyMedium" tone={isChecksumUnusual ? 'fair' : 'muted'}>
          {t(isChecksumUnusual ? 'reading.oddChecksum' : 'reading.checksum', angles(checksum))}
        </Text>
      )}
      {change && <Text variant="bodyMedium" tone="muted">{t('reading.change', angles(change))}</Text>}
      {doubts.length > 0 && (
        <Text variant="labelMedium" tone={reading.quality === 'poor' ? 'poor' : 'fair'}>
          {[...doubts.map(doubt => t(`reading.doubt.${doubt}`)), t('reading.suggestRetake')].join(' ')}
        </Text>
      )}
    </Stack>
  )
}

const buildStyles = ({ colors, radius, space }) => ({
  card: { paddingVertical: space, paddingHorizontal: space * 1.25, borderWidth: 2, borderRadius: radius, backgroundColor: colors.surface }
})
