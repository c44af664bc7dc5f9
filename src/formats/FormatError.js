/** Why a file can't be read or written. `code` is a key of the `formats` translations, and `details` fills in its sentence. */
export class FormatError extends Error {
  constructor (code, details = {}) {
    super(code)
    this.name = 'FormatError'
    this.code = code
    this.details = details
  }
}
