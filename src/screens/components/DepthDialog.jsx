import { useTranslation } from 'react-i18next'

import { isReading } from '../../survey'
import { formatDateTime } from '../../tools/dates'
import { Button, Dialog, Section, Text } from '../../ui'
import { useUnits } from '../hooks/useUnits'
import { ReadingFigures } from './ReadingFigures'

/** Everything stored at one depth. With `onRetake(entry)`, each pass can be taken again. */
export function DepthDialog ({ entries, onRetake, onClose }) {
  const { t } = useTranslation()
  const units = useUnits()

  const circumstances = ({ takenAt, tempC, manual, reelDepthM, retakes }) => [
    takenAt && formatDateTime(takenAt),
    tempC !== null && `${tempC.toFixed(1)} °C`,
    manual && t('reading.manual'),
    reelDepthM !== null && t('reading.reelAt', { depth: units.liveLength(reelDepthM) }),
    retakes !== null && t('counts.retakes', { count: retakes })
  ].filter(Boolean).join(' · ')

  function retake (entry) {
    onClose()
    return onRetake(entry)
  }

  return (
    <Dialog title={units.length(entries[0].depthM)} closeLabel={t('common.close')} onClose={onClose}>
      {entries.map(entry => (
        <Section key={entry.pass} title={t('run.pass', { pass: entry.pass })}>
          {isReading(entry) && <ReadingFigures reading={entry} />}
          <Text variant="bodyMedium" tone="muted">
            {isReading(entry) ? circumstances(entry) : [t('reading.skipped'), entry.skipReason].filter(Boolean).join(': ')}
          </Text>
          {onRetake && (
            <Button
              label={t(entries.length > 1 ? 'review.retakePass' : 'run.retake', { pass: entry.pass })}
              onPress={() => retake(entry)}
            />
          )}
        </Section>
      ))}
    </Dialog>
  )
}
