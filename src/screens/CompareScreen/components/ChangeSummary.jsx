import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { chooseBaseline } from '../../../store/boreholes'
import { selectSurveysOf } from '../../../store/surveys'
import { largestOf } from '../../../survey'
import { formatDate } from '../../../tools/dates'
import { Notice, Stack, Text } from '../../../ui'
import { useUnits } from '../../hooks/useUnits'

/** The largest change from the baseline, or why there is none to give. */
export function ChangeSummary ({ survey, baselineId, change, measure, axis }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const units = useUnits()
  const earliest = useSelector(state => selectSurveysOf(state, survey.boreholeId).findLast(each => each.status === 'complete'))

  if (!baselineId) {
    const offer = earliest && {
      label: t('compare.setBaseline', { date: formatDate(earliest.startedAt) }),
      onPress: () => dispatch(chooseBaseline(earliest))
    }
    const text = t(offer ? 'compare.noBaselineText' : 'compare.noCompleteText')
    return <Notice title={t('compare.noBaseline')} text={text} actions={[offer]} />
  }
  if (baselineId === survey.id) return <Notice text={t('compare.isBaseline')} />
  if (!change) return null

  const largest = largestOf(change.points, measure, axis)
  if (!largest) return <Notice tone="fair" title={t('compare.nothingInCommon')} text={t('compare.nothingInCommonText')} />

  return (
    <Stack gap={0}>
      <Text variant="bodyMedium" tone="muted">{t(`compare.largest.${measure}`, { axis: axis.toUpperCase() })}</Text>
      <Text variant="headlineMedium" maxFontSizeMultiplier={1.2}>
        {t('compare.amountAt', { amount: units.displacement(largest[measure][axis]), depth: units.length(largest.depthM) })}
      </Text>
    </Stack>
  )
}
