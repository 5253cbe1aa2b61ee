import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/components/ui/announcement';
import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { BorderFlash } from '@/features/capture/components/border-flash';
import { useElapsedSeconds } from '@/features/recording/hooks/use-elapsed-seconds';
import type { Recorder } from '@/features/recording/recorder';
import type { RecorderStatus } from '@/features/recording/recorder-state';
import type { SegmentResult } from '@/features/recording/segment-recording.service';
import { formatDuration } from '@/features/video/time-format';
import { useIsLargeText } from '@/theme/font-scale';
import { mergeClassNames } from '@/theme/merge-class-names';

// The viewfinder has a fixed size and cannot scroll.
const MAX_FONT_SCALE = 1.3;

const STATUS_LABELS: Record<RecorderStatus, string | null> = {
  idle: null,
  recording: 'Recording',
  paused: 'Paused, not recording',
  saving: 'Saving video…',
  finished: 'Saving video…'
};

const INTERRUPTION_MESSAGES: Record<SegmentResult, string> = {
  complete: 'The recording was interrupted. Your video and markers are safe.',
  failed: 'The camera stopped by itself. Resume, or stop to see what was saved.',
  notStarted: 'The camera did not start again. What you recorded before is safe.'
};

function RecordingTimer({ recorder }: { recorder: Recorder }): ReactElement {
  const isRecording = useStore(recorder.store, state => state.status === 'recording');
  const elapsedSeconds = useElapsedSeconds(recorder);

  return (
    <View className="bg-overlay mt-3 flex-row items-center gap-2 self-center rounded-full px-3 py-1.5">
      <View
        className={mergeClassNames(
          'h-2.5 w-2.5 rounded-full',
          isRecording ? 'bg-recording' : 'bg-muted-foreground'
        )}
      />
      <Text
        role="timer"
        variant="heading"
        tone="white"
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDuration(elapsedSeconds * 1000).padStart('00:00'.length, '0')}
      </Text>
    </View>
  );
}

/** What the viewfinder shows from Record on; readable from a distance. */
export function RecordingOverlay({ recorder }: { recorder: Recorder }): ReactElement {
  const { status, markerTimesMs, interruption } = useStore(recorder.store);
  const isPaused = status === 'paused';
  const iconSize = useIsLargeText() ? 32 : 56;
  useAnnouncement(STATUS_LABELS[status]);

  return (
    <>
      {status !== 'recording' && (
        // On a short screen, the zoom slider and the controls cover the bottom.
        <View className="bg-overlay absolute inset-0 items-center justify-center gap-3 px-5 pb-44">
          {isPaused ? (
            <Icon icon={Pause} tone="warning" size={iconSize} />
          ) : (
            <Spinner size="large" />
          )}
          <Text
            variant="title"
            tone="white"
            className="text-center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {STATUS_LABELS[status]}
          </Text>
          {isPaused && interruption !== null && (
            <Text tone="white" className="text-center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {INTERRUPTION_MESSAGES[interruption]}
            </Text>
          )}
        </View>
      )}
      <RecordingTimer recorder={recorder} />
      <BorderFlash eventCount={markerTimesMs.length} />
    </>
  );
}
