import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { KINDS } from '../../../instrument'
import { selectLink } from '../../../store/link'
import { useStyles, useTheme } from '../../../styles'
import { Icon, Row, Stack, Text } from '../../../ui'

const LOOKS = {
  disconnected: { icon: 'bluetooth-off', tone: 'plain' },
  scanning: { icon: 'bluetooth-audio', tone: 'plain' },
  connecting: { icon: 'bluetooth-transfer', tone: 'plain' },
  connected: { icon: 'check-circle', tone: 'info' },
  lost: { icon: 'alert', tone: 'poor' }
}

export function StatusTiles () {
  const { t } = useTranslation()
  const { tones } = useTheme()
  const styles = useStyles(buildStyles)
  const link = useSelector(selectLink)

  return (
    <Row wrap>
      {KINDS.map(kind => {
        const { status } = link[kind]
        const { icon, tone } = LOOKS[status]
        return (
          <Row key={kind} accessible role="status" style={[styles.tile, { backgroundColor: tones[tone].ground }]}>
            <Icon name={icon} tone={tone} />
            <Stack gap={0}>
              <Text variant="bodySmall" tone={tone}>{t(`kind.${kind}`)}</Text>
              <Text variant="titleSmall" tone={tone}>{t(`linkStatus.${status}`)}</Text>
            </Stack>
          </Row>
        )
      })}
    </Row>
  )
}

const buildStyles = ({ radius, space }) => ({
  tile: { flexGrow: 1, minWidth: '48%', borderRadius: radius, padding: space * 1.25 }
})
