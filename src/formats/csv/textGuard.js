const GUARD = '\''

const NEEDS_GUARD = [
  // A spreadsheet would run it.
  /^[=+\-@＝＋－＠]/,
  // A spreadsheet would take it for a number, a date or a truth value, and rewrite it: 0421, 1-2, (3), MAR-1, true.
  /^[.,($€£¥]?\s?\d/,
  /^(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[\s./-]*\d/i,
  /^(true|false)$/i,
  // Reading would strip part of it.
  /^['\s]|\s$/
]

/** Puts an apostrophe before text that would not otherwise stay as it is. */
export function guardText (text) {
  return NEEDS_GUARD.some(pattern => pattern.test(text)) ? GUARD + text : text
}

export function unguardText (text) {
  const fromStart = text.trimStart()
  return fromStart.startsWith(GUARD) ? fromStart.slice(GUARD.length) : fromStart.trimEnd()
}
