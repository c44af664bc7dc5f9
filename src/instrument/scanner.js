import { createQueue } from '../tools/queue'
import { asLinkError } from './bleErrors'
import { KINDS } from './probeLink'
import { SERVICE_UUIDS } from './profile'

// ble-plx's ScanMode.LowLatency. Without duplicates iOS reports each signal strength only once.
const SCAN_OPTIONS = { scanMode: 2, allowDuplicates: true }

// Android refuses a sixth scan within 30 s.
const SCANS_PER_PERIOD = 5
const SCAN_PERIOD_MS = 30500

// Nothing announces a granted permission or Location coming on, so a wanted scan keeps trying.
const RECHECK_MS = 1000
const RESCAN_MS = 8000

/** Scans from `start()` to `stop()`, and takes up again by itself after whatever stood in its way. */
export function createScanner ({ radio, emit, onProblem, onChange }) {
  const inTurn = createQueue()
  let isWanted = false
  let isScanning = false
  let scanningManager = null
  let recentScans = 0
  let nextTry

  function setScanning (value) {
    isScanning = value
    onChange()
  }

  function tryAgainIn (delayMs) {
    clearTimeout(nextTry)
    nextTry = setTimeout(resume, delayMs)
  }

  async function halt () {
    clearTimeout(nextTry)
    await scanningManager?.stopDeviceScan().catch(() => {})
    scanningManager = null
  }

  function fail (error) {
    const linkError = asLinkError(error, 'scan-failed')
    setScanning(false)
    onProblem(linkError.code)
    tryAgainIn(linkError === error ? RECHECK_MS : RESCAN_MS)
    return linkError
  }

  function onResult (error, device) {
    if (error) return fail(error)
    const advertised = (device.serviceUUIDs ?? []).map(uuid => uuid.toLowerCase())
    const kind = KINDS.find(candidate => advertised.includes(SERVICE_UUIDS[candidate]))
    // iOS gives 127 when it has no signal strength.
    if (!kind || device.rssi >= 0) return
    emit({ type: 'found', id: device.id, kind, name: device.localName ?? device.name ?? '', rssi: device.rssi })
  }

  async function begin ({ mayPrompt }) {
    await halt()
    if (!isWanted) return
    try {
      const manager = await radio.ready({ mayPrompt })
      setScanning(true)
      if (recentScans < SCANS_PER_PERIOD) {
        recentScans++
        setTimeout(() => recentScans--, SCAN_PERIOD_MS)
        scanningManager = manager
        await manager.startDeviceScan(Object.values(SERVICE_UUIDS), SCAN_OPTIONS, onResult)
      } else {
        tryAgainIn(RECHECK_MS)
      }
      // A refusal reaches the listener while the promise still resolves.
      if (isScanning) onProblem(null)
    } catch (error) {
      throw fail(error)
    }
  }

  function resume () {
    return inTurn(() => begin({ mayPrompt: false })).catch(() => {})
  }

  return {
    isScanning: () => isScanning,
    start () {
      isWanted = true
      return inTurn(() => begin({ mayPrompt: true }))
    },
    stop () {
      isWanted = false
      return inTurn(() => halt().then(() => setScanning(false)))
    },
    /** For when the radio has gone: the system has ended the scan already. */
    interrupt: () => setScanning(false),
    resumeIfStalled: () => inTurn(() => isScanning || begin({ mayPrompt: false })).catch(() => {})
  }
}
