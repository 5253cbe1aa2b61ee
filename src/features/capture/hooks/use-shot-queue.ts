import { useRef, useState } from 'react';

import { useAsyncAction } from '@/components/hooks/use-async-action';
import { useErrorReporter } from '@/components/hooks/use-error-reporter';
import { useAppServices } from '@/db/app-services';
import type { CameraController } from '@/features/capture/hooks/use-camera';
import { takePicture } from '@/features/capture/take-picture';
import { discardCacheFile } from '@/platform/file-locations';

interface ShotQueue {
  /** Does nothing while the camera is taking the previous picture. */
  takeShot: () => void;
  /** The number of pictures that the camera has delivered. */
  pictureCount: number;
  isSaving: boolean;
}

/** Calls `saveShot` for one picture at a time, so that a press during a save is not lost. */
export function useShotQueue(
  camera: CameraController,
  saveShot: (sourceUri: string) => Promise<void>
): ShotQueue {
  const { files, haptics } = useAppServices();
  const reportError = useErrorReporter();
  const [pictureCount, setPictureCount] = useState(0);
  const [settledCount, setSettledCount] = useState(0);
  const lastSaveRef = useRef(Promise.resolve());

  const capture = useAsyncAction(async () => {
    const sourceUri = await takePicture(files, camera);
    haptics.playHaptic('commit');
    setPictureCount(count => count + 1);
    lastSaveRef.current = lastSaveRef.current.then(async () => {
      await saveShot(sourceUri).catch(reportError);
      setSettledCount(count => count + 1);
      await discardCacheFile(files, sourceUri);
    });
  });

  return {
    takeShot: () => void capture.run(),
    pictureCount,
    isSaving: capture.isRunning || settledCount < pictureCount
  };
}
