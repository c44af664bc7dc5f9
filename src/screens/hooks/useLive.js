import { useSyncExternalStore } from 'react'
import { useStore } from 'react-redux'

/** Follows one of the store's live values, or the part of it that `pick` returns. Keep it to small components. */
export function useLive (name, pick = value => value) {
  const { subscribe, get } = useStore().live[name]
  return useSyncExternalStore(subscribe, () => pick(get()))
}
