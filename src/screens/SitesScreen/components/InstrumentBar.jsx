import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { KINDS } from '../../../instrument'
import { selectLink } from '../../../store/link'
import { Button, Row, Stack, Text } from '../../../ui'

const STATUS_TONES = { connected: 'normal', lost: 'poor' }

export function InstrumentBar () {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const link = useSelector(selectLink)

  return (
    <Row>
      <Stack fill gap={0}>
        {KINDS.map(kind => {
          const { status, info } = link[kind]
          return (
            <Text key={kind} variant="bodyMedium" tone={STATUS_TONES[status] ?? 'muted'} maxFontSizeMultiplier={1.2}>
              {t(`kind.${kind}`)}: {status === 'connected' ? info.serial : t(`linkStatus.${status}`)}
            </Text>
          )
        })}
      </Stack>
      <Button kind="secondary" icon="bluetooth" label={t('connect.title')} onPress={() => navigation.navigate('Connect')} />
    </Row>
  )
}
