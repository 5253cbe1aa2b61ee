/** 1.25 frames per second: decoding dominates the duration of a scan on a phone. */
export const SAMPLE_INTERVAL_MS = 800;

export const FIRST_SAMPLE_TIME_MS = SAMPLE_INTERVAL_MS / 2;

/** Twice the analyzed size, so that averaging removes part of the decoder's aliasing and noise. */
export const SAMPLE_MAX_EDGE_PX = 160;

/** Returns the center of each whole sample interval in `durationMs`. */
export function getSampleTimesMs(durationMs: number): number[] {
  return Array.from(
    { length: Math.floor(durationMs / SAMPLE_INTERVAL_MS) },
    (_, index) => FIRST_SAMPLE_TIME_MS + index * SAMPLE_INTERVAL_MS
  );
}
