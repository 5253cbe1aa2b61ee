export class UnreadableFrameError extends Error {
  override readonly name = 'UnreadableFrameError';

  constructor(readonly markerTimeMs: number) {
    super(`No frame can be decoded for the marker at ${markerTimeMs} ms`);
  }
}
