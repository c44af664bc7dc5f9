import { useCallback, useState } from 'react'
import { useFocusEffect } from '@react-navigation/native'
import { useDispatch } from 'react-redux'

import { listenForDevices, startScan, stopScan } from '../../store/link'

const REDRAW_MS = 700
const FADE_AFTER_MS = 5000

/**
 * Scans while the screen is in view and `isWanted`. Devices keep the order in which they were found and are never removed,
 * so no row moves under a finger. One that has gone quiet has a null `rssi`.
 */
export function useNearbyDevices (isWanted) {
  const dispatch = useDispatch()
  const [heard] = useState(() => new Map())
  const [devices, setDevices] = useState([])

  useFocusEffect(useCallback(() => {
    if (!isWanted) return undefined

    const redraw = fadeAfterMs => setDevices(
      [...heard.values()].map(({ device, at }) => Date.now() - at < fadeAfterMs ? device : { ...device, rssi: null })
    )
    const timer = setInterval(() => redraw(FADE_AFTER_MS), REDRAW_MS)
    const stopListening = dispatch(listenForDevices(device => {
      const isNew = !heard.has(device.id)
      heard.set(device.id, { device, at: Date.now() })
      if (isNew) redraw(FADE_AFTER_MS)
    }))
    dispatch(startScan())

    return () => {
      clearInterval(timer)
      stopListening()
      dispatch(stopScan())
      redraw(0)
    }
  }, [dispatch, heard, isWanted]))

  return devices
}
