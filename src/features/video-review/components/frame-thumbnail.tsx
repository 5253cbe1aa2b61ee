import Film from 'lucide-react-native/icons/film';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { FrameImage } from '@/features/video/components/frame-image';
import type { VideoSession } from '@/features/video/hooks/use-video-session';

interface FrameThumbnailProps {
  session: VideoSession;
  timeMs: number;
}

export function FrameThumbnail({ session, timeMs }: FrameThumbnailProps): ReactElement {
  return (
    <View
      testID="frame-thumbnail"
      className="bg-muted h-10 w-14 items-center justify-center overflow-hidden rounded-sm"
    >
      <Icon icon={Film} tone="muted" size={16} />
      <FrameImage
        loadImage={session.loadThumbnail}
        timeMs={timeMs}
        rotationDegrees={session.source.rotationDegrees}
        contentFit="cover"
      />
    </View>
  );
}
