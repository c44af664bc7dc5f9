import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { disconnectInstrument, forgetInstrument } from '../../../store/link'
import { Button, Card, Row, Section } from '../../../ui'

export const KIND_ICONS = { probe: 'angle-acute', reel: 'tape-measure' }

export function InstrumentCard ({ info, children }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const button = (name, thunk) => (
    <Button
      grow
      kind="quiet"
      label={t(`connect.${name}`)}
      accessibilityLabel={`${t(`connect.${name}`)} ${info.serial}`}
      onPress={() => dispatch(thunk)}
    />
  )

  return (
    <Section title={t(`kind.${info.kind}`)}>
      <Card>
        {children}
        <Row wrap>{button('disconnect', disconnectInstrument(info.kind))}{button('forget', forgetInstrument(info))}</Row>
      </Card>
    </Section>
  )
}
