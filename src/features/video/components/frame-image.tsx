import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RotatedView } from '@/components/ui/rotated-view';
import type { FrameImageLoader } from '@/features/video/frame-image.service';
import type { RotationDegrees } from '@/lib/rotation';

interface FrameImageProps {
  loadImage: FrameImageLoader;
  timeMs: number;
  rotationDegrees: RotationDegrees;
  contentFit: 'contain' | 'cover';
}

/** Fills its parent with the frame at `timeMs`. Renders nothing until the frame is decoded. */
export function FrameImage({
  loadImage,
  timeMs,
  rotationDegrees,
  contentFit
}: FrameImageProps): ReactElement | null {
  const [image, setImage] = useState<{ timeMs: number; uri: string }>();

  useEffect(() => {
    const controller = new AbortController();
    void loadImage(timeMs, controller.signal)
      .catch(() => null)
      .then(uri => {
        if (uri !== null && !controller.signal.aborted) {
          setImage({ timeMs, uri });
        }
      });
    return () => controller.abort();
  }, [loadImage, timeMs]);

  if (image?.timeMs !== timeMs) {
    return null;
  }

  return (
    <RotatedView rotationDegrees={rotationDegrees}>
      <Image
        aria-hidden
        source={{ uri: image.uri }}
        contentFit={contentFit}
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
    </RotatedView>
  );
}
