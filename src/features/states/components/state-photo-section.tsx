import Film from 'lucide-react-native/icons/film';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import PenLine from 'lucide-react-native/icons/pen-line';
import Replace from 'lucide-react-native/icons/switch-camera';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { TileButton } from '@/components/ui/tile-button';
import type { PhotoSlot } from '@/db/schema/enums';
import { useQuery } from '@/db/use-query';
import { PhotoView } from '@/features/markup/components/photo-view';
import { PhotoMenu } from '@/features/states/components/photo-menu';
import { SlotStrip } from '@/features/states/components/slot-strip';
import { useSlotActions } from '@/features/states/hooks/use-slot-actions';
import { SLOT_LABELS } from '@/features/states/photo-slots';
import { getStatePhotos, type StateWithoutText } from '@/features/states/state.repository';
import { useAppNavigation } from '@/navigation/use-app-navigation';

const TOOL_CLASS_NAME = 'min-h-14 gap-0.5 rounded-none border-0 py-2';
const MIN_PHOTO_HEIGHT_PX = 220;
const MAX_PHOTO_HEIGHT_FRACTION = 0.4;
const GUTTER_WIDTH_PX = 16;

interface StatePhotoSectionProps {
  state: StateWithoutText;
  initialSlot?: PhotoSlot;
}

export function StatePhotoSection({
  state,
  initialSlot = 'primary'
}: StatePhotoSectionProps): ReactElement | null {
  const navigation = useAppNavigation();
  const windowSize = useWindowDimensions();
  const photos = useQuery(getStatePhotos, state.id);
  const [requestedSlot, setRequestedSlot] = useState(initialSlot);
  const actions = useSlotActions(state, setRequestedSlot);
  const slot = photos[requestedSlot] ? requestedSlot : 'primary';
  const photo = photos[slot];
  const { id: stateId, sourceVideoId: videoSourceId, sourceTimeMs: timeMs } = state;
  if (photo === undefined || photos.primary === undefined) {
    return null;
  }

  // The primary photo sets the height, so that the strip stays in place when the slot changes.
  const naturalHeight =
    ((windowSize.width - 2 * GUTTER_WIDTH_PX) * photos.primary.height) / photos.primary.width;
  const maxHeight = windowSize.height * MAX_PHOTO_HEIGHT_FRACTION;
  const height = Math.max(MIN_PHOTO_HEIGHT_PX, Math.min(naturalHeight, maxHeight));
  const toolProps = { className: TOOL_CLASS_NAME, disabled: actions.isWriting };

  return (
    <View className="pt-1">
      <Card className="mb-3">
        <View className="bg-muted" style={{ height }}>
          <PhotoView
            photo={photo}
            label={`View ${SLOT_LABELS[slot].toLowerCase()} photo`}
            className="flex-1"
            onPress={() => navigation.navigate('PhotoViewer', { photoId: photo.id })}
          />
        </View>
        <Divider />
        <View className="flex-row items-center">
          <TileButton
            {...toolProps}
            icon={PenLine}
            iconTone="accent"
            label="Markup"
            onPress={() => navigation.navigate('MarkupEditor', { photoId: photo.id, stateId })}
          />
          <TileButton
            {...toolProps}
            icon={RotateCw}
            label="Rotate"
            onPress={() => actions.rotatePhoto(photo)}
          />
          <TileButton
            {...toolProps}
            icon={Replace}
            label="Replace"
            onPress={() => actions.fillSlot(slot)}
          />
          {slot !== 'primary' && (
            <TileButton
              {...toolProps}
              icon={Trash2}
              label="Remove"
              onPress={() => actions.removePhoto(slot)}
            />
          )}
          <PhotoMenu stateId={stateId} slot={slot} photo={photo} />
        </View>
      </Card>
      <SlotStrip
        photos={photos}
        selectedSlot={slot}
        onSelect={setRequestedSlot}
        onAdd={actions.fillSlot}
      />
      <View className="-mx-2 flex-row flex-wrap justify-between">
        <Button
          label="Add detail photo"
          icon={ImagePlus}
          variant="text"
          size="small"
          onPress={actions.addDetailPhoto}
        />
        {videoSourceId !== null && timeMs !== null && (
          <Button
            label="Watch video"
            icon={Film}
            variant="text"
            size="small"
            onPress={() => navigation.navigate('VideoPlayback', { videoSourceId, timeMs })}
          />
        )}
      </View>
    </View>
  );
}
