import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { ChipButton } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Photo } from '@/db/schema/project-tables';
import type { CapturedState } from '@/db/schema/state-tables';
import { PhotoThumbnail } from '@/features/photos/components/photo-thumbnail';
import { useAppNavigation } from '@/navigation/use-app-navigation';

// The Before thumbnail has a fixed width.
const MAX_FONT_SCALE = 1.2;

interface StepPhotoButtonsProps {
  state: CapturedState;
  stepIndex: number;
  photo: Photo;
  previousPhoto: Photo | undefined;
}

/** The buttons in the corners of a step's photo. */
export function StepPhotoButtons({
  state,
  stepIndex,
  photo,
  previousPhoto
}: StepPhotoButtonsProps): ReactElement {
  const navigation = useAppNavigation();
  const { sourceVideoId: videoSourceId, sourceTimeMs: timeMs } = state;

  return (
    <>
      <IconButton
        icon={Maximize2}
        label="View full screen"
        variant="overlay"
        className="absolute top-4 right-2"
        onPress={() => navigation.navigate('PhotoViewer', { photoId: photo.id })}
      />
      {previousPhoto && (
        <Touchable
          aria-label={`Before: photo of step ${stepIndex}`}
          className="absolute bottom-4 left-2 w-15 overflow-hidden rounded-md border-2 border-white bg-black"
          onPress={() => navigation.navigate('PhotoViewer', { photoId: previousPhoto.id })}
        >
          <PhotoThumbnail
            thumbnailPath={previousPhoto.thumbnailPath}
            className="h-11 w-full rounded-none"
          />
          <Text
            variant="caption"
            tone="white"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="text-center"
          >
            Before
          </Text>
        </Touchable>
      )}
      {videoSourceId !== null && timeMs !== null && (
        <ChipButton
          icon={Play}
          label="Watch video"
          variant="overlay"
          className="absolute right-2 bottom-2"
          onPress={() => navigation.navigate('VideoPlayback', { videoSourceId, timeMs })}
        />
      )}
    </>
  );
}
