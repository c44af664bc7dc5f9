import { useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useDispatch } from 'react-redux'

import { saveZeroCheck } from '../../store/instruments'
import { readWhenSteady } from '../../store/link'
import { judgeZeroCheck, looksUnturned } from '../../survey'
import { timestampNow } from '../../tools/dates'

/** The steps of one zero check: 'first', 'turned' and 'done'. `stability` is null unless a reading is under way. */
export function useZeroCheck (probeId, history) {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const [{ first, check, trouble }, setProgress] = useState({})
  const [stability, setStability] = useState(null)

  async function read () {
    setProgress({ first })
    setStability(0)
    const { reading, voided } = await dispatch(readWhenSteady(setStability))
    setStability(null)

    if (!navigation.isFocused()) return
    if (voided) return setProgress({ first, trouble: voided })
    if (!first) return setProgress({ first: reading })

    const readings = { 0: first, 180: reading }
    if (looksUnturned(readings)) return setProgress({ first, trouble: 'not-turned' })
    const judged = judgeZeroCheck(readings, history, timestampNow())
    if (await dispatch(saveZeroCheck(probeId, judged))) setProgress({ check: judged })
  }

  return { step: check ? 'done' : first ? 'turned' : 'first', first, check, trouble, stability, read, restart: () => setProgress({}) }
}
