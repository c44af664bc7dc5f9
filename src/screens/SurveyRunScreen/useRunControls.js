import { useCallback, useEffect, useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useDispatch } from 'react-redux'

import { amendRunSetup, closeRun, openRun, sendToRun } from '../../store/run'
import { useServices } from '../hooks/useServices'

/**
 * Keeps the run open, and the screen awake, while mounted. Returns what the screen's parts can do:
 * `send` an event, `amend` the survey's set-up, `ask` through a dialog (`{ name, … }` or null), and go to `connect`.
 */
export function useRunControls ({ boreholeId, id: surveyId }, firstEvent) {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { keepAwake } = useServices()
  const [question, ask] = useState(null)
  const send = useCallback(event => dispatch(sendToRun(event)), [dispatch])

  useEffect(() => {
    dispatch(openRun(boreholeId, surveyId))
    if (firstEvent) send(firstEvent)
    keepAwake.activate()
    return () => {
      keepAwake.deactivate()
      dispatch(closeRun())
    }
  }, [dispatch, send, keepAwake, boreholeId, surveyId, firstEvent])

  useEffect(() => {
    send({ type: 'question', isOpen: question !== null })
  }, [send, question])

  return {
    send,
    question,
    ask,
    amend: changes => dispatch(amendRunSetup({ boreholeId, id: surveyId }, changes)),
    connect: () => navigation.replace('Connect', { boreholeId, surveyId })
  }
}
