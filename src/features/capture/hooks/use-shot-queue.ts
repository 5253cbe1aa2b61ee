import { useRef, useState } from 'react';

import { useAsyncAction } from '@/components/hooks/use-async-action';
import { useAppServices } from '@/db/app-services';
import type { CameraController } from '@/features/capture/hooks/use-camera';
import type { CaptureSession } from '@/features/capture/hooks/use-capture-session';
import { useShotSaver } from '@/features/capture/hooks/use-shot-saver';
import { takePendingShot } from '@/features/capture/shot-file.service';
import { useDeferRemovalWhile } from '@/navigation/use-defer-removal-while';

interface ShotQueue {
  /** Does nothing while the camera is taking the previous picture. */
  takeShot: () => void;
  /** The number of pictures that the camera has delivered. */
  pictureCount: number;
  isSaving: boolean;
}

/** Saves one picture at a time, so that a press during a save is not lost. */
export function useShotQueue(
  camera: CameraController,
  { destination, selectShot }: CaptureSession
): ShotQueue {
  const services = useAppServices();
  const saveShot = useShotSaver();
  const [pictureCount, setPictureCount] = useState(0);
  const [settledCount, setSettledCount] = useState(0);
  const lastSaveRef = useRef(Promise.resolve());

  const capture = useAsyncAction(async () => {
    const shot = await takePendingShot(services, camera.getHandle(), destination);
    services.haptics.playHaptic('commit');
    setPictureCount(count => count + 1);
    lastSaveRef.current = lastSaveRef.current.then(async () => {
      const stateId = await saveShot(shot);
      if (stateId !== null) {
        selectShot(stateId);
      }
      setSettledCount(count => count + 1);
    });
  });
  // Unmounting the camera view aborts the picture that it is taking.
  useDeferRemovalWhile(capture.isRunning);

  return {
    takeShot: () => void capture.run(),
    pictureCount,
    isSaving: capture.isRunning || settledCount < pictureCount
  };
}
