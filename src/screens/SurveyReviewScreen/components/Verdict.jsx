import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { depthAt, hasBothPasses, hasDepthsToRead, surveyConcerns } from '../../../survey'
import { Button, Notice, Row, Stack, Text } from '../../../ui'
import { RemedyNotice } from '../../components/RemedyNotice'
import { useUnits } from '../../hooks/useUnits'

const DEPTHS_AT_FIRST = 4
const DEPTHS_MORE = 20

/** Good to go, or what is worth putting right before leaving the hole. `onRemedy` gets the run event that does it. */
export function Verdict ({ record, previousRows, onRemedy }) {
  const { t } = useTranslation()
  const [shownCount, setShownCount] = useState(DEPTHS_AT_FIRST)
  const { mistakes, depths } = useMemo(() => surveyConcerns(record, previousRows), [record, previousRows])

  if (hasDepthsToRead(record.survey)) return <Notice title={t('verdict.unfinished')} text={t('verdict.unfinishedText')} />
  if (!record.rows.some(hasBothPasses)) return <Notice tone="fair" title={t('verdict.nothing')} text={t('verdict.nothingText')} />
  if (mistakes.length === 0 && depths.length === 0) {
    const skippedCount = record.rows.filter(row => !hasBothPasses(row)).length
    const text = skippedCount > 0 ? t('verdict.skipped', { count: skippedCount }) : t('verdict.goodText')
    return <Notice tone="good" title={t('verdict.good')} text={text} />
  }

  return (
    <>
      {mistakes.map((mistake, index) => <MistakeNotice key={index} mistake={mistake} survey={record.survey} onRemedy={onRemedy} />)}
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

function MistakeNotice ({ mistake, survey, onRemedy }) {
  const { t } = useTranslation()
  const position = { pass: mistake.pass, depth: useUnits().length(depthAt(survey, mistake.fromIndex)) }
  const remedyAction = { label: t('verdict.retakeFrom', position), onPress: () => onRemedy({ type: 'go-back', mistake }) }
  return <RemedyNotice warning={mistake} text={t('verdict.overruled', position)} remedyAction={remedyAction} onRunEvent={onRemedy} />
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
