import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChipButton } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Photo } from '@/db/schema/project-tables';
import type { CapturedState } from '@/db/schema/state-tables';
import { useQuery } from '@/db/use-query';
import { ANCHORS, layOutPhotoButtons } from '@/features/guide/photo-button-layout';
import { usePhotoLayout } from '@/features/markup/hooks/use-photo-layout';
import { getMarks } from '@/features/markup/markup.repository';
import { PhotoThumbnail } from '@/features/photos/components/photo-thumbnail';
import { useAppNavigation } from '@/navigation/use-app-navigation';

// The Before thumbnail has a fixed width.
const MAX_FONT_SCALE = 1.2;

const FULL_SCREEN_BUTTON = { width: 48, height: 48, preferredAnchor: ANCHORS.topRight };
const BEFORE_BUTTON = { width: 60, height: 64, preferredAnchor: ANCHORS.bottomLeft };
const VIDEO_BUTTON = { width: 124, height: 48, preferredAnchor: ANCHORS.bottomRight };

interface StepPhotoButtonsProps {
  state: CapturedState;
  stepIndex: number;
  photo: Photo;
  previousPhoto: Photo | undefined;
  onOpenViewer: () => void;
}

/** The buttons over a step's photo, positioned so that they do not cover its marks. */
export function StepPhotoButtons({
  state,
  stepIndex,
  photo,
  previousPhoto,
  onOpenViewer
}: StepPhotoButtonsProps): ReactElement {
  const navigation = useAppNavigation();
  const { sourceVideoId: videoSourceId, sourceTimeMs: timeMs } = state;
  const marks = useQuery(getMarks, photo.id);
  const { layout, measureContainer } = usePhotoLayout(photo);
  const isMeasured = layout.fitted.width > 0;
  const [fullScreenBounds, beforeBounds, videoBounds] = layOutPhotoButtons(
    [FULL_SCREEN_BUTTON, BEFORE_BUTTON, VIDEO_BUTTON],
    isMeasured ? marks : [],
    layout
  );

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-0"
      style={{ opacity: isMeasured ? 1 : 0 }}
      onLayout={measureContainer}
    >
      <IconButton
        icon={Maximize2}
        label="View full screen"
        variant="overlay"
        className="absolute"
        style={{ left: fullScreenBounds.x, top: fullScreenBounds.y }}
        onPress={onOpenViewer}
      />
      {previousPhoto && (
        <Touchable
          aria-label={`Before: photo of step ${stepIndex}`}
          style={{ left: beforeBounds.x, top: beforeBounds.y, width: beforeBounds.width }}
          className="absolute overflow-hidden rounded-md border-2 border-black bg-black"
          onPress={() =>
            navigation.navigate('PhotoViewer', {
              photoId: previousPhoto.id,
              title: `Before step ${stepIndex + 1}`
            })
          }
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
          className="absolute"
          // Large text widens the chip towards the centre.
          style={{
            right: layout.container.width - videoBounds.x - videoBounds.width,
            top: videoBounds.y
          }}
          onPress={() => navigation.navigate('VideoPlayback', { videoSourceId, timeMs })}
        />
      )}
    </View>
  );
}
