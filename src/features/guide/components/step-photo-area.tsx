import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ChipButton } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { CapturedState } from '@/db/schema/state-tables';
import { StepPager } from '@/features/guide/components/step-pager';
import type { GuideProgress } from '@/features/guide/guide-progress.repository';
import { useStepPhoto } from '@/features/guide/hooks/use-step-photo';
import type { StepSelection } from '@/features/guide/hooks/use-step-selection';
import { PhotoThumbnail } from '@/features/photos/components/photo-thumbnail';
import { SLOT_LABELS } from '@/features/states/photo-slots';
import { useAppNavigation } from '@/navigation/use-app-navigation';

// The Before thumbnail has a fixed width.
const MAX_FONT_SCALE = 1.2;

interface StepPhotoAreaProps {
  progress: GuideProgress;
  state: CapturedState;
  stepIndex: number;
  selection: StepSelection;
  onPinPress: (partId: string) => void;
  onSelectStep: (stepIndex: number) => void;
}

export function StepPhotoArea({
  state,
  selection,
  ...pagerProps
}: StepPhotoAreaProps): ReactElement | null {
  const { progress, stepIndex } = pagerProps;
  const navigation = useAppNavigation();
  const previousPhoto = useStepPhoto(progress, stepIndex - 1);
  const photo = selection.photos[selection.slot];
  const { sourceVideoId: videoSourceId, sourceTimeMs: timeMs } = state;
  if (photo === undefined) {
    return null;
  }

  function openViewer(photoId: string): void {
    navigation.navigate('PhotoViewer', { photoId });
  }

  return (
    <View className="bg-muted flex-1">
      <StepPager
        {...pagerProps}
        photo={photo}
        photoLabel={`${SLOT_LABELS[selection.slot]} photo of step ${stepIndex + 1}`}
        previousPhoto={previousPhoto}
        highlightedPartId={selection.highlightedPartId}
        onPhotoPress={() => openViewer(photo.id)}
        recoveryActions={
          <Button
            label="Replace photo"
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('StateEditor', { stateId: state.id })}
          />
        }
      />
      <IconButton
        icon={Maximize2}
        label="View full screen"
        variant="overlay"
        className="absolute top-3 right-3"
        onPress={() => openViewer(photo.id)}
      />
      {previousPhoto && selection.slot === 'primary' && (
        <Touchable
          aria-label={`Before: photo of step ${stepIndex}`}
          className="absolute bottom-3 left-3 w-16 overflow-hidden rounded-md border-2 border-white bg-black"
          onPress={() => openViewer(previousPhoto.id)}
        >
          <PhotoThumbnail
            thumbnailPath={previousPhoto.thumbnailPath}
            className="h-12 w-full rounded-[0px]"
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
          className="absolute right-3 bottom-1"
          onPress={() => navigation.navigate('VideoPlayback', { videoSourceId, timeMs })}
        />
      )}
    </View>
  );
}
