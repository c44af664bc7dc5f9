import { useTranslation } from 'react-i18next'

import { displacementIn, lengthIn } from '../../tools/units'
import { LineChart } from '../../ui'
import { useUnits } from '../hooks/useUnits'

// The least that a displacement axis spans, so that noise doesn't look like a landslide.
const LEAST_SPAN_MM = { cumulative: 5, incremental: 1 }

/** A LineChart with depth running downward. Points are `[value, depthM]`. */
export function DepthChart ({ series, flagged = [], ...chart }) {
  const { t } = useTranslation()
  const { unit } = useUnits()
  const converted = points => points.map(([value, depthM]) => [value, lengthIn(unit, depthM)])

  return (
    <LineChart
      {...chart}
      y={{ label: t('charts.depth', { unit }), including: [0, 1], downward: true }}
      series={series.map(each => ({ ...each, points: converted(each.points) }))}
      flagged={converted(flagged)}
    />
  )
}

/** Plots one `measure` ('cumulative' or 'incremental') of one axis. Each series has a `profile` of ProfilePoints. */
export function DisplacementChart ({ series, measure, axis, label, ...chart }) {
  const { unit, displacementUnit } = useUnits()
  const span = displacementIn(unit, LEAST_SPAN_MM[measure])
  const pointsOf = profile => profile.map(point => [displacementIn(unit, point[measure][axis]), point.depthM])

  return (
    <DepthChart
      {...chart}
      title={label}
      x={{ label: `${label} (${displacementUnit})`, including: [-span, span], zeroLine: true }}
      series={series.map(each => ({ ...each, points: pointsOf(each.profile) }))}
    />
  )
}
