/**
 * How one axis comes to rest after the cable stops: it rings, and creeps as the wheels seat.
 * @returns {(seconds: number) => number} Degrees from the true tilt, that long after the stop.
 */
export function drawSettling (random) {
  const ring = { size: random.between(0, 0.5), decay: random.between(0.1, 0.3), hertz: random.between(2, 6), phase: random.between(0, 1) }
  const creep = { size: random.between(-0.015, 0.015), decay: random.between(0.3, 1.2) }

  return seconds =>
    ring.size * Math.exp(-seconds / ring.decay) * Math.cos(2 * Math.PI * (ring.hertz * seconds + ring.phase)) +
    creep.size * Math.exp(-seconds / creep.decay)
}
