import { useRef, useState } from 'react'

const SPINNER_DELAY_MS = 400

/**
 * Wraps `onPress`, which may be async, so that presses are ignored while a call is pending and a double tap never saves twice.
 * `isSlow` is true once a call has been pending for SPINNER_DELAY_MS.
 */
export function useSinglePress (onPress) {
  const isPending = useRef(false)
  const [isSlow, setSlow] = useState(false)

  async function handlePress () {
    if (isPending.current) return
    isPending.current = true
    const timer = setTimeout(() => setSlow(true), SPINNER_DELAY_MS)
    try {
      await onPress()
    } finally {
      clearTimeout(timer)
      setSlow(false)
      isPending.current = false
    }
  }

  return { handlePress, isSlow }
}
