import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectConnected } from '../../store/link'
import { Button, Section, Segmented, Text } from '../../ui'
import { useUnits } from '../hooks/useUnits'
import { DepthReferenceDialog } from './DepthReferenceDialog'
import { describeReference } from './wording'

/** Where a survey's depths come from. `onChange(changes)` resolves true when they are taken. */
export function DepthSetup ({ setup: { depthSource, depthReference }, bottomDepthM, onChange }) {
  const { t } = useTranslation()
  const units = useUnits()
  const hasReel = useSelector(state => selectConnected(state, 'reel') !== null)
  const [isSetting, setSetting] = useState(false)

  function explanation () {
    if (depthSource === 'marks') return t(hasReel ? 'setup.marksText' : 'setup.noReelText')
    return depthReference ? describeReference(t, units, depthReference) : t('setup.reelText')
  }

  return (
    <Section title={t('setup.depthFrom')}>
      <Segmented
        label={t('setup.depthFrom')}
        options={[{ value: 'reel', label: t('kind.reel'), disabled: !hasReel }, { value: 'marks', label: t('setup.marks') }]}
        value={depthSource}
        onChange={choice => onChange({ depthSource: choice })}
      />
      <Text variant="bodyMedium" tone="muted">{explanation()}</Text>
      {depthSource === 'reel' && <Button kind="outlined" label={t('setup.setReference')} onPress={() => setSetting(true)} />}
      {isSetting && (
        <DepthReferenceDialog
          reference={depthReference}
          bottomDepthM={bottomDepthM}
          onSave={reference => onChange({ depthReference: reference })}
          onClose={() => setSetting(false)}
        />
      )}
    </Section>
  )
}
