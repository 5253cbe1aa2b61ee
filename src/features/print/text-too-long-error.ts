export class TextTooLongError extends Error {
  override readonly name = 'TextTooLongError';

  constructor(textLength: number, photoCount: number) {
    super(`textLength ${textLength} leaves no space for ${photoCount} photos`);
  }
}
