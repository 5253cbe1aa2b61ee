import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { getViewportFraction, type TimelineViewport } from '@/features/video/timeline-viewport';
import { mergeClassNames } from '@/theme/merge-class-names';

const TICK_WIDTH_PX = 32;
const MIN_LINE_SPACING_PX = 4;
const MIN_BADGE_SPACING_PX = 21;

const VARIANTS = {
  solid: { line: 'bg-accent', badge: 'border-primary bg-primary', text: 'text-white' },
  selected: { line: 'bg-accent', badge: 'border-accent bg-accent', text: 'text-background' },
  outlined: { line: 'bg-warning', badge: 'border-warning bg-background', text: 'text-warning' },
  muted: { line: 'bg-muted-foreground', badge: 'border-raised bg-raised', text: 'text-foreground' }
};

export interface TimelineTick {
  id: string;
  timeMs: number;
  /** Up to three characters, displayed in a badge above the filmstrip. */
  label: string;
  variant: keyof typeof VARIANTS;
}

interface PositionedTick extends TimelineTick {
  x: number;
}

/** Drops each tick within `spacingPx` of a kept one, which also bounds the number of views. */
function removeOverlaps(ticks: PositionedTick[], spacingPx: number): PositionedTick[] {
  const keptTicks = ticks.filter(tick => tick.variant === 'selected');
  for (const tick of ticks) {
    if (keptTicks.every(kept => Math.abs(kept.x - tick.x) >= spacingPx)) {
      keptTicks.push(tick);
    }
  }
  return keptTicks;
}

function Tick({ tick, hasBadge }: { tick: PositionedTick; hasBadge: boolean }): ReactElement {
  const classNames = VARIANTS[tick.variant];

  return (
    <View
      className="absolute bottom-1.5 items-center"
      style={{ left: tick.x - TICK_WIDTH_PX / 2, width: TICK_WIDTH_PX }}
    >
      {hasBadge && (
        <View
          className={mergeClassNames(
            'h-5 min-w-5 items-center justify-center rounded-full border px-0.5',
            classNames.badge
          )}
        >
          <Text
            variant="caption"
            allowFontScaling={false}
            className={mergeClassNames('font-bold', classNames.text)}
          >
            {tick.label}
          </Text>
        </View>
      )}
      <View
        className={mergeClassNames(
          'border-background h-11.5 w-1 border-r border-l',
          classNames.line
        )}
      />
    </View>
  );
}

interface TimelineTicksProps {
  /** Where ticks overlap, a selected one is drawn, or else the first in this array. */
  ticks: TimelineTick[];
  viewport: TimelineViewport;
  widthPx: number;
}

export function TimelineTicks({ ticks, viewport, widthPx }: TimelineTicksProps): ReactElement[] {
  const visibleTicks = ticks
    .map(tick => ({ ...tick, x: getViewportFraction(viewport, tick.timeMs) * widthPx }))
    .filter(({ x }) => x >= 0 && x <= widthPx);
  const lineTicks = removeOverlaps(visibleTicks, MIN_LINE_SPACING_PX);
  const badgeTicks = removeOverlaps(lineTicks, MIN_BADGE_SPACING_PX);

  return lineTicks.map(tick => (
    <Tick key={tick.id} tick={tick} hasBadge={badgeTicks.includes(tick)} />
  ));
}
