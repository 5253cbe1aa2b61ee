import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FrameImage } from '@/features/video/components/frame-image';
import { getFrameDecodeMs } from '@/features/video/frame-times';
import type { VideoSession } from '@/features/video/hooks/use-video-session';
import {
  getViewportFraction,
  listViewportTiles,
  type TimelineViewport
} from '@/features/video/timeline-viewport';

/** Independent of the width, so that a resized window keeps its decoded frames. */
const TILE_COUNT = 8;

interface FilmstripProps {
  session: VideoSession;
  viewport: TimelineViewport;
  widthPx: number;
}

/** Decodes only the tiles within `viewport`, whatever the duration. */
export function Filmstrip({ session, viewport, widthPx }: FilmstripProps): ReactElement {
  const { source, timeline, loadThumbnail } = session;

  return (
    <View className="absolute right-0 bottom-1.5 left-0 h-11 overflow-hidden rounded-sm opacity-80">
      {listViewportTiles(timeline.durationMs, viewport, TILE_COUNT).map(({ startMs, spanMs }) => (
        <View
          key={startMs}
          testID="frame-thumbnail"
          className="bg-muted absolute h-full"
          style={{
            left: getViewportFraction(viewport, startMs) * widthPx,
            width: (spanMs / viewport.spanMs) * widthPx - 1
          }}
        >
          <FrameImage
            loadImage={loadThumbnail}
            timeMs={getFrameDecodeMs(timeline, startMs + spanMs / 2)}
            rotationDegrees={source.rotationDegrees}
            contentFit="cover"
          />
        </View>
      ))}
    </View>
  );
}
