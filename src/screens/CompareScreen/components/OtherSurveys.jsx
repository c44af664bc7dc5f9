import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectSurveysOf } from '../../../store/surveys'
import { formatDateTime } from '../../../tools/dates'
import { Button, Card, ChoiceRow, Section, Text } from '../../../ui'

const MOST_OTHERS = 5
const SHOWN_AT_FIRST = 8

export const OtherSurveys = memo(function OtherSurveys ({ survey, baselineId, chosenIds, onChange }) {
  const { t } = useTranslation()
  const [shownCount, setShownCount] = useState(SHOWN_AT_FIRST)
  const others = useSelector(state => selectSurveysOf(state, survey.boreholeId))
    .filter(each => each.id !== survey.id && each.id !== baselineId && (each.status === 'review' || each.status === 'complete'))
  const chosen = chosenIds.filter(id => id !== baselineId)

  if (others.length === 0) return null

  return (
    <Section
      title={t('compare.others')}
      aside={<Text variant="bodyMedium" tone="muted">{t('compare.chosen', { chosen: chosen.length, most: MOST_OTHERS })}</Text>}
    >
      <Card flush>
        {others.slice(0, shownCount).map(({ id, startedAt }) => (
          <ChoiceRow
            key={id}
            title={formatDateTime(startedAt)}
            checked={chosen.includes(id)}
            disabled={chosen.length >= MOST_OTHERS && !chosen.includes(id)}
            onChange={isChosen => onChange(isChosen ? [...chosen, id] : chosen.filter(each => each !== id))}
          />
        ))}
      </Card>
      {others.length > shownCount && <Button kind="quiet" label={t('compare.older')} onPress={() => setShownCount(shownCount * 3)} />}
    </Section>
  )
})
