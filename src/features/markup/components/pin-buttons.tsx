import type { ReactElement } from 'react';

import { Touchable } from '@/components/ui/touchable';
import type { Markup } from '@/db/schema/state-tables';
import { layOutPins } from '@/features/markup/geometry/pin-layout';
import { getDistance, type Circle } from '@/features/markup/geometry/primitives';
import {
  getPhotoFrame,
  INITIAL_VIEWPORT,
  type PhotoLayout
} from '@/features/markup/geometry/viewport';

const TOUCH_TARGET_SIZE_PX = 48;

interface PinButtonsProps {
  marks: Markup[];
  layout: PhotoLayout;
  highlightedPartId: string | null;
  onPinPress: (partId: string) => void;
}

/** A target shrinks, as far as its badge, where it would cover a neighbouring badge. */
function getTargetSizePx(badge: Circle, badges: Circle[]): number {
  const distances = badges.filter(other => other !== badge).map(other => getDistance(badge, other));
  return Math.max(2 * badge.radius, Math.min(TOUCH_TARGET_SIZE_PX, ...distances));
}

/** A transparent button over each pin that is linked to a part. */
export function PinButtons({
  marks,
  layout,
  highlightedPartId,
  onPinPress
}: PinButtonsProps): ReactElement[] {
  const pinLayouts = layOutPins(marks, getPhotoFrame(layout, INITIAL_VIEWPORT));
  const badges = pinLayouts.map(({ badge }) => badge);

  return pinLayouts.flatMap(({ pin: { id, pinNumber, partId }, badge }) => {
    if (partId === null) {
      return [];
    }
    const size = getTargetSizePx(badge, badges);

    return (
      <Touchable
        key={id}
        aria-label={`Pin ${pinNumber}`}
        aria-selected={partId === highlightedPartId}
        onPress={() => onPinPress(partId)}
        className="active:bg-scrim absolute rounded-full"
        style={{ left: badge.x - size / 2, top: badge.y - size / 2, width: size, height: size }}
      />
    );
  });
}
