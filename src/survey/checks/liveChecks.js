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
 * @property {boolean} [isAmbiguous] The passes disagree, and no previous survey shows which of them has the mistake.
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
  const knownMistakes = overruled.filter(mistake => mistake.pass <= pass).map(mistake => seenFrom(pass, mistake))
  const isAmbiguous = pass === 180 && !previous?.at(rows[index].depthM)

  const firstRead = rows.find(row => row.index >= startIndex && isReading(row[pass]))
  const turned = firstRead && findTurn(residualAt, firstRead.index, index)
  if (turned && !knownMistakes.some(({ turn = 0 }) => (turn - turned.turn) % 360 === 0)) {
    if (pass === 180 && turned.turn === 180) return { kind: 'not-turned', pass, ...turned }
    return { kind: 'wrong-groove', pass, ...turned, isAmbiguous }
  }
  if (knownMistakes.some(mistake => stillApplies(residualAt, mistake, index))) return null

  const slipped = findSlip(residualAt, index)
  if (slipped) return { kind: 'missed-mark', pass, ...slipped, isAmbiguous }

  return unusualChecksumTest(rows, previous)(rows[index]) ? { kind: 'checksum', pass, fromIndex: index } : null
}

/** The mistake in the 0° pass that would explain an ambiguous warning. A slip can show one depth after it began. */
export function attributeToFirstPass ({ kind, fromIndex, turn = 0, shift = 0 }) {
  return { kind, pass: 0, fromIndex: Math.max(0, fromIndex - 1), turn: -turn, shift: -shift }
}

/** Whether the 180° readings agree with the readings of a mistake in the 0° pass, and so have the same mistake. */
export function isRepeatedInSecondPass ({ rows, previous }, mistake) {
  const lastIndex = rows.findLastIndex(row => row.index <= mistake.toIndex && isReading(row[180]))
  return mistake.pass === 0 && !stillApplies(residualsOf(rows, 180, previous), seenFrom(180, mistake), lastIndex)
}

// Against a mistaken 0° pass, a correct 180° pass looks like the opposite mistake.
function seenFrom (pass, mistake) {
  const { fromIndex, turn = 0, shift = 0 } = mistake
  return mistake.pass === pass ? mistake : { fromIndex, turn: -turn, shift: -shift }
}
