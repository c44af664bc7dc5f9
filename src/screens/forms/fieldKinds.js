import { formatDecimal, parseDecimal } from '../../tools/numbers'
import { lengthIn, metresFrom } from '../../tools/units'

// A depth can really be 1,000 m or 3,000 ft, so there this comma could mean either.
const MAYBE_THOUSANDS = /^[1-3],\d{3}$/

function readNumber (text) {
  if (!text.trim()) return { value: NaN, problem: { code: 'required' } }
  const value = parseDecimal(text)
  return Number.isNaN(value) ? { value, problem: { code: 'not-a-number' } } : { value }
}

const text = { show: value => value, read: typed => ({ value: typed.trim() }) }
const number = { show: value => value === null ? '' : formatDecimal(value, 0, 6), read: readNumber, input: { inputMode: 'decimal' } }

const length = {
  ...number,
  isLength: true,
  show: (metres, unit) => metres === null ? '' : formatDecimal(lengthIn(unit, metres), 0, 4),
  read (typed, unit) {
    const { value, problem } = readNumber(typed)
    return { value: metresFrom(unit, value), problem }
  }
}

/** How each kind of field shows a stored value, and reads what was typed as `{ value, problem }`. */
export const FIELD_KINDS = {
  text: { ...text, input: { autoCorrect: false } },
  notes: { ...text, input: { multiline: true } },
  number,
  length,
  depth: {
    ...length,
    read: (typed, unit) => MAYBE_THOUSANDS.test(typed.trim()) ? { value: NaN, problem: { code: 'ambiguous' } } : length.read(typed, unit)
  },
  // Year first, with any separator. A date in another order is left as typed, and refused as unreadable.
  date: {
    show: value => value ?? '',
    read (typed) {
      const [, ...parts] = typed.trim().match(/^(\d{4})[-/. ](\d{1,2})[-/. ](\d{1,2})$/) ?? [null, typed]
      return { value: parts.map(part => part.padStart(2, '0')).join('-') }
    },
    input: { placeholder: 'YYYY-MM-DD', keyboardType: 'numbers-and-punctuation', autoCorrect: false }
  }
}
