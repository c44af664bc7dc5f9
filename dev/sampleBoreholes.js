import { createCasing } from './simulator/casing'

export const SAMPLE_BOREHOLES = [
  { code: 'BH-01', bottomDepthM: 12, a0AzimuthDeg: 135, notes: 'Crest. Shear zone near 6 m.', shear: { depthM: 6, millimetres: 18 } },
  { code: 'BH-02', bottomDepthM: 30, a0AzimuthDeg: 140, notes: 'Mid-slope bench.', shear: { depthM: 17.5, millimetres: 7 } },
  { code: 'BH-03', bottomDepthM: 3, a0AzimuthDeg: 130, notes: 'Toe. The shortest hole: six depths.' }
]

/** Any ID has a casing. Those of the sample boreholes match their sample surveys. */
export function casingOf (code) {
  return createCasing(code, SAMPLE_BOREHOLES.find(borehole => borehole.code === code)?.shear)
}
