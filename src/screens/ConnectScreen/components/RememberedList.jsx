import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { forgetInstrument } from '../../../store/link'
import { formatDate } from '../../../tools/dates'
import { Button, Card, ListRow, Section } from '../../../ui'
import { KIND_ICONS } from './InstrumentCard'

export function RememberedList ({ instruments }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  return (
    <Section title={t('connect.remembered')}>
      <Card flush>
        {instruments.map(instrument => (
          <ListRow
            key={instrument.id}
            icon={KIND_ICONS[instrument.kind]}
            title={instrument.serial}
            description={t('connect.lastUsed', { date: formatDate(instrument.lastSeenAt) })}
            control={(
              <Button
                kind="quiet"
                label={t('connect.forget')}
                accessibilityLabel={`${t('connect.forget')} ${instrument.serial}`}
                onPress={() => dispatch(forgetInstrument(instrument))}
              />
            )}
          />
        ))}
      </Card>
    </Section>
  )
}
