import ImagePlus from 'lucide-react-native/icons/image-plus';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { TileButton } from '@/components/ui/tile-button';
import type { PhotoSlot } from '@/db/schema/enums';
import { useQuery } from '@/db/use-query';
import { getPhotoViewHeight, PhotoView } from '@/features/markup/components/photo-view';
import { PhotoMenu } from '@/features/states/components/photo-menu';
import { SlotStrip } from '@/features/states/components/slot-strip';
import { WatchVideoButton } from '@/features/states/components/watch-video-button';
import { useSlotActions } from '@/features/states/hooks/use-slot-actions';
import { SLOT_LABELS } from '@/features/states/photo-slots';
import { getStatePhotos, type StateWithoutText } from '@/features/states/state.repository';
import { useAppNavigation } from '@/navigation/use-app-navigation';

const TOOL_CLASS_NAME = 'min-h-14 flex-auto gap-0.5 self-stretch rounded-none border-0 px-1.5 py-2';
const MAX_PHOTO_HEIGHT_FRACTION = 0.42;
const GUTTER_WIDTH_PX = 16;
// Equals --container-content in global.css.
const MAX_COLUMN_WIDTH_PX = 680;
// The Markup button overlaps the photo, and a larger label would hide its marks.
const MAX_MARKUP_BUTTON_FONT_SCALE = 1.4;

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
  const [unreadablePath, setUnreadablePath] = useState<string>();
  const actions = useSlotActions(state, setRequestedSlot);
  const slot = photos[requestedSlot] ? requestedSlot : 'primary';
  const photo = photos[slot];
  const stateId = state.id;
  if (photo === undefined || photos.primary === undefined) {
    return null;
  }

  const columnWidth = Math.min(windowSize.width, MAX_COLUMN_WIDTH_PX);
  // The primary photo sets the height, so that the strip stays in place when the slot changes.
  const height = Math.min(
    getPhotoViewHeight(photos.primary, columnWidth - 2 * GUTTER_WIDTH_PX),
    windowSize.height * MAX_PHOTO_HEIGHT_FRACTION
  );
  const title = `State ${state.position + 1} · ${SLOT_LABELS[slot]}`;
  const isReadable = unreadablePath !== photo.path;
  const toolProps = { className: TOOL_CLASS_NAME, disabled: actions.isWriting };

  return (
    <View className="gap-3 pt-1 pb-3">
      <Card>
        <View className="bg-muted" style={{ height }}>
          <PhotoView
            photo={photo}
            label={`View ${SLOT_LABELS[slot].toLowerCase()} photo`}
            className="flex-1"
            onLoadError={() => setUnreadablePath(photo.path)}
            onPress={() => navigation.navigate('PhotoViewer', { photoId: photo.id, title })}
          />
          {isReadable && (
            <Button
              label="Markup"
              icon={PenLine}
              variant="secondary"
              size="small"
              maxFontSizeMultiplier={MAX_MARKUP_BUTTON_FONT_SCALE}
              disabled={actions.isWriting}
              className="absolute right-2 bottom-2 px-3"
              onPress={() => navigation.navigate('MarkupEditor', { photoId: photo.id, stateId })}
            />
          )}
        </View>
        <Divider />
        <View className="flex-row flex-wrap items-center justify-end">
          <TileButton
            {...toolProps}
            icon={RotateCw}
            label="Rotate"
            disabled={actions.isWriting || !isReadable}
            onPress={() => actions.rotatePhoto(photo)}
          />
          <TileButton
            {...toolProps}
            icon={SwitchCamera}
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
          <TileButton
            {...toolProps}
            icon={ImagePlus}
            label="Add detail"
            aria-label="Add detail photo"
            onPress={actions.addDetailPhoto}
          />
          <PhotoMenu stateId={stateId} slot={slot} photo={photo} />
        </View>
      </Card>
      <SlotStrip
        photos={photos}
        selectedSlot={slot}
        onSelect={setRequestedSlot}
        onAdd={actions.fillSlot}
      />
      <WatchVideoButton state={state} className="-my-2 self-start" />
    </View>
  );
}
