import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkImage
} from '@shopify/react-native-skia';

import type { AppServices } from '@/db/app-services';
import type { Photo } from '@/db/schema/project-tables';
import type { Markup } from '@/db/schema/state-tables';
import { drawMarkup } from '@/features/markup/drawing/draw-markup';
import { getMarks } from '@/features/markup/markup.repository';
import { encodeJpeg } from '@/features/photos/jpeg-encoding.service';
import { THUMBNAIL_EDGE_PX } from '@/features/photos/photo-file.service';
import type { PrintedPhotoLimits } from '@/features/print/print-limits';
import { limitLongEdge } from '@/lib/image-size';
import { resolveDocumentUri } from '@/platform/file-locations';

const INTERMEDIATE_JPEG_QUALITY = 0.95;
const JPEG_QUALITY_PERCENT = 75;
/** The factor by which a photo shrinks each time its encoding exceeds the limit. */
const EDGE_REDUCTION = 0.85;

/** Resolves with null when the stored photo is unreadable. */
async function downscalePhoto(
  { files, images }: AppServices,
  photo: Photo,
  maxEdgePx: number
): Promise<Uint8Array | null> {
  const image = await images.decodeImage(resolveDocumentUri(files, photo.path)).catch(() => null);
  if (image === null) {
    return null;
  }
  const settings = { maxEdgePx, quality: INTERMEDIATE_JPEG_QUALITY };
  const { content } = await encodeJpeg(files, image, settings).finally(() => image.release());
  return content;
}

/** Skia decodes only at full size, so it gets the thumbnail or a downscaled copy. */
function readSmallJpeg(
  services: AppServices,
  photo: Photo,
  maxEdgePx: number
): Promise<Uint8Array | null> {
  if (maxEdgePx > THUMBNAIL_EDGE_PX) {
    return downscalePhoto(services, photo, maxEdgePx);
  }
  const thumbnailUri = resolveDocumentUri(services.files, photo.thumbnailPath);
  return services.files
    .readBytes(thumbnailUri)
    .catch(() => downscalePhoto(services, photo, maxEdgePx));
}

function encodeMarkedImage(image: SkImage, marks: Markup[], maxEdgePx: number): string {
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  const frame = { x: 0, y: 0, ...limitLongEdge(source, maxEdgePx), zoom: 1 };
  const surface = Skia.Surface.Make(frame.width, frame.height);
  if (surface === null) {
    throw new Error(`Cannot allocate a ${frame.width}×${frame.height} surface`);
  }

  const canvas = surface.getCanvas();
  canvas.drawImageRectOptions(image, source, frame, FilterMode.Linear, MipmapMode.Linear);
  drawMarkup(canvas, marks, frame);
  const snapshot = surface.makeImageSnapshot();
  const jpegBase64 = snapshot.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY_PERCENT);
  snapshot.dispose();
  surface.dispose();
  return jpegBase64;
}

/** Returns the photo with its markup as a base64 JPEG within `limits`, or null if unreadable. */
export async function renderPrintedPhoto(
  services: AppServices,
  photo: Photo,
  { maxEdgePx, maxBase64Length }: PrintedPhotoLimits
): Promise<string | null> {
  const bytes = await readSmallJpeg(services, photo, maxEdgePx);
  const data = bytes && Skia.Data.fromBytes(bytes);
  const image = data && Skia.Image.MakeImageFromEncoded(data);
  try {
    if (image === null) {
      return null;
    }
    const marks = getMarks(services.store.database, photo.id);
    for (let edgePx = maxEdgePx; ; edgePx *= EDGE_REDUCTION) {
      const jpegBase64 = encodeMarkedImage(image, marks, edgePx);
      if (jpegBase64.length <= maxBase64Length) {
        return jpegBase64;
      }
    }
  } finally {
    image?.dispose();
    data?.dispose();
  }
}
