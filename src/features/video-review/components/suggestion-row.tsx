import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { FrameRow } from '@/features/video-review/components/frame-row';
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
      <FrameRow
        session={session}
        decodeMs={getFrameDecodeMs(session.timeline, timeMs)}
        label={`Suggestion at ${timestamp}`}
        title={timestamp}
        subtitle="Suggested"
        isSelected={isSelected}
        onPress={onPress}
      >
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
      </FrameRow>
      <View className="bg-warning absolute top-3.5 bottom-3.5 left-1.25 w-1 rounded-full" />
    </>
  );
}
