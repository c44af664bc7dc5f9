import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { depthCount } from '../../../survey'
import { formatDateTime } from '../../../tools/dates'
import { Badge, Card, Notice, Row, Stack, Text } from '../../../ui'
import { describeDepths, describeGeometry } from '../../components/wording'
import { useUnits } from '../../hooks/useUnits'

/** What one picked file holds, or why it is refused. */
export const FileLine = memo(function FileLine ({ line: { name, contents, refusal, replacesId, isAdded } }) {
  const { t } = useTranslation()
  const state = refusal ? 'refused' : isAdded ? 'added' : 'ready'

  return (
    <Card gap={1} role="group" aria-label={name}>
      <Row>
        <Stack fill><Text variant="titleMedium">{name}</Text></Stack>
        <Badge tone={refusal ? 'poor' : 'info'} label={t(`import.${state}`)} />
      </Row>
      {contents && <Contents contents={contents} />}
      {replacesId && <Notice text={t('import.replaces')} />}
      {refusal && <Text variant="bodyMedium" tone="poor">{t(`formats.${refusal.code}`, refusal.details)}</Text>}
    </Card>
  )
})

function Contents ({ contents: { siteName, boreholeCode, survey, depthsLeftOut, warnings } }) {
  const { t } = useTranslation()
  const units = useUnits()
  const readCount = depthCount(survey) - depthsLeftOut.length

  return (
    <>
      <Stack gap={0}>
        <Text>{[siteName, boreholeCode, formatDateTime(survey.startedAt)].filter(Boolean).join(' · ')}</Text>
        <Text variant="bodyMedium" tone="muted">{t('counts.depths', { count: readCount })} · {describeGeometry(t, units, survey)}</Text>
      </Stack>
      {depthsLeftOut.length > 0 && (
        <Notice
          title={t('charts.leftOut', { count: depthsLeftOut.length })}
          text={describeDepths(t, units, depthsLeftOut, survey.intervalM)}
        />
      )}
      {warnings.map(({ code, details }) => <Notice key={code} tone="fair" text={t(`formats.${code}`, details)} />)}
    </>
  )
}
