import { degreesFromSine } from '../../src/tools/units'
import { createRandom } from './random'

const SHEAR_THICKNESS_M = 0.45

/**
 * A borehole's casing, the same for the same ID: a steady lean with wander from depth to depth.
 * @param {{ depthM: number, millimetres: number }} [shear] Where the ground has moved along A, and how far by today.
 * @returns {(depthM: number, growth?: number) => { a: number, b: number }} Its tilt, with that share of the movement.
 */
export function createCasing (code, shear = { depthM: 0, millimetres: 0 }) {
  const random = createRandom(code)
  const [a, b] = [random.between(0.5, 1), -random.between(0.3, 0.5)].map(lean => {
    const waves = [0.6, 1.9, 3.7].map(pace => ({ pace: pace * random.between(0.85, 1.15), phase: random.between(0, 2 * Math.PI) }))
    return depthM => waves.reduce((tilt, { pace, phase }) => tilt + 0.13 * Math.sin(pace * depthM + phase), lean)
  })

  return (depthM, growth = 1) => {
    const bell = Math.exp(-(((depthM - shear.depthM) / SHEAR_THICKNESS_M) ** 2) / 2) / (SHEAR_THICKNESS_M * Math.sqrt(2 * Math.PI))
    const moved = degreesFromSine(growth * shear.millimetres / 1000 * bell)
    return { a: a(depthM) + moved, b: b(depthM) + 0.12 * moved }
  }
}
