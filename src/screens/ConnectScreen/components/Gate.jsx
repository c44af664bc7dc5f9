import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectLink, selectReadyProbe } from '../../../store/link'
import { selectSurvey } from '../../../store/surveys'
import { gateObstacle } from '../../../survey'
import { Button, Card, ChoiceRow, Text } from '../../../ui'
import { CALIBRATION_TONES } from '../../components/badges'
import { describeVerdict } from '../../components/wording'
import { useToday } from '../../hooks/useToday'

/** Continue, with why it is disabled or that the probe is ready. */
export function Gate ({ boreholeId, surveyId, recordAnyway, onChange, onContinue }) {
  const { t } = useTranslation()
  const today = useToday()
  const probe = useSelector(state => selectReadyProbe(state, today))
  const survey = useSelector(state => selectSurvey(state, boreholeId, surveyId))
  const isReelOnItsWay = useSelector(state => selectLink(state).reel.status === 'connecting')

  const obstacle = gateObstacle(probe, survey)
  const isOpen = !isReelOnItsWay && (!obstacle || (obstacle === 'calibration' && recordAnyway))

  function explanation () {
    if (obstacle === 'no-probe') return ['muted', survey ? t('gate.needsOwnProbe', { serial: survey.probeSerial }) : t('gate.needsProbe')]
    if (obstacle === 'different-probe') return ['poor', t('gate.differentProbe', { serial: survey.probeSerial })]
    if (isReelOnItsWay) return ['muted', t('gate.waitingForReel')]
    return [CALIBRATION_TONES[probe.flag], `${t(`calibration.flag.${probe.flag}`)} · ${describeVerdict(t, probe)}`]
  }
  const [tone, text] = explanation()

  return (
    <>
      <Text variant="labelMedium" tone={tone}>{text}</Text>
      {obstacle === 'calibration' && (
        <Card flush>
          <ChoiceRow title={t('gate.recordAnyway')} checked={recordAnyway} onChange={isTicked => onChange({ recordAnyway: isTicked })} />
        </Card>
      )}
      <Button label={t('gate.continue')} disabled={!isOpen} onPress={onContinue} />
    </>
  )
}
