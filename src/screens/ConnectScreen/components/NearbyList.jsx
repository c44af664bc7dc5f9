import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { KINDS } from '../../../instrument'
import { connectDevice, selectLink } from '../../../store/link'
import { formatSigned } from '../../../tools/numbers'
import { Card, Icon, ListRow, Notice, Row, Section, Spinner, Text } from '../../../ui'
import { KIND_ICONS } from './InstrumentCard'

const ADVISE_AFTER_MS = 4000
const SIGNAL_BARS_DBM = [-85, -72, -60]

export function NearbyList ({ devices }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const link = useSelector(selectLink)
  const [tapped, setTapped] = useState({})

  const isComplete = KINDS.every(kind => link[kind].status === 'connected')
  if (isComplete && devices.length === 0) return null

  function stateOf ({ id, kind }) {
    if (link[kind].status === 'connected' && link[kind].info.deviceId === id) return 'connected'
    return link[kind].status === 'connecting' && tapped[kind] === id ? 'connecting' : 'free'
  }

  function connect (device) {
    setTapped({ ...tapped, [device.kind]: device.id })
    dispatch(connectDevice(device))
  }

  return (
    <Section title={t('connect.nearby')} aside={!isComplete && <Spinner label={t('linkStatus.scanning')} />}>
      {devices.length === 0 && <EmptyScan />}
      {devices.length > 0 && (
        <Card flush>
          {devices.map(device => <DeviceRow key={device.id} device={device} state={stateOf(device)} onPress={() => connect(device)} />)}
        </Card>
      )}
      {KINDS.filter(kind => link[kind].error && link[kind].status !== 'lost').map(kind => (
        <Notice
          key={kind}
          isUrgent
          tone="poor"
          title={t(`connect.failed.${kind}`)}
          text={t([`connect.failed.${link[kind].error}`, 'connect.failed.connect-failed'])}
        />
      ))}
    </Section>
  )
}

function DeviceRow ({ device: { kind, name, rssi }, state, onPress }) {
  const { t } = useTranslation()
  const bars = SIGNAL_BARS_DBM.filter(level => rssi >= level).length || 'outline'
  const [text, icon] = {
    connected: [t('connect.inUse'), 'check'],
    connecting: [t('connect.pairing'), 'dots-horizontal'],
    free: rssi === null ? [t('connect.notHeard'), 'signal-off'] : [`${formatSigned(rssi, 0)} dBm`, `signal-cellular-${bars}`]
  }[state]

  return (
    <ListRow
      icon={KIND_ICONS[kind]}
      title={name || t('connect.unnamed')}
      description={t(`kind.${kind}`)}
      onPress={state === 'free' ? onPress : undefined}
      aside={<Row gap={0.5}><Text variant="bodyMedium" tone="muted">{text}</Text><Icon name={icon} tone="info" /></Row>}
    />
  )
}

function EmptyScan () {
  const { t } = useTranslation()
  const [hasWaited, setWaited] = useState(false)

  useEffect(() => {
    const timer = setTimeout(() => setWaited(true), ADVISE_AFTER_MS)
    return () => clearTimeout(timer)
  }, [])

  return hasWaited
    ? <Notice title={t('connect.nothingFound')} text={t('connect.nothingFoundText')} />
    : <Text tone="muted">{t('connect.looking')}</Text>
}
