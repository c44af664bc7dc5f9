import { useTranslation } from 'react-i18next'

import { depthAt } from '../../../survey'
import { RemedyNotice } from '../../components/RemedyNotice'
import { useUnits } from '../../hooks/useUnits'

/** Names the likely mistake behind the reading on offer, and offers its remedy. */
export function WarningNotice ({ candidate: { warning, remedy }, survey, controls }) {
  const { t } = useTranslation()
  const units = useUnits()
  const { kind, pass, fromIndex, turn, shift } = warning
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

  const remedyAction = { label: t(`warning.remedy.${remedy}`, { depth }), onPress }
  return <RemedyNotice isUrgent warning={warning} text={text} remedyAction={remedyAction} onRunEvent={controls.send} />
}
