import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { FrameStepButton } from '@/features/video/components/frame-step-button';
import {
  TimelineScrubber,
  type TimelineScrubberProps
} from '@/features/video/components/timeline-scrubber';
import { TimelineZoomMenu } from '@/features/video/components/timeline-zoom-menu';
import { useTimelineViewport } from '@/features/video/hooks/use-timeline-viewport';
import { formatDuration, formatFrameTime } from '@/features/video/time-format';
import type { TimelinePlayer } from '@/features/video/timeline-player';

// A timestamp cannot wrap, and it shares its row with four buttons.
const MAX_FONT_SCALE = 1.2;

function TimeReadout({ player }: { player: TimelinePlayer }): ReactElement {
  const timeMs = useStore(player.store, state => state.timeMs);

  return (
    <View accessible className="flex-1 flex-row flex-wrap items-baseline gap-x-1">
      <Text variant="large" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatFrameTime(player.timeline, timeMs)}
      </Text>
      <Text variant="small" tone="muted" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
        / {formatDuration(player.timeline.durationMs)}
      </Text>
    </View>
  );
}

function PlayButton({ player }: { player: TimelinePlayer }): ReactElement {
  const isPlaying = useStore(player.store, state => state.mode === 'playing');

  return isPlaying ? (
    <IconButton icon={Pause} label="Pause" variant="filled" onPress={() => player.pause()} />
  ) : (
    <IconButton icon={Play} label="Play" variant="filled" onPress={() => player.play()} />
  );
}

/** The zoomable timeline with the time and the transport buttons below it. */
export function PlaybackControls(
  props: Pick<TimelineScrubberProps, 'session' | 'ticks' | 'onTickPress'>
): ReactElement {
  const { player, timeline } = props.session;
  const { viewport, zoomViewport } = useTimelineViewport(player);

  return (
    <View className="max-w-content w-full gap-1.5 self-center px-4 pt-2">
      <TimelineScrubber {...props} viewport={viewport} onZoom={zoomViewport} />
      <View className="flex-row items-center">
        <TimeReadout player={player} />
        <TimelineZoomMenu
          durationMs={timeline.durationMs}
          spanMs={viewport.spanMs}
          onZoom={zoomViewport}
        />
        <View className="flex-row gap-2">
          <FrameStepButton player={player} direction={-1} />
          <PlayButton player={player} />
          <FrameStepButton player={player} direction={1} />
        </View>
      </View>
    </View>
  );
}
