import { useSelector } from 'react-redux'

import { selectSettings } from '../../store/settings'
import { formatDecimal, formatSigned } from '../../tools/numbers'
import { displacementIn, lengthIn } from '../../tools/units'

const SYSTEMS = {
  m: unitSystem({ unit: 'm', lengthDecimals: 3, displacementUnit: 'mm', displacementDecimals: 1 }),
  ft: unitSystem({ unit: 'ft', lengthDecimals: 2, displacementUnit: 'in', displacementDecimals: 3 })
}

/** Turns stored metres and millimetres into what the user reads. */
export function useUnits () {
  return SYSTEMS[useSelector(state => selectSettings(state).units)]
}

function unitSystem ({ unit, lengthDecimals, displacementUnit, displacementDecimals }) {
  return {
    unit,
    displacementUnit,
    length: metres => `${formatDecimal(lengthIn(unit, metres), 1, lengthDecimals)} ${unit}`,
    // Always two decimals, so that a moving number keeps its width.
    liveLength: metres => `${formatDecimal(lengthIn(unit, metres), 2)} ${unit}`,
    signedLength: metres => `${formatSigned(lengthIn(unit, metres), 2)} ${unit}`,
    displacement: millimetres => `${formatSigned(displacementIn(unit, millimetres), displacementDecimals)} ${displacementUnit}`
  }
}
