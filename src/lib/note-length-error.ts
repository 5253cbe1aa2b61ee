/** Merging two notes would exceed the maximum note length. */
export class NoteLengthError extends Error {
  override readonly name = 'NoteLengthError';
}
