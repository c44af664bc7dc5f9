import { useTranslation } from 'react-i18next'

import { attributeToFirstPass } from '../../survey'
import { Notice } from '../../ui'

/** Shows `warning` with `remedyAction`. An ambiguous warning also offers to re-take the 0° pass, through `onRunEvent`. */
export function RemedyNotice ({ warning, text, remedyAction, onRunEvent, isUrgent }) {
  const { t } = useTranslation()
  const firstPassAction = warning.isAmbiguous && {
    label: t('warning.retakeFirstPass'),
    onPress: () => onRunEvent({ type: 'go-back', mistake: attributeToFirstPass(warning) })
  }

  return (
    <Notice
      isUrgent={isUrgent}
      tone="fair"
      title={t(`warning.${warning.kind}.title`)}
      text={warning.isAmbiguous ? `${text} ${t('warning.ambiguous')}` : text}
      actions={[remedyAction, firstPassAction]}
    />
  )
}
