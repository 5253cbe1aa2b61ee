import { minBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { useState, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { Filmstrip } from '@/features/video/components/filmstrip';
import { TimelineTicks, type TimelineTick } from '@/features/video/components/timeline-ticks';
import type { VideoSession } from '@/features/video/hooks/use-video-session';
import { formatDuration } from '@/features/video/time-format';
import type { TimelinePlayer } from '@/features/video/timeline-player';
import { getViewportFraction, type TimelineViewport } from '@/features/video/timeline-viewport';

const DRAG_THRESHOLD_PX = 4;
const TICK_TAP_RADIUS_PX = 12;
const ACCESSIBILITY_STEP_FRACTION = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface PlayheadProps {
  player: TimelinePlayer;
  viewport: TimelineViewport;
  widthPx: number;
}

/** The only part of the scrubber that renders when the time changes. */
function Playhead({ player, viewport, widthPx }: PlayheadProps): ReactElement {
  const timeMs = useStore(player.store, state => state.timeMs);
  const translateX = clamp(getViewportFraction(viewport, timeMs), 0, 1) * widthPx;

  function adjustTime({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    player.seekTo(timeMs + direction * viewport.spanMs * ACCESSIBILITY_STEP_FRACTION);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label="Timeline"
      aria-valuetext={`${formatDuration(timeMs)} of ${formatDuration(player.timeline.durationMs)}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustTime}
      className="absolute inset-0 justify-end"
    >
      <View
        className="border-background -ml-0.75 h-14 w-1.5 rounded-full border bg-white"
        style={{ transform: [{ translateX }] }}
      />
    </View>
  );
}

export interface TimelineScrubberProps {
  session: VideoSession;
  viewport: TimelineViewport;
  ticks: TimelineTick[];
  onTickPress: (tick: TimelineTick) => void;
  onZoom: (scale: number) => void;
}

/** A filmstrip: drag to scrub, tap to seek or to choose a tick, pinch to zoom. */
export function TimelineScrubber({
  session,
  viewport,
  ticks,
  onTickPress,
  onZoom
}: TimelineScrubberProps): ReactElement {
  const { player } = session;
  const [widthPx, setWidthPx] = useState(0);

  function getTimeMs(x: number): number {
    return viewport.startMs + clamp(x / widthPx, 0, 1) * viewport.spanMs;
  }

  function handleTap(x: number): void {
    const getDistancePx = (tick: TimelineTick): number =>
      Math.abs(getViewportFraction(viewport, tick.timeMs) * widthPx - x);
    const nearestTick = minBy(ticks, getDistancePx);
    if (nearestTick && getDistancePx(nearestTick) <= TICK_TAP_RADIUS_PX) {
      onTickPress(nearestTick);
    } else {
      player.seekTo(getTimeMs(x));
    }
  }

  // Every callback seeks the player or sets React state, so none can run on the UI thread.
  const pan = Gesture.Pan()
    .withTestId('timeline-pan')
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX])
    .onUpdate(({ x }) => player.seekTo(getTimeMs(x), 'scrubbing'))
    .onEnd(() => player.pause());
  const pinch = Gesture.Pinch()
    .withTestId('timeline-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange }) => onZoom(scaleChange));
  const tap = Gesture.Tap()
    .withTestId('timeline-tap')
    .runOnJS(true)
    .onStart(({ x }) => handleTap(x));

  return (
    <GestureDetector gesture={Gesture.Race(pinch, pan, tap)}>
      <View
        collapsable={false}
        className="h-18"
        onLayout={event => setWidthPx(event.nativeEvent.layout.width)}
      >
        {widthPx > 0 && (
          <View aria-hidden className="flex-1">
            <Filmstrip session={session} viewport={viewport} widthPx={widthPx} />
            <TimelineTicks ticks={ticks} viewport={viewport} widthPx={widthPx} />
          </View>
        )}
        <Playhead player={player} viewport={viewport} widthPx={widthPx} />
      </View>
    </GestureDetector>
  );
}
