import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { saveSettings, selectSettings } from '../../store/settings'
import { useStyles, useTheme } from '../../styles'
import { AXES } from '../../survey'
import { formatDateTime } from '../../tools/dates'
import { Card, Legend, Notice, Row, Segmented, seriesLook, SwitchRow } from '../../ui'
import { DisplacementChart } from '../components/DepthChart'
import { Screen } from '../components/Screen'
import { SurveyLoader } from '../components/SurveyLoader'
import { describeDepths } from '../components/wording'
import { useUnits } from '../hooks/useUnits'
import { ChangeSummary } from './components/ChangeSummary'
import { OtherSurveys } from './components/OtherSurveys'
import { useComparison } from './useComparison'

export function CompareScreen ({ route }) {
  const { t } = useTranslation()
  return <SurveyLoader title={t('compare.title')} {...route.params} component={Comparison} />
}

function Comparison ({ titles, record: { survey } }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const theme = useTheme()
  const units = useUnits()
  const styles = useStyles(buildStyles)
  const [measure, setMeasure] = useState('cumulative')
  const [axis, setAxis] = useState('a')
  const [otherIds, setOtherIds] = useState([])
  const prefersChange = useSelector(state => selectSettings(state).compareShowsChange)
  const { held, baselineId, compared } = useComparison(survey, otherIds)

  const { change } = compared[0]
  const showsChange = change !== null && (measure === 'incremental' || prefersChange)
  const getSurveyLabel = ({ id, startedAt }) =>
    t(id === baselineId ? 'compare.baselineOf' : 'compare.surveyOf', { date: formatDateTime(startedAt) })
  const series = compared.map(each => ({
    ...seriesLook(theme, each.slot), label: getSurveyLabel(each.survey), profile: showsChange ? each.change.points : each.shape
  }))

  return (
    <Screen {...titles} scrolls>
      <ChangeSummary survey={survey} baselineId={baselineId} change={change} measure={measure} axis={axis} />
      {(held.error || held.damagedIds.length > 0) && (
        <Notice
          tone="poor"
          text={t(held.damagedIds.includes(baselineId) ? 'compare.baselineDamaged' : 'compare.unreadable')}
          actions={[{ label: t('common.retry'), onPress: held.retry }]}
        />
      )}
      {compared.filter(each => each.survey.warningKinds.length > 0).map(each => (
        <Notice key={each.survey.id} tone="fair" title={getSurveyLabel(each.survey)} text={t('compare.hasWarning')} />
      ))}

      <Row wrap>
        <Segmented
          label={t('compare.measure')}
          options={['cumulative', 'incremental'].map(value => ({ value, label: t(`compare.${value}`) }))}
          value={measure}
          onChange={setMeasure}
          style={styles.measures}
        />
        <Segmented
          label={t('compare.axis')}
          options={AXES.map(value => ({ value, label: value.toUpperCase() }))}
          value={axis}
          onChange={setAxis}
          style={styles.axes}
        />
      </Row>

      <Card>
        <Legend series={series} />
        <DisplacementChart
          label={t(`charts.${measure}${showsChange ? 'Change' : ''}`, { axis: axis.toUpperCase() })}
          measure={measure}
          axis={axis}
          series={series}
          height={theme.isShort ? 320 : 420}
        />
      </Card>

      {change && measure === 'cumulative' && (
        <Card flush>
          <SwitchRow
            title={t('compare.plotChange')}
            value={prefersChange}
            onChange={compareShowsChange => dispatch(saveSettings({ compareShowsChange }))}
          />
        </Card>
      )}

      {compared.filter(each => each.survey.id !== baselineId && each.change?.depthsLeftOut.length > 0).map(each => (
        <Notice
          key={each.survey.id}
          title={`${t('charts.leftOut', { count: each.change.depthsLeftOut.length })} · ${getSurveyLabel(each.survey)}`}
          text={describeDepths(t, units, each.change.depthsLeftOut, Math.min(...compared.map(other => other.survey.intervalM)))}
        />
      ))}

      <OtherSurveys survey={survey} baselineId={baselineId} chosenIds={otherIds} onChange={setOtherIds} />
    </Screen>
  )
}

const buildStyles = ({ space }) => ({
  measures: { flexGrow: 3, flexBasis: space * 26 },
  axes: { flexGrow: 1, flexBasis: space * 12.5 }
})
