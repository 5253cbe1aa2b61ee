import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue
} from 'react-native-reanimated';

import { useAppServices } from '@/db/app-services';
import type { Photo } from '@/db/schema/project-tables';
import { useQuery } from '@/db/use-query';
import { MarkupCanvas } from '@/features/markup/components/markup-canvas';
import { PinButtons } from '@/features/markup/components/pin-buttons';
import { UnavailablePhoto } from '@/features/markup/components/unavailable-photo';
import { INITIAL_VIEWPORT, type Viewport } from '@/features/markup/geometry/viewport';
import { usePhotoLayout } from '@/features/markup/hooks/use-photo-layout';
import { getMarks } from '@/features/markup/markup.repository';
import type { Size } from '@/lib/image-size';
import { resolveDocumentUri } from '@/platform/file-locations';
import { mergeClassNames } from '@/theme/merge-class-names';

/** Leaves room for the buttons on a panorama. */
const MIN_HEIGHT_PX = 180;

/** Returns the height of a `PhotoView` whose photo fills `widthPx`; at least `MIN_HEIGHT_PX`. */
export function getPhotoViewHeight(photoSize: Size, widthPx: number): number {
  return Math.max(MIN_HEIGHT_PX, (widthPx * photoSize.height) / photoSize.width);
}

interface PhotoViewProps {
  photo: Pick<Photo, 'id' | 'path' | 'thumbnailPath' | 'width' | 'height'>;
  /** The accessible name of the photo. */
  label: string;
  /** Must give the view a size. The background is transparent by default. */
  className?: string;
  isMarkupVisible?: boolean;
  /** Draws a halo around the pins that are linked to this part. */
  highlightedPartId?: string | null;
  /** Zooms and pans the photo, which is then decoded at full size instead of display size. */
  viewport?: SharedValue<Viewport>;
  onPress?: () => void;
  /** Makes each linked pin a button. Not supported together with `viewport`. */
  onPinPress?: (partId: string) => void;
  /** Called when the file is missing or damaged. */
  onLoadError?: () => void;
  /** Buttons for the placeholder that replaces a missing or damaged file. */
  recoveryActions?: ReactNode;
}

/** Shows a whole photo, centred, with its markup. */
export function PhotoView({
  photo,
  label,
  className,
  isMarkupVisible = true,
  highlightedPartId = null,
  viewport: zoomableViewport,
  onPress,
  onPinPress,
  onLoadError,
  recoveryActions
}: PhotoViewProps): ReactElement {
  const { files } = useAppServices();
  const marks = useQuery(getMarks, photo.id);
  const { layout, measureContainer } = usePhotoLayout(photo);
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const fixedViewport = useSharedValue(INITIAL_VIEWPORT);
  const viewport = zoomableViewport ?? fixedViewport;
  const isZoomable = zoomableViewport !== undefined;
  const isAvailable = failedPath !== photo.path;
  // A canvas holds a GPU surface, so none is mounted unless it has something to draw.
  const hasCanvas = isAvailable && isMarkupVisible && marks.length > 0 && layout.fitted.width > 0;

  const transformStyle = useAnimatedStyle(() => {
    'worklet';
    const { x, y, zoom } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  function handleLoadError(): void {
    setFailedPath(photo.path);
    onLoadError?.();
  }

  const image = (
    <Animated.View aria-hidden pointerEvents="none" style={[styles.fill, transformStyle]}>
      <Image
        source={{ uri: resolveDocumentUri(files, photo.path) }}
        placeholder={{ uri: resolveDocumentUri(files, photo.thumbnailPath) }}
        recyclingKey={photo.path}
        contentFit="contain"
        placeholderContentFit="contain"
        allowDownscaling={!isZoomable}
        enforceEarlyResizing={!isZoomable}
        // A full-size bitmap takes 48 MB at 12 MP and must not outlive its screen.
        cachePolicy={isZoomable ? 'none' : 'memory'}
        onError={handleLoadError}
        style={styles.fill}
      />
    </Animated.View>
  );

  return (
    <View className={mergeClassNames('overflow-hidden', className)} onLayout={measureContainer}>
      {!isAvailable && <UnavailablePhoto>{recoveryActions}</UnavailablePhoto>}
      {isAvailable && onPress && (
        <Pressable role="button" aria-label={label} onPress={onPress} style={styles.fill}>
          {image}
        </Pressable>
      )}
      {isAvailable && !onPress && (
        <View accessible role="img" aria-label={label} style={styles.fill}>
          {image}
        </View>
      )}
      {hasCanvas && (
        <MarkupCanvas
          marks={marks}
          layout={layout}
          viewport={viewport}
          highlightedPartId={highlightedPartId}
        />
      )}
      {hasCanvas && onPinPress && (
        <PinButtons
          marks={marks}
          layout={layout}
          highlightedPartId={highlightedPartId}
          onPinPress={onPinPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
