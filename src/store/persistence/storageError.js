export class StorageError extends Error {
  /** @param {'read-failed'|'write-failed'|'damaged'|'newer-version'} code */
  constructor (code, cause) {
    super(cause?.message ?? code, { cause })
    this.name = 'StorageError'
    this.code = code
  }
}
