import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { ChipButton } from '@/components/ui/chip';
import type { StateWithoutText } from '@/features/states/state.repository';
import { useAppNavigation } from '@/navigation/use-app-navigation';

interface WatchVideoButtonProps {
  state: StateWithoutText;
  className?: string;
}

/** Renders nothing for a state that has no source video. */
export function WatchVideoButton({ state, className }: WatchVideoButtonProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { sourceVideoId: videoSourceId, sourceTimeMs: timeMs } = state;
  if (videoSourceId === null || timeMs === null) {
    return null;
  }

  return (
    <ChipButton
      icon={Play}
      label="Watch video"
      className={className}
      onPress={() => navigation.navigate('VideoPlayback', { videoSourceId, timeMs })}
    />
  );
}
