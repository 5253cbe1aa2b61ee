import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useKeepAwake } from '@/components/hooks/use-keep-awake';
import { ChipButton } from '@/components/ui/chip';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SnackbarAnchor } from '@/components/ui/snackbar-anchor';
import type { Photo } from '@/db/schema/project-tables';
import { useQuery } from '@/db/use-query';
import { PhotoView } from '@/features/markup/components/photo-view';
import { ReplacePhotoButton } from '@/features/markup/components/replace-photo-button';
import { ZoomButton } from '@/features/markup/components/zoom-button';
import { createViewerGesture } from '@/features/markup/gestures/viewport-gestures';
import { useViewportController } from '@/features/markup/hooks/use-viewport-controller';
import { getMarks } from '@/features/markup/markup.repository';
import { findPhoto } from '@/features/photos/photo.repository';
import type { ScreenProps } from '@/navigation/root-stack';
import { useRemoveScreenWhen } from '@/navigation/use-remove-screen-when';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { photoId, title = 'Photo' } = route.params;
  const photo = useQuery(findPhoto, photoId);
  useRemoveScreenWhen(photo === undefined);
  useKeepAwake();

  return (
    <Screen isFullWidth>
      <ScreenHeader title={title} hasCloseButton />
      {photo && <ViewerContent key={photo.path} photo={photo} />}
    </Screen>
  );
}

function ViewerContent({ photo }: { photo: Photo }): ReactElement {
  const controller = useViewportController(photo);
  const hasMarks = useQuery(getMarks, photo.id).length > 0;
  const [isMarkupVisible, setIsMarkupVisible] = useState(true);
  const [isPhotoAvailable, setIsPhotoAvailable] = useState(true);

  return (
    <>
      <GestureDetector gesture={createViewerGesture(controller)}>
        <View
          collapsable={false}
          className="flex-1 bg-black"
          onLayout={controller.measureContainer}
        >
          <PhotoView
            photo={photo}
            label="Full-screen photo"
            className="flex-1"
            isMarkupVisible={isMarkupVisible}
            viewport={controller.viewport}
            onLoadError={() => setIsPhotoAvailable(false)}
            recoveryActions={<ReplacePhotoButton photoId={photo.id} />}
          />
        </View>
      </GestureDetector>
      {isPhotoAvailable && (
        <SnackbarAnchor className="flex-row items-center justify-center gap-3 px-4 py-2">
          {hasMarks && (
            <ChipButton
              icon={isMarkupVisible ? EyeOff : Eye}
              label={isMarkupVisible ? 'Hide markup' : 'Show markup'}
              onPress={() => setIsMarkupVisible(!isMarkupVisible)}
            />
          )}
          <ZoomButton controller={controller} />
        </SnackbarAnchor>
      )}
    </>
  );
}
