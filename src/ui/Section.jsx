import { Row, Stack } from './Layout'
import { Text } from './Text'

export function Section ({ title, aside, children, style }) {
  return (
    <Stack style={style}>
      <Row spread>
        <Text variant="titleSmall" tone="info" role="heading" aria-level={2}>{title}</Text>
        {aside}
      </Row>
      {children}
    </Stack>
  )
}
