import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/components/ui/announcement';
import { Text } from '@/components/ui/text';
import { MAX_CONTROLS_FONT_SCALE } from '@/features/capture/controls-font-scale';
import { useElapsedSeconds } from '@/features/recording/hooks/use-elapsed-seconds';
import type { Recorder } from '@/features/recording/recorder';
import { formatCount } from '@/lib/text';

/** The bar's time span grows by this much whenever the recording reaches its end. */
const SPAN_STEP_MS = 30_000;

function MarkerTicks({ timesMs, spanMs }: { timesMs: number[]; spanMs: number }): ReactElement[] {
  return timesMs.map((timeMs, index) => (
    <View
      key={index}
      testID="marker-tick"
      className="bg-accent absolute top-0 -ml-0.5 h-5 w-1 rounded-full"
      style={{ left: `${Math.min(100, (timeMs * 100) / spanMs)}%` }}
    />
  ));
}

export function MarkerBar({ recorder }: { recorder: Recorder }): ReactElement {
  const markerTimesMs = useStore(recorder.store, state => state.markerTimesMs);
  const elapsedMs = useElapsedSeconds(recorder) * 1000;
  const spanMs = (Math.floor(elapsedMs / SPAN_STEP_MS) + 1) * SPAN_STEP_MS;
  const markerCount = markerTimesMs.length;
  useAnnouncement(markerCount > 0 ? `Marker ${markerCount} added` : null);

  return (
    <View className="gap-2">
      <View aria-hidden className="h-5 justify-center">
        <View className="bg-border h-1.5 overflow-hidden rounded-full">
          <View
            className="bg-muted-foreground h-full opacity-50"
            style={{ width: `${(elapsedMs * 100) / spanMs}%` }}
          />
        </View>
        <MarkerTicks timesMs={markerTimesMs} spanMs={spanMs} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Text
          variant="small"
          tone="muted"
          isTabular
          maxFontSizeMultiplier={MAX_CONTROLS_FONT_SCALE}
        >
          {formatCount(markerCount, 'marker')}
        </Text>
        <Text variant="small" tone="muted" maxFontSizeMultiplier={MAX_CONTROLS_FONT_SCALE}>
          Either volume key marks a state
        </Text>
      </View>
    </View>
  );
}
