import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { useTheme } from '../../../styles'
import { AXES, CHECKSUM_LIMIT_DEG, displacementProfile, hasBothPasses } from '../../../survey'
import { Card, Legend, LIMIT_DASH, Notice, seriesLook, Text } from '../../../ui'
import { DepthChart, DisplacementChart } from '../../components/DepthChart'
import { describeDepths } from '../../components/wording'
import { useUnits } from '../../hooks/useUnits'

export const SurveyCharts = memo(function SurveyCharts ({ record, checksums }) {
  const { t } = useTranslation()
  const theme = useTheme()
  const units = useUnits()

  const profile = displacementProfile(record)
  if (profile.length === 0) return <Notice text={t('charts.needBothPasses')} />

  const listed = points => describeDepths(t, units, points.map(point => point.depthM), record.survey.intervalM)
  const leftOut = record.rows.filter(row => !hasBothPasses(row))
  const outliers = checksums.points.filter(point => point.outlying.length > 0)
  const checksumSeries = AXES.map((axis, order) => ({
    ...seriesLook(theme, order),
    label: t('common.axis', { axis: axis.toUpperCase() }),
    points: checksums.points.map(point => [point[axis], point.depthM])
  }))

  return (
    <>
      {AXES.map(axis => {
        const label = t('charts.cumulative', { axis: axis.toUpperCase() })
        const atTop = units.displacement(profile.at(-1).cumulative[axis])
        const series = [{ ...seriesLook(theme, 0), label: t('charts.atTop', { label, atTop }), profile }]
        return (
          <Card key={axis}>
            <Legend series={series} />
            <DisplacementChart label={label} measure="cumulative" axis={axis} series={series} height={300} />
          </Card>
        )
      })}
      {leftOut.length > 0 && <Notice title={t('charts.leftOut', { count: leftOut.length })} text={listed(leftOut)} />}

      <Card>
        <Legend series={[...checksumSeries, { label: t('charts.threeSigma'), color: theme.tones.fair.ink, dash: LIMIT_DASH }]} />
        <DepthChart
          title={t('review.columns.checksum')}
          height={300}
          x={{ label: t('charts.checksumAxis'), including: [-CHECKSUM_LIMIT_DEG, CHECKSUM_LIMIT_DEG], zeroLine: true }}
          series={checksumSeries}
          limits={AXES.flatMap(axis => [-3, 3].map(sigmas => ({ x: checksums[axis].mean + sigmas * checksums[axis].sigma })))}
          flagged={outliers.flatMap(point => point.outlying.map(axis => [point[axis], point.depthM]))}
        />
        {outliers.length > 0
          ? <Notice tone="fair" title={t('charts.outliers', { count: outliers.length })} text={listed(outliers)} />
          : <Text variant="bodyMedium" tone="muted">{t('charts.noOutliers')}</Text>}
      </Card>
    </>
  )
})
