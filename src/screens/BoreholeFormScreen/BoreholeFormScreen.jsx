import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { saveBorehole, selectBoreholesAt } from '../../store/boreholes'
import { selectDefaultIntervalM, selectDefaultWheelbaseM } from '../../store/settings'
import { selectSite } from '../../store/sites'
import { useStyles } from '../../styles'
import { boreholeProblems } from '../../survey'
import { wholeMillimetres } from '../../tools/units'
import { Notice, Row } from '../../ui'
import { Field, FormScreen, useFields } from '../forms'
import { useUnits } from '../hooks/useUnits'

const KINDS = {
  code: 'text', topDepthM: 'depth', bottomDepthM: 'depth', intervalM: 'length', wheelbaseM: 'length', a0AzimuthDeg: 'number', notes: 'notes'
}

export function BoreholeFormScreen ({ route: { params: { siteId, boreholeId } } }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(buildStyles)
  const site = useSelector(state => selectSite(state, siteId))
  const boreholes = useSelector(state => selectBoreholesAt(state, siteId))
  const intervalM = useSelector(selectDefaultIntervalM)
  const wheelbaseM = useSelector(selectDefaultWheelbaseM)

  const borehole = boreholes.find(each => each.id === boreholeId)
  const takenCodes = boreholes.filter(each => each !== borehole).map(each => each.code)
  const blank = { code: '', topDepthM: 0, bottomDepthM: null, intervalM, wheelbaseM, a0AzimuthDeg: 0, notes: '' }
  const form = useFields(KINDS, borehole ?? blank, values => boreholeProblems(values, takenCodes))
  const half = name => <Field form={form} name={name} label={t(`boreholeFields.${name}`)} selectTextOnFocus style={styles.half} />

  return (
    <FormScreen
      title={t(borehole ? 'boreholeForm.edit' : 'boreholeForm.new')}
      subtitle={site.name}
      form={form}
      onSave={values => dispatch(saveBorehole({ id: boreholeId, siteId, ...values }))}
    >
      {borehole?.summary.surveyCount > 0 && <Notice text={t('boreholeForm.laterSurveysOnly')} />}
      <Field form={form} name="code" label={t('boreholeFields.code')} autoCapitalize="characters" autoFocus={!borehole} />
      <Row wrap gap={2} style={styles.pair}>{half('topDepthM')}{half('bottomDepthM')}</Row>
      <Row wrap gap={2} style={styles.pair}>{half('intervalM')}{half('wheelbaseM')}</Row>
      <WeightingNote form={form} />
      <Field form={form} name="a0AzimuthDeg" label={t('boreholeForm.azimuth')} hint={t('boreholeForm.azimuthHint')} selectTextOnFocus />
      <Field form={form} name="notes" label={t('common.notes')} />
    </FormScreen>
  )
}

function WeightingNote ({ form }) {
  const { t } = useTranslation()
  const units = useUnits()
  const { intervalM, wheelbaseM } = form.valuesOf(useWatch({ control: form.control }))
  const differ = intervalM > 0 && wheelbaseM > 0 && wholeMillimetres(intervalM) !== wholeMillimetres(wheelbaseM)
  return differ && <Notice text={t('boreholeForm.weighting', { interval: units.length(intervalM) })} />
}

const buildStyles = ({ space }) => ({
  pair: { alignItems: 'flex-start' },
  // `space` grows with the font scale, so with large text each field gets its own line.
  half: { flexGrow: 1, flexBasis: space * 19 }
})
