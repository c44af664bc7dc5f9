import { isReading } from '../model'
import { unusualChecksumTest } from './checksumCheck'
import { residualsOf } from './expectation'
import { findSlip, findTurn, stillApplies } from './mistakes'

/**
 * @typedef {object} Warning
 * @property {'checksum'|'not-turned'|'wrong-groove'|'missed-mark'} kind
 * @property {0|180} pass
 * @property {number} fromIndex The first depth affected.
 * @property {number} [turn] See Explanation.
 * @property {number} [shift]
 */

/**
 * Checks one reading while the probe is still down.
 * @param {object} run
 * @param {import('../model').DepthRow[]} run.rows With the new reading in its place.
 * @param {number} run.startIndex The target when the probe was last put in.
 * @param {Warning[]} run.overruled Mistakes that the user chose to go on with. Nothing that follows from them is raised.
 * @returns {Warning|null}
 */
export function checkReading ({ rows, pass, index, startIndex, previous, overruled }) {
  const residualAt = residualsOf(rows, pass, previous)
  if (overruled.some(mistake => mistake.pass <= pass && stillApplies(residualAt, seenFrom(pass, mistake), index))) return null

  const firstRead = rows.find(row => row.index >= startIndex && isReading(row[pass]))
  const turned = firstRead && findTurn(residualAt, firstRead.index, index)
  if (turned) return { kind: pass === 180 && turned.turn === 180 ? 'not-turned' : 'wrong-groove', pass, ...turned }

  const slipped = findSlip(residualAt, index)
  if (slipped) return { kind: 'missed-mark', pass, ...slipped }

  return unusualChecksumTest(rows, previous)(rows[index]) ? { kind: 'checksum', pass, fromIndex: index } : null
}

// Against a mistaken 0° pass, a correct 180° pass looks like the opposite mistake.
function seenFrom (pass, mistake) {
  const { fromIndex, turn = 0, shift = 0 } = mistake
  return mistake.pass === pass ? mistake : { fromIndex, turn: -turn, shift: -shift }
}
