import { clamp } from 'es-toolkit/math';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';
import { useAppServices } from '@/db/app-services';
import { MAX_CONTROLS_FONT_SCALE } from '@/features/capture/controls-font-scale';
import type { CameraController } from '@/features/capture/hooks/use-camera';
import type { Size } from '@/lib/image-size';
import type { CameraViewProps } from '@/platform/services/camera';

/** The change in `zoom` when a pinch doubles the distance between the fingers. */
const ZOOM_PER_DOUBLING = 0.2;

export interface ViewfinderOptions extends Pick<
  CameraViewProps,
  'mode' | 'isFlashEnabled' | 'isAudioEnabled'
> {
  camera: CameraController;
  /** One line at the top of the viewfinder. */
  hint?: string;
  /** Drawn over the live view, in a box of exactly its size. Receives no touches. */
  children?: ReactNode;
}

interface ViewfinderProps extends ViewfinderOptions {
  size: Size;
  /** How much of the bottom the controls cover. */
  coveredHeight: number;
}

export function Viewfinder({
  camera: { status, isTorchEnabled, setHandle, setViewStatus },
  mode,
  isFlashEnabled,
  isAudioEnabled,
  hint,
  size,
  coveredHeight,
  children
}: ViewfinderProps): ReactElement {
  const { CameraView } = useAppServices().camera;
  // React state, because an animated prop restarts the Android camera.
  const [zoom, setZoom] = useState(0);

  const pinch = Gesture.Pinch()
    .withTestId('viewfinder-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      setZoom(value => clamp(value + Math.log2(scaleChange) * ZOOM_PER_DOUBLING, 0, 1))
    );

  return (
    <View className="overflow-hidden bg-black" style={size}>
      {status !== 'inactive' && (
        <CameraView
          ref={setHandle}
          mode={mode}
          zoom={zoom}
          isTorchEnabled={isTorchEnabled}
          isFlashEnabled={isFlashEnabled}
          isAudioEnabled={isAudioEnabled}
          style={StyleSheet.absoluteFill}
          onReady={() => setViewStatus('ready')}
          onMountError={() => setViewStatus('failed')}
        />
      )}
      <GestureDetector gesture={pinch}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      <View pointerEvents="none" className="absolute inset-0">
        {children}
      </View>
      {hint !== undefined && (
        <View pointerEvents="none" className="bg-overlay m-3 self-center rounded-lg px-3 py-1.5">
          <Text
            variant="small"
            tone="white"
            maxFontSizeMultiplier={MAX_CONTROLS_FONT_SCALE}
            className="text-center font-medium"
          >
            {hint}
          </Text>
        </View>
      )}
      <View
        className="bg-overlay absolute mb-3 w-64 flex-row items-center gap-2 self-center rounded-full px-4"
        style={{ bottom: coveredHeight }}
      >
        <Text
          aria-hidden
          variant="caption"
          tone="white"
          maxFontSizeMultiplier={MAX_CONTROLS_FONT_SCALE}
        >
          1×
        </Text>
        <Slider label="Zoom" value={zoom} onChange={setZoom} className="flex-1" />
        <Text
          aria-hidden
          variant="caption"
          tone="white"
          maxFontSizeMultiplier={MAX_CONTROLS_FONT_SCALE}
        >
          Max
        </Text>
      </View>
    </View>
  );
}
