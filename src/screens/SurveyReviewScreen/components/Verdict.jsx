import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { depthAt, hasBothPasses, hasDepthsToRead, surveyConcerns } from '../../../survey'
import { Button, Notice, Row, Stack, Text } from '../../../ui'
import { useUnits } from '../../hooks/useUnits'

const DEPTHS_AT_FIRST = 4
const DEPTHS_MORE = 20

/** Good to go, or what is worth putting right before leaving the hole. `onRemedy` gets the run event that does it. */
export function Verdict ({ record, previousRows, onRemedy }) {
  const { t } = useTranslation()
  const units = useUnits()
  const [shownCount, setShownCount] = useState(DEPTHS_AT_FIRST)
  const { mistakes, depths } = useMemo(() => surveyConcerns(record, previousRows), [record, previousRows])

  if (hasDepthsToRead(record.survey)) return <Notice title={t('verdict.unfinished')} text={t('verdict.unfinishedText')} />
  if (!record.rows.some(hasBothPasses)) return <Notice tone="fair" title={t('verdict.nothing')} text={t('verdict.nothingText')} />
  if (mistakes.length === 0 && depths.length === 0) return <Notice tone="good" title={t('verdict.good')} text={t('verdict.goodText')} />

  return (
    <>
      {mistakes.map((mistake, order) => {
        const where = { pass: mistake.pass, depth: units.length(depthAt(record.survey, mistake.fromIndex)) }
        return (
          <Notice
            key={order}
            tone="fair"
            title={t(`warning.${mistake.kind}.title`)}
            text={t('verdict.overruled', where)}
            actions={[{ label: t('verdict.retakeFrom', where), onPress: () => onRemedy({ type: 'go-back', mistake }) }]}
          />
        )
      })}
      {depths.length > 0 && (
        <Notice tone="fair" title={t('verdict.retake', { count: depths.length })}>
          {depths.slice(0, shownCount).map(concern => <Concern key={concern.index} {...concern} onRemedy={onRemedy} />)}
          {depths.length > shownCount && (
            <Button kind="quiet" label={t('verdict.more')} onPress={() => setShownCount(shownCount + DEPTHS_MORE)} />
          )}
        </Notice>
      )}
    </>
  )
}

function Concern ({ index, depthM, reason, passes, onRemedy }) {
  const { t } = useTranslation()
  const depth = useUnits().length(depthM)
  return (
    <Row>
      <Stack fill gap={0}>
        <Text variant="titleSmall">{depth}</Text>
        <Text variant="bodySmall">{t(`verdict.reason.${reason}`)}</Text>
      </Stack>
      {passes.map(pass => (
        <Button
          key={pass}
          label={passes.length > 1 ? `${pass}°` : t('review.retakePass', { pass })}
          accessibilityLabel={t('verdict.retakeAt', { pass, depth })}
          onPress={() => onRemedy({ type: 'revisit', pass, index })}
        />
      ))}
    </Row>
  )
}
