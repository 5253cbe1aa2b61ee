import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { PHOTO_SLOTS, type PhotoSlot } from '@/db/schema/enums';
import { PhotoThumbnail } from '@/features/photos/components/photo-thumbnail';
import { SLOT_LABELS } from '@/features/states/photo-slots';
import type { StatePhotos } from '@/features/states/state.repository';
import { mergeClassNames } from '@/theme/merge-class-names';

// A tile is 76 px wide on the narrowest screen; larger text would break inside a word.
const MAX_FONT_SCALE = 1.5;

interface SlotStripProps {
  photos: StatePhotos;
  selectedSlot: PhotoSlot;
  onSelect: (slot: PhotoSlot) => void;
  onAdd: (slot: PhotoSlot) => void;
}

export function SlotStrip({ photos, selectedSlot, onSelect, onAdd }: SlotStripProps): ReactElement {
  return (
    <View className="flex-row gap-2">
      {PHOTO_SLOTS.map(slot => {
        const photo = photos[slot];
        const isSelected = slot === selectedSlot;

        return (
          <Touchable
            key={slot}
            role={photo ? 'tab' : 'button'}
            aria-label={photo ? SLOT_LABELS[slot] : `Add ${SLOT_LABELS[slot]}`}
            aria-selected={photo && isSelected}
            className="flex-1 items-center gap-1"
            onPress={() => (photo ? onSelect(slot) : onAdd(slot))}
          >
            <View
              className={mergeClassNames(
                'aspect-4/3 w-full items-center justify-center rounded-md',
                // The padding separates the border from a photo of a similar color.
                isSelected && 'border-accent border-2 p-0.5',
                !photo && 'border-muted-foreground border border-dashed'
              )}
            >
              {photo ? (
                <PhotoThumbnail
                  thumbnailPath={photo.thumbnailPath}
                  className={mergeClassNames(
                    'w-full flex-1',
                    isSelected ? 'rounded-sm' : 'border-border border'
                  )}
                />
              ) : (
                <Icon icon={Plus} tone="muted" />
              )}
            </View>
            <Text
              variant="small"
              tone={isSelected ? 'accent' : 'muted'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className={mergeClassNames('text-center', isSelected && 'font-semibold')}
            >
              {SLOT_LABELS[slot]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
