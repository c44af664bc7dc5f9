import { useEffect, useState } from 'react'
import { useDispatch } from 'react-redux'

import { holdRecords } from '../../store/records'

/**
 * Keeps on-demand records in memory while the component is mounted; selectors then find them.
 * @param {import('../../store/persistence/loaders').Needs} needs
 * @returns {{ isReady: boolean, error: Error|null, damagedIds: string[], retry: Function }}
 */
export function useHeldRecords (needs) {
  const dispatch = useDispatch()
  const [attempt, setAttempt] = useState(0)
  const [result, setResult] = useState({})
  const request = JSON.stringify({ ...needs, surveyIds: needs.surveyIds?.filter(Boolean), attempt })

  useEffect(() => {
    const { loaded, release } = dispatch(holdRecords(JSON.parse(request)))
    loaded.then(damagedIds => setResult({ request, damagedIds }), error => setResult({ request, error }))
    return release
  }, [dispatch, request])

  const { error = null, damagedIds } = result.request === request ? result : {}
  return { isReady: Boolean(damagedIds), error, damagedIds: damagedIds ?? [], retry: () => setAttempt(attempt + 1) }
}
