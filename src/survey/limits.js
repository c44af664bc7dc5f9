export const DEPTH_RANGE_M = { min: 0, max: 1000 }
export const INTERVAL_RANGE_M = { min: 0.25, max: 2 }
export const WHEELBASE_RANGE_M = { min: 0.25, max: 1 }
export const AZIMUTH_RANGE_DEG = { min: 0, max: 359 }
export const THRESHOLD_RANGE_DEG = { min: 0.0001, max: 1 }

export const MAX_DEPTHS = DEPTH_RANGE_M.max / INTERVAL_RANGE_M.min + 1

/** The most characters in each kind of text, whether typed, imported or sent by an instrument. */
export const MAX_LENGTH = { siteName: 80, boreholeCode: 40, operator: 12, serial: 40, skipReason: 120, notes: 2000 }
