import { useState } from 'react'
import { shallowEqual, useSelector } from 'react-redux'

import { selectLink } from '../../store/link'
import { selectUsualSetup } from '../../store/run'

/** The set-up of the survey about to start. Each choice lapses when the instrument that it was made for is exchanged. */
export function useSurveySetup (boreholeId, surveyId) {
  const usual = useSelector(state => boreholeId && selectUsualSetup(state, boreholeId, surveyId), shallowEqual)
  const { probe, reel } = useSelector(selectLink)
  const [choices, setChoices] = useState([])

  const serialBehind = field => (field === 'depthSource' || field === 'depthReference' ? reel : probe).info?.serial
  const inForce = choices.filter(({ field, serial }) => serial === serialBehind(field)).map(({ field, value }) => [field, value])

  function change (changes) {
    setChoices([...choices, ...Object.entries(changes).map(([field, value]) => ({ field, value, serial: serialBehind(field) }))])
    return true
  }

  return [{ ...usual, recordAnyway: false, ...Object.fromEntries(inForce) }, change]
}
