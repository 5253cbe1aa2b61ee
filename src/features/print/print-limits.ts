export interface PrintedPhotoLimits {
  maxEdgePx: number;
  maxBase64Length: number;
}

// The print engine holds the whole document in memory. A step has at most one primary and three
// other photos, so 200 steps and the cover embed at most 63.2 MB, which leaves room for the text
// in a document of 65 MB.
export const MAX_PRINTED_STEP_COUNT = 200;
export const PRIMARY_PHOTO_LIMITS: PrintedPhotoLimits = {
  maxEdgePx: 1000,
  maxBase64Length: 150_000
};
export const OTHER_PHOTO_LIMITS: PrintedPhotoLimits = { maxEdgePx: 560, maxBase64Length: 55_000 };
