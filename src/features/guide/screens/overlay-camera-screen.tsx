import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { HeaderButton } from '@/components/ui/header-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { TileButton } from '@/components/ui/tile-button';
import { useAppServices } from '@/db/app-services';
import { useQuery } from '@/db/use-query';
import { CameraScreen } from '@/features/capture/components/camera-screen';
import { TorchToggle } from '@/features/capture/components/header-toggle';
import { ShutterButton } from '@/features/capture/components/shutter-button';
import { UnsavedShotSheet } from '@/features/capture/components/unsaved-shot-sheet';
import { useCamera } from '@/features/capture/hooks/use-camera';
import { OpacitySlider } from '@/features/guide/components/opacity-slider';
import { OverlayTarget } from '@/features/guide/components/overlay-target';
import { useOverlayShot } from '@/features/guide/hooks/use-overlay-shot';
import { ReplacePhotoButton } from '@/features/markup/components/replace-photo-button';
import { UnavailablePhoto } from '@/features/markup/components/unavailable-photo';
import { getPreference } from '@/features/preferences/preferences';
import { getStatePhotos } from '@/features/states/state.repository';
import type { RotationDegrees } from '@/lib/rotation';
import type { ScreenProps } from '@/navigation/root-stack';
import { useRemoveScreenWhen } from '@/navigation/use-remove-screen-when';

const NEXT_ROTATION_DEGREES = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

export function OverlayCameraScreen({ route }: ScreenProps<'OverlayCamera'>): ReactElement {
  const { stateId, slot, stepNumber } = route.params;
  const { keyValueStorage } = useAppServices();
  const camera = useCamera();
  const { shot, isCapturing, takeShot, closeShot } = useOverlayShot(camera, stateId);
  const photo = useQuery(getStatePhotos, stateId)[slot];
  const opacity = useSharedValue(getPreference(keyValueStorage, 'overlayOpacity'));
  const [rotationDegrees, setRotationDegrees] = useState<RotationDegrees>(0);
  const [isBlinking, setIsBlinking] = useState(false);
  const [isMarkupVisible, setIsMarkupVisible] = useState(true);
  const [unreadablePath, setUnreadablePath] = useState<string>();
  const title = `Overlay · Step ${stepNumber}`;
  const isReady = camera.status === 'ready';
  useRemoveScreenWhen(photo === undefined);

  function changeOpacity(value: number): void {
    opacity.set(value);
    setIsBlinking(false);
  }

  if (photo && photo.path === unreadablePath) {
    return (
      <Screen isFullWidth>
        <ScreenHeader title={title} hasCloseButton />
        <UnavailablePhoto>
          <ReplacePhotoButton photoId={photo.id} />
        </UnavailablePhoto>
      </Screen>
    );
  }

  const controls = (
    <>
      <OpacitySlider onChange={changeOpacity} />
      <View className="flex-row items-center gap-5 pb-2">
        <ToggleButton label="Blink" icon={Eye} isOn={isBlinking} onChange={setIsBlinking} />
        <ShutterButton disabled={!isReady || isCapturing} onPress={takeShot} />
        <ToggleButton
          label="Markup"
          icon={PenLine}
          isOn={isMarkupVisible}
          onChange={setIsMarkupVisible}
        />
      </View>
    </>
  );

  return (
    <>
      <ScreenHeader title={title} hasCloseButton>
        <TorchToggle camera={camera} />
        <HeaderButton
          label="Turn photo"
          icon={RotateCw}
          disabled={!isReady}
          onPress={() => setRotationDegrees(NEXT_ROTATION_DEGREES[rotationDegrees])}
        />
      </ScreenHeader>
      <CameraScreen camera={camera} mode="picture" controls={controls}>
        {photo && (
          <OverlayTarget
            photo={photo}
            opacity={opacity}
            rotationDegrees={rotationDegrees}
            isBlinking={isBlinking}
            isMarkupVisible={isMarkupVisible}
            onLoadError={() => setUnreadablePath(photo.path)}
          />
        )}
      </CameraScreen>
      {shot && <UnsavedShotSheet shot={shot} title="Save photo as" onClose={closeShot} />}
    </>
  );
}

interface ToggleButtonProps {
  label: string;
  icon: LucideIcon;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function ToggleButton({ isOn, onChange, ...props }: ToggleButtonProps): ReactElement {
  return (
    <TileButton
      {...props}
      role="switch"
      aria-checked={isOn}
      isSelected={isOn}
      onPress={() => onChange(!isOn)}
    />
  );
}
