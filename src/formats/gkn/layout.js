/** What a reading is at sin θ = 1, by the mark in the file's second line. */
export const FULL_SCALE = { '2.0': 20_000, 2.5: 25_000 }

/** `+` is the 0° pass, and `-` the 180° pass. */
export const COLUMN_NAMES = ['FLEVEL', 'A+', 'A-', 'B+', 'B-']
