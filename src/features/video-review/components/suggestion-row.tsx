import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { FrameThumbnail } from '@/features/video-review/components/frame-thumbnail';
import { getFrameDecodeMs } from '@/features/video/frame-times';
import type { VideoSession } from '@/features/video/hooks/use-video-session';
import { formatFrameTime } from '@/features/video/time-format';

interface SuggestionRowProps {
  session: VideoSession;
  timeMs: number;
  isSelected: boolean;
  onPress: () => void;
  onAccept: () => void;
  onDismiss: () => void;
}

export function SuggestionRow({
  session,
  timeMs,
  isSelected,
  onPress,
  onAccept,
  onDismiss
}: SuggestionRowProps): ReactElement {
  const timestamp = formatFrameTime(session.timeline, timeMs);

  return (
    <>
      <ListRow
        aria-label={`Suggestion at ${timestamp}`}
        aria-selected={isSelected}
        title={timestamp}
        subtitle="Suggested"
        isHighlighted={isSelected}
        leading={
          <FrameThumbnail session={session} timeMs={getFrameDecodeMs(session.timeline, timeMs)} />
        }
        actions={
          <>
            <IconButton
              icon={Check}
              label={`Accept suggestion at ${timestamp}`}
              tone="accent"
              onPress={onAccept}
            />
            <IconButton
              icon={X}
              label={`Dismiss suggestion at ${timestamp}`}
              tone="muted"
              onPress={onDismiss}
            />
          </>
        }
        onPress={onPress}
      />
      <View className="bg-warning absolute top-3.5 bottom-3.5 left-1.25 w-1 rounded-full" />
    </>
  );
}
