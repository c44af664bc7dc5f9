import { useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectCalibration } from '../../../store/link'
import { formatDate } from '../../../tools/dates'
import { Button, Facts, Notice } from '../../../ui'
import { CALIBRATION_TONES } from '../../components/badges'
import { LastZeroCheck } from '../../components/LastZeroCheck'
import { LiveTilt, WarmUp } from '../../components/liveReadouts'
import { describeVerdict } from '../../components/wording'
import { useToday } from '../../hooks/useToday'
import { useUnits } from '../../hooks/useUnits'
import { CertificateDialog } from './CertificateDialog'
import { InstrumentCard } from './InstrumentCard'

export function ProbeCard ({ info }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const units = useUnits()
  const today = useToday()
  const probe = useSelector(state => selectCalibration(state, info, today))
  const [isTyping, setTyping] = useState(false)

  function formatDateField (field) {
    if (!probe[field]) return null
    const date = formatDate(probe[field])
    return info[field] ? date : t('calibration.typed', { date })
  }

  const lacksDates = !info.calibrationDate || !info.calibrationDue
  const typeDates = { label: t(probe.calibrationTyped ? 'certificate.edit' : 'certificate.type'), onPress: () => setTyping(true) }

  return (
    <InstrumentCard info={info}>
      <Notice
        tone={CALIBRATION_TONES[probe.flag]}
        title={t('calibration.title', { verdict: t(`calibration.verdict.${probe.flag}`) })}
        text={describeVerdict(t, probe)}
        actions={[lacksDates && typeDates]}
      />
      <LastZeroCheck serial={probe.serial} />
      <Facts
        facts={[
          [t('instrument.serial'), probe.serial],
          [t('instrument.model'), probe.model],
          [t('instrument.firmware'), probe.firmware],
          [t('boreholeFields.wheelbaseM'), probe.wheelbaseM && units.length(probe.wheelbaseM)],
          [t('calibration.date'), formatDateField('calibrationDate')],
          [t('calibration.due'), formatDateField('calibrationDue')]
        ]}
      />
      <LiveTilt />
      <WarmUp />
      <Button kind="secondary" label={t('zeroCheck.title')} onPress={() => navigation.navigate('ZeroCheck', { serial: probe.serial })} />
      {isTyping && <CertificateDialog info={info} dates={probe} onClose={() => setTyping(false)} />}
    </InstrumentCard>
  )
}
