import { useState } from 'react'
import { View } from 'react-native'
import Svg, { Circle, G, Line, Path } from 'react-native-svg'
import { scaleLinear } from 'd3-scale'

import { useTheme } from '../../styles'
import { Axes } from './Axes'

const MARGIN = { top: 10, right: 14, bottom: 42, left: 52 }
const MOST_DOTS = 30

/**
 * @typedef {{ label: string, including: number[], zeroLine?: boolean, downward?: boolean, ticks?: number[], format?: Function }} Axis
 *   It spans the data and the values in `including`.
 * @typedef {{ label: string, color: string, dash?: string, points: [number, number][] }} Series
 *
 * @param {{ title: string, x: Axis, y: Axis, series: Series[], limits?: object[], flagged?: [number, number][] }} props
 *   `limits` are dotted lines, `{ x }` or `{ y }`. `flagged` points are ringed.
 */
export function LineChart ({ title, x, y, series, limits = [], flagged = [], height = 320 }) {
  const { tones } = useTheme()
  const [width, setWidth] = useState(0)

  const [left, right, top, bottom] = [MARGIN.left, width - MARGIN.right, MARGIN.top, height - MARGIN.bottom]
  const plotted = [...series.flatMap(each => each.points), ...limits.map(limit => [limit.x, limit.y])]
  const scaleX = scaleFor(x, plotted.map(point => point[0]), [left, right])
  const scaleY = scaleFor(y, plotted.map(point => point[1]), y.downward ? [top, bottom] : [bottom, top])
  const centre = point => ({ cx: scaleX(point[0]), cy: scaleY(point[1]) })
  const pathThrough = points => `M${points.map(point => `${scaleX(point[0]).toFixed(1)},${scaleY(point[1]).toFixed(1)}`).join('L')}`
  const ends = limit => 'x' in limit
    ? { x1: scaleX(limit.x), x2: scaleX(limit.x), y1: top, y2: bottom }
    : { x1: left, x2: right, y1: scaleY(limit.y), y2: scaleY(limit.y) }

  return (
    <View accessible role="img" aria-label={title} style={{ height }} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width={width} height={height}>
          <Axes x={x} y={y} scaleX={scaleX} scaleY={scaleY} frame={{ left, right, top, bottom }} />
          {limits.map((limit, index) => <Line key={index} {...ends(limit)} stroke={tones.fair.ink} strokeDasharray={LIMIT_DASH} />)}
          {/* Last to first, so that the first series lies on top. */}
          {series.filter(({ points }) => points.length > 0).reverse().map(({ color, dash, points }, index) => (
            <G key={index}>
              <Path d={pathThrough(points)} fill="none" stroke={color} strokeWidth={2.25} strokeDasharray={dash} strokeLinejoin="round" />
              {points.length <= MOST_DOTS && points.map((point, dot) => <Circle key={dot} {...centre(point)} r={2.5} fill={color} />)}
            </G>
          ))}
          {flagged.map((point, index) => (
            <Circle key={index} {...centre(point)} r={6} fill="none" stroke={tones.fair.ink} strokeWidth={2} />
          ))}
        </Svg>
      )}
    </View>
  )
}

export const LIMIT_DASH = '2 3'

function scaleFor (axis, values, range) {
  const all = [...axis.including, ...values].filter(Number.isFinite)
  const scale = scaleLinear([all.reduce((a, b) => Math.min(a, b)), all.reduce((a, b) => Math.max(a, b))], range)
  return axis.zeroLine ? scale.nice() : scale
}
