import { isReading } from '../model'

/**
 * @typedef {{ turn?: number, shift?: number }} Explanation Where the probe really is: turned by that many degrees from where it
 *   should face, or that many depths above the target. `{}` says that all is well.
 */

const NO_BIAS = { a: 0, b: 0 }

/**
 * What a pass should read: the 180° pass mirrors the 0° pass, which no ground movement can upset, and the 0° pass repeats the
 * previous survey. Without one, a re-take at 0° mirrors the 180° pass.
 * @returns {(index: number, explanation: Explanation) => { a: number, b: number }|null} The reading less what the explanation
 *   predicts for it; null where there is nothing sound to go by.
 */
export function residualsOf (rows, pass, previous) {
  const bias = previous?.bias ?? NO_BIAS

  function getCasingTilt (row) {
    const before = previous?.at(row.depthM)
    if (before && !before.isSound) return null
    if (pass === 0 && before) return before.tilt
    const otherPass = 180 - pass
    const reading = row[otherPass]
    return isReading(reading) ? seenTurnedBy({ a: reading.tiltADeg - bias.a, b: reading.tiltBDeg - bias.b }, otherPass) : null
  }

  return (index, { turn = 0, shift = 0 }) => {
    const reading = rows[index][pass]
    const tilt = rows[index + shift] && getCasingTilt(rows[index + shift])
    if (!tilt || !isReading(reading)) return null
    const expected = seenTurnedBy(tilt, pass + turn)
    return { a: reading.tiltADeg - bias.a - expected.a, b: reading.tiltBDeg - bias.b - expected.b }
  }
}

/** A tilt as read by a probe turned by a multiple of 90° from the A0 groove. */
export function seenTurnedBy ({ a, b }, degrees) {
  return [{ a, b }, { a: b, b: -a }, { a: -a, b: -b }, { a: -b, b: a }].at(degrees / 90 % 4)
}
