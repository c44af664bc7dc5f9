import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { instrumentId, selectZeroChecks } from '../../store/instruments'
import { formatDate } from '../../tools/dates'
import { Badge, Row } from '../../ui'
import { useHeldRecords } from '../hooks/useHeldRecords'
import { ZERO_CHECK_TONES } from './badges'

/** The result and date of the latest zero check of the probe `serial`, if it has one. */
export function LastZeroCheck ({ serial }) {
  const { t } = useTranslation()
  const probeId = instrumentId({ kind: 'probe', serial })
  useHeldRecords({ probeId })
  const check = useSelector(state => selectZeroChecks(state, probeId)?.at(-1))
  if (!check) return null

  const label = t('zeroCheck.last', { result: t(`zeroCheck.result.${check.result}`), date: formatDate(check.takenAt) })
  return <Row><Badge tone={ZERO_CHECK_TONES[check.result]} label={label} /></Row>
}
