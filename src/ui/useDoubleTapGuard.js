import { useEffect, useState } from 'react'

const DOUBLE_TAP_MS = 450

/** `isGuarded` stays true for DOUBLE_TAP_MS after `startGuard()`, and after mounting if `startsOnMount` is set. */
export function useDoubleTapGuard ({ startsOnMount = false } = {}) {
  const [isGuarded, setGuarded] = useState(startsOnMount)

  useEffect(() => {
    if (!isGuarded) return undefined
    const timer = setTimeout(() => setGuarded(false), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [isGuarded])

  return { isGuarded, startGuard: () => setGuarded(true) }
}
