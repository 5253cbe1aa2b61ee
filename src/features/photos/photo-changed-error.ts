/** The photo that a write was going to replace changed while the new files were written. */
export class PhotoChangedError extends Error {
  override readonly name = 'PhotoChangedError';
}
