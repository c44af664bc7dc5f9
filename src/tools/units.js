import { roundTo } from './numbers'

const METRES_PER_FOOT = 0.3048
const MILLIMETRES_PER_INCH = 25.4

/** `units` is the setting of that name, 'm' or 'ft'. */
export function lengthIn (units, metres) {
  return units === 'ft' ? metres / METRES_PER_FOOT : metres
}

export function metresFrom (units, length) {
  return units === 'ft' ? roundTo(length * METRES_PER_FOOT, 9) : length
}

export function displacementIn (units, millimetres) {
  return units === 'ft' ? millimetres / MILLIMETRES_PER_INCH : millimetres
}

/** Depths are compared in whole millimetres, where floats can't disagree. */
export function wholeMillimetres (metres) {
  return Math.round(metres * 1000)
}

export function sineOf (degrees) {
  return Math.sin(degrees * Math.PI / 180)
}

export function degreesFromSine (sine) {
  return Math.asin(sine) * 180 / Math.PI
}
