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

const TILE_CLASS_NAME = 'h-15 w-full rounded-md';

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
            {photo ? (
              <PhotoThumbnail
                thumbnailPath={photo.thumbnailPath}
                className={mergeClassNames(
                  TILE_CLASS_NAME,
                  isSelected ? 'border-accent border-2' : 'border-border border'
                )}
              />
            ) : (
              <View
                className={mergeClassNames(
                  TILE_CLASS_NAME,
                  'border-muted-foreground items-center justify-center border border-dashed'
                )}
              >
                <Icon icon={Plus} tone="muted" />
              </View>
            )}
            <Text variant="small" tone={isSelected ? 'default' : 'muted'} className="text-center">
              {SLOT_LABELS[slot]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
