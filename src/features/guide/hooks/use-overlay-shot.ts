import { useState } from 'react';

import { useAsyncAction } from '@/components/hooks/use-async-action';
import { useAppServices } from '@/db/app-services';
import type { CameraController } from '@/features/capture/hooks/use-camera';
import { getSlotDestination } from '@/features/capture/shot-destination.repository';
import { takePendingShot, type PendingShot } from '@/features/capture/shot-file.service';
import { addUnsavedShot } from '@/features/capture/unsaved-shots';
import { useDeferRemovalWhile } from '@/navigation/use-defer-removal-while';

interface OverlayShot {
  /** The shot whose slot the user is picking. */
  shot: PendingShot | null;
  isCapturing: boolean;
  takeShot: () => void;
  closeShot: () => void;
}

/** A shot is for a slot of `stateId` and adds no state, so it never changes a run's progress. */
export function useOverlayShot(camera: CameraController, stateId: string): OverlayShot {
  const services = useAppServices();
  const [shot, setShot] = useState<PendingShot | null>(null);

  const capture = useAsyncAction(async () => {
    const destination = getSlotDestination(services.store.database, stateId);
    const newShot = await takePendingShot(services, camera.getHandle(), destination);
    addUnsavedShot(newShot);
    setShot(newShot);
    services.haptics.playHaptic('commit');
  });
  useDeferRemovalWhile(capture.isRunning);

  return {
    shot,
    isCapturing: capture.isRunning,
    takeShot: capture.run,
    closeShot: () => setShot(null)
  };
}
