import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Photo } from '@/db/schema/project-tables';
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

interface StepPhotoButtonsProps {
  stepIndex: number;
  photo: Photo;
  previousPhoto: Photo | undefined;
  onOpenViewer: () => void;
}

/** The buttons over a step's photo, positioned so that they do not cover its marks. */
export function StepPhotoButtons({
  stepIndex,
  photo,
  previousPhoto,
  onOpenViewer
}: StepPhotoButtonsProps): ReactElement {
  const navigation = useAppNavigation();
  const marks = useQuery(getMarks, photo.id);
  const { layout, measureContainer } = usePhotoLayout(photo);
  const isMeasured = layout.fitted.width > 0;
  const [fullScreenBounds, beforeBounds] = layOutPhotoButtons(
    [FULL_SCREEN_BUTTON, BEFORE_BUTTON],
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
      <Touchable
        aria-label="View full screen"
        className="absolute h-12 w-12 p-1"
        style={{ left: fullScreenBounds.x, top: fullScreenBounds.y }}
        onPress={onOpenViewer}
      >
        <View className="bg-overlay flex-1 items-center justify-center rounded-full">
          <Icon icon={Maximize2} tone="white" size={18} />
        </View>
      </Touchable>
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
    </View>
  );
}
