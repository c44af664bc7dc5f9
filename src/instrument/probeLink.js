/**
 * @typedef {object} ProbeLink The app's one way to a probe and a reel. It holds at most one of each.
 * @property {() => Promise<void>} scan Resolves once scanning; `found` events follow. Rejects with a LinkError.
 * @property {() => Promise<void>} stopScan
 * @property {(id: string, expected: { kind: Kind, serial?: string }) => Promise<Info>} connect Replaces the instrument of that
 *   kind. Calls take turns. Rejects with a LinkError, also when the instrument is not the expected serial.
 * @property {(kind?: Kind) => Promise<void>} disconnect Without a kind, both. Ends any retrying.
 * @property {() => void} retry Starts another 60 s of attempts for whatever is lost.
 * @property {() => Promise<void>} check Looks again at permission, radio and streams without prompting, as when the app returns.
 * @property {(listener: (event: LinkEvent) => void) => () => void} subscribe
 *
 * @typedef {'probe'|'reel'} Kind
 * @typedef {'disconnected'|'scanning'|'connecting'|'connected'|'lost'} Status It stays 'lost' while the link retries.
 * @typedef {'bluetooth-off'|'permission-denied'|'permission-blocked'|'location-off'|'unsupported'} RadioProblem
 * @typedef {RadioProblem|'scan-failed'|'connect-failed'|'not-an-instrument'|'different-instrument'|'silent'|'cancelled'} LinkErrorCode
 *
 * @typedef {{ type: 'info', kind: Kind, deviceId: string, serial: string, model: string, firmware: string,
 *   wheelbaseM: number|null, calibrationDate: string|null, calibrationDue: string|null }} Info Precedes every 'connected'.
 * @typedef {Info
 *   | { type: 'sample', tiltADeg: number, tiltBDeg: number, tempC: number, t: number }
 *   | { type: 'depth', depthM: number }
 *   | { type: 'found', id: string, kind: Kind, name: string, rssi: number }
 *   | { type: 'status', kind: Kind, status: Status, retrying: boolean, error: LinkErrorCode|null }
 *   | { type: 'radio', problem: RadioProblem|'scan-failed'|null }} LinkEvent
 */

export const KINDS = ['probe', 'reel']

export class LinkError extends Error {
  /** @param {LinkErrorCode} code */
  constructor (code, options) {
    super(code, options)
    this.name = 'LinkError'
    this.code = code
  }
}
