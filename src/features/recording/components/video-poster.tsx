import Film from 'lucide-react-native/icons/film';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useAppServices } from '@/db/app-services';
import type { VideoSegment } from '@/db/schema/video-tables';
import { createPosterLoader } from '@/features/recording/poster.service';
import type { VideoListItem } from '@/features/recording/video-list.repository';
import { FrameImage } from '@/features/video/components/frame-image';
import type { RotationDegrees } from '@/lib/rotation';
import { mergeClassNames } from '@/theme/merge-class-names';

interface PosterFrameProps {
  segment: VideoSegment;
  rotationDegrees: RotationDegrees;
}

function PosterFrame({ segment, rotationDegrees }: PosterFrameProps): ReactElement {
  const services = useAppServices();
  const [loadImage] = useState(() => createPosterLoader(services, segment));
  const middleMs = Math.floor(segment.durationMs / 2);

  return (
    <FrameImage
      loadImage={loadImage}
      timeMs={middleMs}
      rotationDegrees={rotationDegrees}
      contentFit="cover"
    />
  );
}

interface VideoPosterProps {
  video: VideoListItem;
  /** Must set the size. */
  className: string;
}

/** Shows an icon until a frame of `video` is decoded, and when none can be. */
export function VideoPoster({ video, className }: VideoPosterProps): ReactElement {
  const { posterSegment: segment, rotationDegrees } = video;

  return (
    <View
      className={mergeClassNames(
        'bg-muted items-center justify-center overflow-hidden rounded-sm',
        className
      )}
    >
      <Icon icon={Film} tone="muted" />
      {segment && (
        <PosterFrame key={segment.id} segment={segment} rotationDegrees={rotationDegrees} />
      )}
    </View>
  );
}
