import { useTranslation } from 'react-i18next'

import { Row, Text } from '../../ui'
import { QualityBadge } from './badges'
import { Tilts } from './Tilts'

/** A reading's quality, σ, samples kept and both tilts. One imported from GKN has only the tilts. */
export function ReadingFigures ({ reading }) {
  const { t } = useTranslation()
  const { quality, stdA, stdB, sampleCount, rejectedCount } = reading
  return (
    <>
      <Row wrap spread gap={0.5}>
        <QualityBadge quality={quality} />
        {quality && <Text variant="bodyMedium">σ {Math.max(stdA, stdB).toFixed(4)}°</Text>}
        {quality && <Text variant="bodyMedium">{t('reading.kept', { kept: sampleCount - rejectedCount, total: sampleCount })}</Text>}
      </Row>
      <Tilts of={reading} />
    </>
  )
}
