import { useState } from 'react'
import { useNavigation, usePreventRemove } from '@react-navigation/native'

import { ConfirmDialog } from '../../ui'

/**
 * While `isActive`, asks before the user leaves the screen by any route: the bar, a swipe, Android's back button.
 * `letsThrough(action)` exempts moves that the screen makes itself.
 */
export function LeaveGuard ({ isActive, letsThrough, ...dialog }) {
  const navigation = useNavigation()
  const [pending, setPending] = useState(null)
  usePreventRemove(isActive, ({ data: { action } }) => letsThrough(action) ? navigation.dispatch(action) : setPending(action))

  return pending && <ConfirmDialog {...dialog} onConfirm={() => navigation.dispatch(pending)} onClose={() => setPending(null)} />
}
