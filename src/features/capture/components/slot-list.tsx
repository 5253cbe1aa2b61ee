import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardSegment } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { PhotoSlot } from '@/db/schema/enums';
import type { Photo } from '@/db/schema/project-tables';
import { useQuery } from '@/db/use-query';
import { PhotoThumbnail } from '@/features/photos/components/photo-thumbnail';
import { SLOT_LABELS } from '@/features/states/photo-slots';
import { getStatePhotos } from '@/features/states/state.repository';

/** The primary slot is never empty, so it is the last choice. */
const SLOT_CHOICES: PhotoSlot[] = ['detail1', 'detail2', 'tray', 'primary'];

interface SlotListProps {
  stateId: string;
  onSelect: (slot: PhotoSlot) => void;
}

export function SlotList({ stateId, onSelect }: SlotListProps): ReactElement {
  const photos = useQuery(getStatePhotos, stateId);

  return (
    <View>
      {SLOT_CHOICES.map((slot, index) => (
        <CardSegment key={slot} index={index} count={SLOT_CHOICES.length}>
          <ListRow
            title={SLOT_LABELS[slot]}
            subtitle={photos[slot] ? 'Has a photo' : 'Empty'}
            leading={<SlotThumbnail photo={photos[slot]} />}
            onPress={() => onSelect(slot)}
          />
        </CardSegment>
      ))}
    </View>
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
