import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { version } from '../../../package.json'
import { chooseLink, chosenLinkName } from '../../store/link'
import { chooseReadingMode, saveSettings, selectDefaultIntervalM, selectSettings } from '../../store/settings'
import { Card, ListRow, Section, SwitchRow } from '../../ui'
import { Screen } from '../components/Screen'
import { useServices } from '../hooks/useServices'
import { useUnits } from '../hooks/useUnits'
import { ChoiceDialog, IntervalDialog, OperatorDialog, ThresholdsDialog } from './components/settingDialogs'

export function SettingsScreen () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const units = useUnits()
  const { links } = useServices()
  const settings = useSelector(selectSettings)
  const defaultIntervalM = useSelector(selectDefaultIntervalM)
  const linkName = useSelector(state => chosenLinkName(state, links))
  const [editing, setEditing] = useState(null)

  const save = changes => dispatch(saveSettings(changes))
  const saveUnits = unit => save({ units: unit })
  const saveLink = name => dispatch(chooseLink(name))
  const dialog = { title: editing && t(`settings.${editing}.title`), onSave: save, onClose: () => setEditing(null) }

  const valueRow = (name, icon, description) => (
    <ListRow icon={icon} title={t(`settings.${name}.title`)} description={description} onPress={() => setEditing(name)} />
  )
  const switchRow = (name, icon, onChange) => (
    <SwitchRow
      icon={icon}
      title={t(`settings.${name}.title`)}
      description={t(`settings.${name}.text`)}
      value={settings[name]}
      onChange={onChange}
    />
  )

  return (
    <Screen title={t('settings.title')} scrolls>
      <Section title={t('settings.sections.general')}>
        <Card flush>
          {valueRow('units', 'ruler', t(`settings.units.${settings.units}`))}
          {valueRow('operator', 'account-outline', settings.operator || t('settings.operator.none'))}
          {valueRow('interval', 'arrow-expand-vertical', units.length(defaultIntervalM))}
        </Card>
      </Section>

      <Section title={t('settings.sections.reading')}>
        <Card flush>
          {switchRow('autoRead', 'timer-check-outline', isOn => dispatch(chooseReadingMode(isOn ? 'auto-read' : 'tap')))}
          {switchRow('handsFree', 'hand-back-right-off-outline', isOn => dispatch(chooseReadingMode(isOn ? 'hands-free' : 'auto-read')))}
          {switchRow('sound', 'volume-high', sound => save({ sound }))}
          {valueRow('thresholds', 'sigma-lower', t('settings.thresholds.value', { good: settings.goodStdDeg, fair: settings.fairStdDeg }))}
          {Object.keys(links).length > 1 && valueRow('link', 'bluetooth-settings', t(`settings.link.${linkName}`, linkName))}
        </Card>
      </Section>

      <Section title={t('settings.sections.about')}>
        <Card flush>
          <ListRow icon="information-outline" title={t('settings.version', { version })} description={t('settings.storedHere')} />
        </Card>
      </Section>

      {editing === 'units' && (
        <ChoiceDialog {...dialog} setting="units" choices={['m', 'ft']} chosen={settings.units} onSave={saveUnits} />
      )}
      {editing === 'link' && (
        <ChoiceDialog {...dialog} setting="link" choices={Object.keys(links)} chosen={linkName} onSave={saveLink} />
      )}
      {editing === 'operator' && <OperatorDialog {...dialog} stored={settings} />}
      {editing === 'interval' && <IntervalDialog {...dialog} stored={{ defaultIntervalM }} />}
      {editing === 'thresholds' && <ThresholdsDialog {...dialog} stored={settings} />}
    </Screen>
  )
}
