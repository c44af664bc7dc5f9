import { randomLcg, randomNormal } from 'd3-random'

/** A repeatable source of chance. The seed is any text or number. */
export function createRandom (seed) {
  const next = randomLcg(hash(String(seed)) / 2 ** 32)
  const gaussian = randomNormal.source(next)()
  return {
    between: (low, high) => low + (high - low) * next(),
    chance: probability => next() < probability,
    sign: () => next() < 0.5 ? -1 : 1,
    normal: spread => gaussian() * spread
  }
}

// Neighbouring seeds must not start neighbouring sequences.
function hash (text) {
  let state = 0x811c9dc5
  for (const character of `${text}.`) {
    state = Math.imul(state ^ character.codePointAt(0), 0x9e3779b1)
    state ^= state >>> 15
  }
  return state >>> 0
}
