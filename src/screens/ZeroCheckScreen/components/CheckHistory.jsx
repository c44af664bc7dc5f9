import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useTheme } from '../../../styles'
import { AXES, CHECKSUM_LIMIT_DEG } from '../../../survey'
import { formatDateTime } from '../../../tools/dates'
import { formatAngle } from '../../../tools/numbers'
import { Badge, Button, Card, Legend, LIMIT_DASH, LineChart, ListRow, Section, seriesLook, Text } from '../../../ui'
import { ZERO_CHECK_TONES } from '../../components/badges'

const PAGE = 20
const BIAS_LIMIT_DEG = CHECKSUM_LIMIT_DEG / 2

export const CheckHistory = memo(function CheckHistory ({ history }) {
  const { t } = useTranslation()
  const [shownCount, setShownCount] = useState(PAGE)
  const shown = history.slice(-shownCount)

  if (history.length === 0) {
    return <Section title={t('zeroCheck.history')}><Text tone="muted">{t('zeroCheck.noHistory')}</Text></Section>
  }

  return (
    <Section title={t('zeroCheck.history')}>
      <BiasTrend checks={shown} firstNumber={history.length - shown.length + 1} />
      <Card flush>
        {[...shown].reverse().map(({ takenAt, checksum, result }) => (
          <ListRow
            key={takenAt}
            title={formatDateTime(takenAt)}
            description={t('zeroCheck.biases', { a: formatAngle(checksum.a / 2, 3), b: formatAngle(checksum.b / 2, 3) })}
            aside={<Badge tone={ZERO_CHECK_TONES[result]} label={t(`zeroCheck.result.${result}`)} />}
          />
        ))}
      </Card>
      {shown.length < history.length && (
        <Button kind="quiet" label={t('zeroCheck.older')} onPress={() => setShownCount(shownCount + PAGE)} />
      )}
    </Section>
  )
})

function BiasTrend ({ checks, firstNumber }) {
  const { t } = useTranslation()
  const theme = useTheme()
  const numbers = checks.map((_, index) => firstNumber + index)
  const series = AXES.map((axis, order) => ({
    ...seriesLook(theme, order),
    label: t('common.axis', { axis: axis.toUpperCase() }),
    points: checks.map((check, index) => [numbers[index], check.checksum[axis] / 2])
  }))

  return (
    <Card>
      <LineChart
        title={t('zeroCheck.trend')}
        height={190}
        series={series}
        x={{
          label: t('zeroCheck.checkNumber'),
          including: [firstNumber - 0.5, numbers.at(-1) + 0.5],
          ticks: numbers.filter(number => number % Math.ceil(numbers.length / 6) === 0),
          format: String
        }}
        y={{ label: t('zeroCheck.biasAxis'), including: [-0.08, 0.08], zeroLine: true }}
        limits={[{ y: BIAS_LIMIT_DEG }, { y: -BIAS_LIMIT_DEG }]}
      />
      <Legend series={[...series, { label: t('zeroCheck.watchLimit'), color: theme.tones.fair.ink, dash: LIMIT_DASH }]} />
    </Card>
  )
}
