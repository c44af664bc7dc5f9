import { useTranslation } from 'react-i18next'

import { rangeProblem } from '../../survey'
import { roundTo } from '../../tools/numbers'
import { Button } from '../../ui'
import { Field, FormDialog, useFields } from '../forms'
import { useLive } from '../hooks/useLive'
import { useUnits } from '../hooks/useUnits'

/** `onSave` gets the new reference, or null to remove the one in force. */
export function DepthReferenceDialog ({ reference, bottomDepthM, onSave, onClose }) {
  const { t } = useTranslation()
  const units = useUnits()
  const encoderM = useLive('encoderM')
  const form = useFields({ markDepthM: 'depth' }, { markDepthM: null }, ({ markDepthM }) => ({
    markDepthM: encoderM === null ? { code: 'reel-silent' } : rangeProblem(markDepthM, { min: 0, max: bottomDepthM })
  }))

  return (
    <FormDialog
      title={t('setup.referenceTitle')}
      text={t('setup.referenceText')}
      form={form}
      onSave={({ markDepthM }) => onSave({ markDepthM, offsetM: roundTo(markDepthM - encoderM, 3) })}
      onClose={onClose}
    >
      <Field
        autoFocus
        form={form}
        name="markDepthM"
        label={t('setup.markDepth')}
        hint={t('setup.reelCounts', { depth: encoderM === null ? '—' : units.liveLength(encoderM) })}
      />
      {reference && <Button kind="outlined" label={t('setup.removeReference')} onPress={async () => await onSave(null) && onClose()} />}
    </FormDialog>
  )
}
