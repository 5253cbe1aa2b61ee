import Film from 'lucide-react-native/icons/film';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { FrameImage } from '@/features/video/components/frame-image';
import type { VideoSession } from '@/features/video/hooks/use-video-session';

// The title holds a timestamp, which cannot wrap.
const MAX_TITLE_FONT_SCALE = 1.7;

interface FrameRowProps {
  session: VideoSession;
  decodeMs: number;
  /** The accessible name. */
  label: string;
  title: string;
  subtitle: string;
  isSelected: boolean;
  onPress: () => void;
  /** The controls at the trailing edge. */
  children: ReactNode;
}

/** A row of the review list, with a thumbnail of the frame at `decodeMs`. */
export function FrameRow({
  session,
  decodeMs,
  label,
  isSelected,
  children,
  ...rowProps
}: FrameRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      aria-label={label}
      aria-selected={isSelected}
      isHighlighted={isSelected}
      maxTitleFontScale={MAX_TITLE_FONT_SCALE}
      leading={
        <View
          testID="frame-thumbnail"
          className="bg-muted h-10 w-14 items-center justify-center overflow-hidden rounded-sm"
        >
          <Icon icon={Film} tone="muted" size={16} />
          <FrameImage
            loadImage={session.loadThumbnail}
            timeMs={decodeMs}
            rotationDegrees={session.source.rotationDegrees}
            contentFit="cover"
          />
        </View>
      }
      actions={children}
    />
  );
}
