import { useRef } from 'react'

/** Ignores presses until the last one's work is done, so that a double tap never saves twice. */
export function useSinglePress (onPress) {
  const isBusy = useRef(false)
  return async () => {
    if (isBusy.current) return
    isBusy.current = true
    try {
      await onPress()
    } finally {
      isBusy.current = false
    }
  }
}
