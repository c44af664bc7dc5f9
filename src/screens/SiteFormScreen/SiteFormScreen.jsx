import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { saveSite, selectSite } from '../../store/sites'
import { siteProblems } from '../../survey'
import { Field, FormScreen, useFields } from '../forms'

export function SiteFormScreen ({ route }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const site = useSelector(state => selectSite(state, route.params?.siteId))
  const form = useFields({ name: 'text', notes: 'notes' }, site ?? { name: '', notes: '' }, siteProblems)
  const saveValues = values => dispatch(saveSite({ id: site?.id, ...values }))

  return (
    <FormScreen title={t(site ? 'siteForm.edit' : 'siteForm.new')} form={form} onSave={saveValues}>
      <Field form={form} name="name" label={t('siteForm.name')} autoCapitalize="words" autoFocus={!site} />
      <Field form={form} name="notes" label={t('common.notes')} />
    </FormScreen>
  )
}
