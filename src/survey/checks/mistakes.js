import { medianPair } from '../checksums'
import { mean } from '../statistics'

// By the number of readings compared: how badly "all is well" must fit, and how many times better the mistake must.
const TURN_EVIDENCE = { 1: [0.3, 6], 2: [0.3, 4], 3: [0.06, 2.5], 4: [0.06, 2.5], 5: [0.06, 2.5] }
const SLIP_EVIDENCE = { 3: [0.06, 2.5], 4: [0.05, 2], 5: [0.04, 1.7] }

const LOOK_BACK = 30
const NO_OFFSET = { a: 0, b: 0 }

/** A probe put in facing the wrong way shows in the first readings after `startIndex`, or not at all. */
export function findTurn (residualAt, startIndex, index) {
  const candidates = [90, 180, 270].map(turn => {
    const fits = compare(residualAt, { turn }, recentIndexes(index, startIndex))
    return { turn, fromIndex: startIndex, strength: strengthOf(fits, TURN_EVIDENCE) }
  })
  return strongest(candidates)
}

/** A cable that is one mark out makes the last few readings match the neighbouring depths. */
export function findSlip (residualAt, index) {
  const indexes = recentIndexes(index, 0)
  // What the readings before these were all out by is the probe's bias, not a mistake.
  const earlier = indexes.slice(5).map(each => residualAt(each, {})).filter(Boolean)
  const offset = earlier.length >= 3 ? medianPair(earlier) : NO_OFFSET

  const candidates = [-1, 1].map(shift => {
    const fits = compare(residualAt, { shift }, indexes, offset)
    const strength = fits[0]?.index === index ? Math.max(...[3, 4, 5].map(count => strengthOf(fits.slice(0, count), SLIP_EVIDENCE))) : 0
    return { shift, fromIndex: firstAffected(fits), strength }
  })
  return strongest(candidates)
}

/** Whether a mistake that the user chose to go on with still fits the recent readings better than "all is well". */
export function stillApplies (residualAt, mistake, index) {
  if (index < mistake.fromIndex) return false
  const fits = compare(residualAt, mistake, recentIndexes(index, mistake.fromIndex))
  return fits.length === 0 || mean(fits.map(fit => fit.ifWell - fit.ifMistaken)) > 0
}

function recentIndexes (index, earliest) {
  return Array.from({ length: Math.min(LOOK_BACK, index - earliest + 1) }, (_, back) => index - back)
}

function compare (residualAt, explanation, indexes, offset = NO_OFFSET) {
  const misfit = residual => Math.hypot(residual.a - offset.a, residual.b - offset.b)
  return indexes.flatMap(index => {
    const [well, mistaken] = [residualAt(index, {}), residualAt(index, explanation)]
    return well && mistaken ? [{ index, ifWell: misfit(well), ifMistaken: misfit(mistaken) }] : []
  })
}

// 1 or more is enough to speak up.
function strengthOf (fits, evidence) {
  if (!evidence[fits.length]) return 0
  const [leastMisfit, leastRatio] = evidence[fits.length]
  const ifWell = mean(fits.map(fit => fit.ifWell))
  return ifWell > leastMisfit ? ifWell / mean(fits.map(fit => fit.ifMistaken)) / leastRatio : 0
}

function strongest (candidates) {
  const { strength, ...mistake } = candidates.reduce((best, candidate) => candidate.strength > best.strength ? candidate : best)
  return strength >= 1 ? mistake : null
}

// Going back down the hole, the mistake began where it has explained the most. Readings just below that which
// could not be compared are counted in, since taking one again costs less than keeping a misplaced one.
function firstAffected (fits) {
  let gain = 0
  let best = { gain: -Infinity }
  fits.forEach((fit, order) => {
    gain += fit.ifWell - fit.ifMistaken
    const lastSound = fits[order + 1]?.index ?? Math.max(-1, fit.index - 3)
    if (gain > best.gain) best = { gain, index: lastSound + 1 }
  })
  return best.index
}
