import { formatAngle } from '../../tools/numbers'
import { Row, Stack, Text } from '../../ui'

/** A and B of a sample or a reading, or dashes without one. */
export function Tilts ({ of: source, variant = 'titleLarge' }) {
  return (
    <Row>
      {[['A', source?.tiltADeg], ['B', source?.tiltBDeg]].map(([axis, degrees]) => (
        <Stack key={axis} fill>
          <Text variant={variant} tone={source ? 'normal' : 'muted'} maxFontSizeMultiplier={1.2}>
            {axis} {source ? formatAngle(degrees) : '—'}
          </Text>
        </Stack>
      ))}
    </Row>
  )
}
