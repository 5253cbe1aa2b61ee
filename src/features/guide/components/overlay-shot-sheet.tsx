import { Image } from 'expo-image';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Spinner } from '@/components/ui/spinner';
import type { PhotoSlot } from '@/db/schema/enums';
import type { Photo } from '@/db/schema/project-tables';
import type { OverlayShot } from '@/features/guide/hooks/use-overlay-shot';
import { PhotoThumbnail } from '@/features/photos/components/photo-thumbnail';
import { SLOT_LABELS } from '@/features/states/photo-slots';
import type { StatePhotos } from '@/features/states/state.repository';

/** The primary slot is never empty, so it is the last choice. */
const SLOT_CHOICES: PhotoSlot[] = ['detail1', 'detail2', 'tray', 'primary'];

interface OverlayShotSheetProps {
  shot: OverlayShot;
  photos: StatePhotos;
}

export function OverlayShotSheet({ shot, photos }: OverlayShotSheetProps): ReactElement | null {
  const { uri, isBusy, saveShot, discardShot } = shot;
  if (uri === null) {
    return null;
  }

  return (
    <Sheet
      isOpen
      title="Save photo as"
      canSwipeToClose={false}
      onClose={() => !isBusy && discardShot()}
    >
      <View className="bg-background h-44 items-center justify-center overflow-hidden rounded-lg">
        <Image
          accessibilityLabel="The new photo"
          source={{ uri }}
          contentFit="contain"
          cachePolicy="none"
          enforceEarlyResizing
          style={StyleSheet.absoluteFill}
        />
        {isBusy && <Spinner size="large" />}
      </View>
      <View>
        {SLOT_CHOICES.map((slot, index) => (
          <CardSegment key={slot} index={index} count={SLOT_CHOICES.length}>
            <ListRow
              title={SLOT_LABELS[slot]}
              subtitle={photos[slot] ? 'Has a photo' : 'Empty'}
              leading={<SlotThumbnail photo={photos[slot]} />}
              onPress={() => saveShot(uri, slot)}
            />
          </CardSegment>
        ))}
      </View>
    </Sheet>
  );
}

function SlotThumbnail({ photo }: { photo: Photo | undefined }): ReactElement {
  return photo ? (
    <PhotoThumbnail thumbnailPath={photo.thumbnailPath} className="h-11 w-11" />
  ) : (
    <View className="bg-accent-surface h-11 w-11 items-center justify-center rounded-md">
      <Icon icon={Plus} tone="accent" />
    </View>
  );
}
