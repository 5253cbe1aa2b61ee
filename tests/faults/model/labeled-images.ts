import { randomUUID } from 'node:crypto';

import type { DecodedImage } from '@/platform/services/images';
import type { FakeStorage } from '@tests/support/fakes/fake-storage';
import { createTestJpeg } from '@tests/support/test-images';

const IMAGE_SIZE = { width: 8, height: 8 };
const JPEG = createTestJpeg(IMAGE_SIZE);
/** The start-of-image marker, the comment marker and the high byte of the comment's length. */
const HEADER = [0xff, 0xd8, 0xff, 0xfe, 0];
const LENGTH_FIELD_BYTES = 2;

/** Returns a JPEG that has `label` in a comment segment. */
export function createLabeledJpeg(label: string) {
  const header = Buffer.from([...HEADER, LENGTH_FIELD_BYTES + label.length]);

  return Buffer.concat([header, Buffer.from(label), JPEG.subarray(2)]);
}

export function readJpegLabel(content: Uint8Array) {
  const start = HEADER.length + 1;
  const end = start + content[HEADER.length] - LENGTH_FIELD_BYTES;

  return Buffer.from(content.subarray(start, end)).toString();
}

/** Returns an image that encodes as a copy of its file, which is fast and keeps the label. */
export function createCopyingImage(storage: FakeStorage, sourceUri: string): DecodedImage {
  const { bytes } = storage.getFile(sourceUri);

  return {
    ...IMAGE_SIZE,
    async encodeToFile() {
      const uri = `${storage.cacheDirectoryUri}${randomUUID()}.jpg`;
      storage.writeFile(uri, bytes);

      return { uri, ...IMAGE_SIZE };
    },
    release: () => undefined
  };
}
