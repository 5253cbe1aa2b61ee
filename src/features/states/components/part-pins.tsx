import { uniqBy } from 'es-toolkit/array';
import Bolt from 'lucide-react-native/icons/bolt';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { PhotoSlot } from '@/db/schema/enums';
import { PinBadges } from '@/features/markup/components/pin-badge';
import type { LinkedPin } from '@/features/markup/markup.repository';
import { SLOT_LABELS } from '@/features/states/photo-slots';
import { mergeClassNames } from '@/theme/merge-class-names';

// The column has a fixed width.
const MAX_FONT_SCALE = 1.2;

interface PartPinsProps {
  partId: string;
  /** The pins of all the state's parts, so that every row gets a column of the same width. */
  statePins: LinkedPin[];
  visibleSlot?: PhotoSlot;
}

/**
 * A part's pins on `visibleSlot`, or else those on its first photo with that photo's name. Each
 * photo numbers its pins from 1, so a number alone could match another part's pin.
 */
export function PartPins({
  partId,
  statePins,
  visibleSlot = 'primary'
}: PartPinsProps): ReactElement | null {
  if (statePins.length === 0) {
    return null;
  }
  const isColumnWide =
    statePins.some(pin => pin.slot !== visibleSlot) ||
    uniqBy(statePins, pin => pin.partId).length < statePins.length;
  const className = mergeClassNames('-my-1 items-center', isColumnWide ? 'w-14' : 'w-6.5');
  const pins = statePins.filter(pin => pin.partId === partId);
  if (pins.length === 0) {
    return (
      <View className={className}>
        <Icon icon={Bolt} tone="muted" />
      </View>
    );
  }
  const { slot } = pins.find(pin => pin.slot === visibleSlot) ?? pins[0];
  const slotPins = pins.filter(pin => pin.slot === slot);
  const numbers = slotPins.map(pin => pin.pinNumber).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={`${slotPins.length === 1 ? 'Pin' : 'Pins'} ${numbers} on ${SLOT_LABELS[slot]}`}
      className={className}
    >
      <PinBadges pins={slotPins} />
      {slot !== visibleSlot && (
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {SLOT_LABELS[slot]}
        </Text>
      )}
    </View>
  );
}
