import { useSyncExternalStore } from 'react'

import { localDateToday } from '../../tools/dates'

function everyMinute (onChange) {
  const timer = setInterval(onChange, 60_000)
  return () => clearInterval(timer)
}

/** The phone's date, kept current on a screen that stays open past midnight. */
export function useToday () {
  return useSyncExternalStore(everyMinute, localDateToday)
}
