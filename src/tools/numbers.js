const MINUS = '−'
const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)$/

/** A typed number, with a decimal point or comma. NaN for anything else, empty text included. */
export function parseDecimal (text) {
  const plain = text.trim().replace(',', '.').replace(MINUS, '-')
  return DECIMAL.test(plain) ? Number(plain) : NaN
}

/** Never returns −0, which would print with a sign and not survive JSON. */
export function roundTo (value, decimals) {
  const scale = 10 ** decimals
  return Math.round(value * scale) / scale + 0
}

export function clamp (value, lowest, highest) {
  return Math.min(highest, Math.max(lowest, value))
}

/** At least `fewest` decimals, and up to `most` where the value needs them. */
export function formatDecimal (value, fewest, most = fewest) {
  const rounded = roundTo(value, most)
  let decimals = fewest
  while (decimals < most && roundTo(rounded, decimals) !== rounded) decimals++
  return rounded.toFixed(decimals)
}

/** For screens: always a sign, and a true minus, which is as wide as the plus. */
export function formatSigned (value, decimals) {
  const rounded = roundTo(value, decimals)
  return `${rounded < 0 ? MINUS : '+'}${Math.abs(rounded).toFixed(decimals)}`
}

export function formatAngle (degrees, decimals = 4) {
  return `${formatSigned(degrees, decimals)}°`
}
