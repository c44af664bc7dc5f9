import { useTranslation } from 'react-i18next'

import { attributeToFirstPass, depthAt } from '../../../survey'
import { Notice } from '../../../ui'
import { useUnits } from '../../hooks/useUnits'

/** Names the likely mistake behind the reading on offer, and offers its remedy. */
export function WarningNotice ({ candidate: { warning, remedy }, survey, controls }) {
  const { t } = useTranslation()
  const units = useUnits()
  const { kind, pass, fromIndex, turn, shift, isAmbiguous } = warning
  const depth = units.length(depthAt(survey, fromIndex))

  const onPress = {
    retake: () => controls.send({ type: 'retake' }),
    'go-back': () => controls.send({ type: 'go-back', mistake: warning }),
    restart: () => controls.ask({ name: 'restart' })
  }[remedy]

  const text = t(`warning.${kind}.text`, {
    depth,
    against: t(`warning.against${pass}`),
    turn: t(turn === 180 ? 'warning.halfTurn' : 'warning.quarterTurn'),
    direction: t(shift > 0 ? 'warning.higher' : 'warning.lower')
  })

  const retakeFirstPass = isAmbiguous && {
    label: t('warning.retakeFirstPass'),
    onPress: () => controls.send({ type: 'go-back', mistake: attributeToFirstPass(warning) })
  }

  return (
    <Notice
      isUrgent
      tone="fair"
      title={t(`warning.${kind}.title`)}
      text={isAmbiguous ? `${text} ${t('warning.ambiguous')}` : text}
      actions={[{ label: t(`warning.remedy.${remedy}`, { depth }), onPress }, retakeFirstPass]}
    />
  )
}
