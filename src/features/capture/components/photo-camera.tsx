import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenHeader } from '@/components/ui/screen-header';
import { BorderFlash } from '@/features/capture/components/border-flash';
import { CameraScreen } from '@/features/capture/components/camera-screen';
import { CountdownView } from '@/features/capture/components/countdown-view';
import { HeaderToggle, TorchToggle } from '@/features/capture/components/header-toggle';
import { ShutterButton } from '@/features/capture/components/shutter-button';
import type { CameraController } from '@/features/capture/hooks/use-camera';
import { COUNTDOWN_SECONDS, useCountdown } from '@/features/capture/hooks/use-countdown';
import { useVolumeKeys } from '@/features/capture/hooks/use-volume-keys';

interface PhotoCameraProps {
  camera: CameraController;
  title: string;
  hint?: string;
  /** The viewfinder's border flashes each time it changes. */
  pictureCount?: number;
  /** Called for the shutter button or a volume key, after the countdown if the timer is on. */
  onShutter: () => void;
  leadingButton?: ReactNode;
  trailingButton?: ReactNode;
  /** Shown above the shutter button. */
  children: ReactNode;
}

/** A still camera with flash, torch, zoom, timer and volume keys. */
export function PhotoCamera({
  camera,
  title,
  hint,
  pictureCount = 0,
  onShutter,
  leadingButton,
  trailingButton,
  children
}: PhotoCameraProps): ReactElement {
  const [isFlashEnabled, setIsFlashEnabled] = useState(false);
  const [isTimerEnabled, setIsTimerEnabled] = useState(false);
  const { remainingSeconds, toggleCountdown } = useCountdown(onShutter);
  const isCountingDown = remainingSeconds !== null;
  const isReady = camera.status === 'ready';
  const pressShutter = isTimerEnabled || isCountingDown ? toggleCountdown : onShutter;
  useVolumeKeys(pressShutter, isReady);

  const controls = (
    <>
      {children}
      <View className="flex-row items-center pt-3 pb-1">
        <View className="flex-1 items-start pl-4">{leadingButton}</View>
        <ShutterButton disabled={!isReady} isCountingDown={isCountingDown} onPress={pressShutter} />
        <View className="flex-1 items-end pr-4">{trailingButton}</View>
      </View>
    </>
  );

  return (
    <>
      <ScreenHeader title={title} hasCloseButton>
        <HeaderToggle
          label="Flash"
          icon={isFlashEnabled ? Zap : ZapOff}
          isOn={isFlashEnabled}
          disabled={!isReady}
          onToggle={() => setIsFlashEnabled(!isFlashEnabled)}
        />
        <TorchToggle camera={camera} />
        <HeaderToggle
          label={`${COUNTDOWN_SECONDS}-second timer`}
          icon={Timer}
          caption={`${COUNTDOWN_SECONDS}s`}
          isOn={isTimerEnabled}
          disabled={!isReady}
          onToggle={() => setIsTimerEnabled(!isTimerEnabled)}
        />
      </ScreenHeader>
      <CameraScreen
        camera={camera}
        mode="picture"
        hint={hint}
        isFlashEnabled={isFlashEnabled}
        controls={controls}
      >
        <BorderFlash eventCount={pictureCount} />
        {isCountingDown && <CountdownView remainingSeconds={remainingSeconds} />}
      </CameraScreen>
    </>
  );
}
