import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { SnackbarAnchor } from '@/components/ui/snackbar-anchor';
import { CameraUnavailable } from '@/features/capture/components/camera-unavailable';
import { Viewfinder, type ViewfinderOptions } from '@/features/capture/components/viewfinder';
import { fitInside, type Size } from '@/lib/image-size';
import { mergeClassNames } from '@/theme/merge-class-names';

const ASPECT_RATIOS = { picture: { width: 3, height: 4 }, video: { width: 9, height: 16 } };
/** On a short screen, the controls overlap the viewfinder so that it keeps this height. */
const MIN_VIEWFINDER_HEIGHT_PX = 520;
/** Behind a translucent panel, an overlap this small looks like a shadow, so it stays hidden. */
const MAX_HIDDEN_HEIGHT_PX = 16;

function calculateViewfinderLayout(
  aspectRatio: Size,
  { width, height }: Size,
  controlsHeight: number
): { size: Size; coveredHeight: number } {
  const uncoveredHeight = height - controlsHeight;
  const maxHeight = Math.max(uncoveredHeight, Math.min(height, MIN_VIEWFINDER_HEIGHT_PX));
  const size = fitInside(aspectRatio, { width, height: maxHeight });
  return { size, coveredHeight: Math.max(0, size.height - uncoveredHeight) };
}

interface CameraScreenProps extends ViewfinderOptions {
  /** The panel at the bottom. */
  controls: ReactNode;
}

/** The layout of every camera screen, with its permission and failure states. */
export function CameraScreen({ controls, ...options }: CameraScreenProps): ReactElement {
  const [area, setArea] = useState<Size>();
  const [controlsHeight, setControlsHeight] = useState(0);
  const { camera, mode } = options;

  if (camera.status === 'denied' || camera.status === 'failed') {
    return <CameraUnavailable camera={camera} />;
  }

  const layout = area && calculateViewfinderLayout(ASPECT_RATIOS[mode], area, controlsHeight);
  const isPanelTranslucent = layout && layout.coveredHeight > MAX_HIDDEN_HEIGHT_PX;

  return (
    <Screen isFullWidth>
      <View className="flex-1 items-center" onLayout={event => setArea(event.nativeEvent.layout)}>
        {layout && <Viewfinder {...options} {...layout} />}
        <SnackbarAnchor
          className="absolute inset-x-0 bottom-0"
          onLayout={event => setControlsHeight(event.nativeEvent.layout.height)}
        >
          <View
            className={mergeClassNames(
              'bg-background absolute inset-0',
              isPanelTranslucent && 'opacity-90'
            )}
          />
          <View className="max-w-content w-full self-center px-4">{controls}</View>
        </SnackbarAnchor>
      </View>
    </Screen>
  );
}
