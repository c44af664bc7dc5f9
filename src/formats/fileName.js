import { Buffer } from 'buffer'

import { asRecorded } from '../tools/dates'

// Marks stay with their letter: in Hindi or Thai they are the vowels.
const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu

// Two parts and the stamp come to 219 bytes, which leaves room for a suffix within a file system's 255.
const MAX_PART_BYTES = 100

/** `site_borehole_YYYYMMDD_HHMM.extension`, in the local time at which the survey started. */
export function surveyFileName ({ site, borehole, survey }, extension) {
  const stamp = asRecorded(survey.startedAt).format('YYYYMMDD_HHmm')
  return `${namePart(site.name) || 'site'}_${namePart(borehole.code) || 'borehole'}_${stamp}.${extension}`
}

function namePart (text) {
  const words = text.normalize('NFC').match(WORD) ?? []
  let part = ''
  for (const character of words.join('-')) {
    if (Buffer.byteLength(part + character) > MAX_PART_BYTES) break
    part += character
  }
  return part.replace(/-$/, '')
}
