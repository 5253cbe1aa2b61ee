import type { Size } from '@/lib/image-size';
import type { RotationDegrees } from '@/lib/rotation';

export interface ImageEncodingOptions {
  format: 'jpeg' | 'png';
  /** From 0 to 1; ignored for PNG. */
  quality?: number;
  /** Applied before `rotationDegrees`. */
  size?: Size;
  rotationDegrees?: RotationDegrees;
}

export interface EncodedImage extends Size {
  /** A new file in the cache that the caller moves or deletes. Full storage may truncate it. */
  uri: string;
}

/** An upright bitmap in native memory, without pixel access. The caller must release it. */
export interface DecodedImage extends Size {
  /** Writes the pixels and no metadata. */
  encodeToFile(options: ImageEncodingOptions): Promise<EncodedImage>;
  release(): void;
}

export interface ImageService {
  /** Applies the EXIF orientation. Rejects when `uri` is not a readable image. */
  decodeImage(uri: string): Promise<DecodedImage>;
}
