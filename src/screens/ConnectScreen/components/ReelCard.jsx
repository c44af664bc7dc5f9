import { useTranslation } from 'react-i18next'

import { Facts, Text } from '../../../ui'
import { useLive } from '../../hooks/useLive'
import { useUnits } from '../../hooks/useUnits'
import { InstrumentCard } from './InstrumentCard'

export function ReelCard ({ info, offsetM }) {
  const { t } = useTranslation()
  return (
    <InstrumentCard info={info}>
      <Facts facts={['serial', 'model', 'firmware'].map(field => [t(`instrument.${field}`), info[field]])} />
      <LiveDepth offsetM={offsetM} />
    </InstrumentCard>
  )
}

function LiveDepth ({ offsetM }) {
  const { t } = useTranslation()
  const units = useUnits()
  const encoderM = useLive('encoderM')
  const isLive = encoderM !== null
  return (
    <Text variant="titleLarge" tone={isLive ? 'normal' : 'muted'}>
      {t('connect.liveDepth', { depth: isLive ? units.liveLength(encoderM + offsetM) : '—' })}
    </Text>
  )
}
