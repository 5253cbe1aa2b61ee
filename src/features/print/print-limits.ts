import { sumBy } from 'es-toolkit/math';

import type { PhotoSlot } from '@/db/schema/enums';
import { TextTooLongError } from '@/features/print/text-too-long-error';

export interface PrintedPhotoLimits {
  maxEdgePx: number;
  maxBase64Length: number;
}

export const MAX_PRINTED_STEP_COUNT = 200;

/** Android's WebView loads the HTML as a base64 data URL, and discards one over 20 MiB. */
const MAX_HTML_LENGTH = 15_000_000;
const PRIMARY_PHOTO_LIMITS = { maxEdgePx: 1000, maxBase64Length: 150_000 };
const OTHER_PHOTO_LIMITS = { maxEdgePx: 560, maxBase64Length: 55_000 };
/** Below this fraction of its usual length, a photo is no longer recognizable. */
const MIN_LENGTH_FRACTION = 0.05;

/** Returns limits for one photo per element of `slots`, which together fit beside the text. */
export function allocatePhotoLimits(slots: PhotoSlot[], textLength: number): PrintedPhotoLimits[] {
  const limits = slots.map(slot =>
    slot === 'primary' ? PRIMARY_PHOTO_LIMITS : OTHER_PHOTO_LIMITS
  );
  const totalLength = sumBy(limits, ({ maxBase64Length }) => maxBase64Length);
  const lengthFraction = Math.min(1, (MAX_HTML_LENGTH - textLength) / totalLength);
  if (lengthFraction < MIN_LENGTH_FRACTION) {
    throw new TextTooLongError(textLength, slots.length);
  }
  return limits.map(({ maxEdgePx, maxBase64Length }) => ({
    maxEdgePx,
    maxBase64Length: Math.floor(maxBase64Length * lengthFraction)
  }));
}
