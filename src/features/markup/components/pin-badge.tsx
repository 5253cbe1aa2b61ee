import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Markup } from '@/db/schema/state-tables';
import { MARKUP_COLOR_STYLES } from '@/features/markup/markup-colors';
import { mergeClassNames } from '@/theme/merge-class-names';

// A badge has a fixed height.
const MAX_FONT_SCALE = 1.3;
const MAX_BADGE_COUNT = 4;
const BADGE_CLASS_NAME = 'h-6.5 min-w-6.5 items-center justify-center rounded-full px-1';

type Pin = Pick<Markup, 'id' | 'color' | 'pinNumber'>;

export function PinBadge({ pin }: { pin: Pin }): ReactElement {
  const { fill, text } = MARKUP_COLOR_STYLES[pin.color];

  return (
    <View
      aria-hidden
      className={mergeClassNames(
        BADGE_CLASS_NAME,
        pin.color === 'white' && 'border-muted-foreground border'
      )}
      style={{ backgroundColor: fill }}
    >
      <Text
        variant="label"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="font-bold"
        style={{ color: text }}
      >
        {pin.pinNumber}
      </Text>
    </View>
  );
}

/** At most `MAX_BADGE_COUNT` badges, the last of which counts any remaining pins. */
export function PinBadges({ pins }: { pins: Pin[] }): ReactElement {
  const visiblePins = pins.length > MAX_BADGE_COUNT ? pins.slice(0, MAX_BADGE_COUNT - 1) : pins;
  const overflowCount = pins.length - visiblePins.length;

  return (
    <View className="flex-row flex-wrap justify-center gap-0.5">
      {visiblePins.map(pin => (
        <PinBadge key={pin.id} pin={pin} />
      ))}
      {overflowCount > 0 && (
        <View className={mergeClassNames(BADGE_CLASS_NAME, 'bg-muted px-0.5')}>
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            +{overflowCount}
          </Text>
        </View>
      )}
    </View>
  );
}
