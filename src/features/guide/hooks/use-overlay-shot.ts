import { useEffect, useState } from 'react';

import { useAsyncAction } from '@/components/hooks/use-async-action';
import { showConfirmDialog } from '@/components/ui/dialog';
import { showSnackbar } from '@/components/ui/snackbar';
import { useAppServices } from '@/db/app-services';
import type { PhotoSlot } from '@/db/schema/enums';
import type { CapturedState } from '@/db/schema/state-tables';
import type { CameraController } from '@/features/capture/hooks/use-camera';
import { takePicture } from '@/features/capture/take-picture';
import { getSlotColumn, SLOT_LABELS } from '@/features/states/photo-slots';
import { resolveSlotConflict } from '@/features/states/slot-conflict';
import { saveSlotPhoto } from '@/features/states/state-photo.service';
import { getState } from '@/features/states/state.repository';
import { useDeferRemovalWhile } from '@/navigation/use-defer-removal-while';
import { discardCacheFile } from '@/platform/file-locations';

export interface OverlayShot {
  /** The cache file of a shot that is neither saved nor discarded. */
  uri: string | null;
  isBusy: boolean;
  takeShot: () => void;
  saveShot: (sourceUri: string, slot: PhotoSlot) => void;
  discardShot: () => void;
}

/** Resolves with the slot to write, or null when the user keeps the photo that is there. */
async function confirmSlot(state: CapturedState, slot: PhotoSlot): Promise<PhotoSlot | null> {
  if (slot !== 'primary') {
    return resolveSlotConflict(state, slot);
  }
  const isConfirmed = await showConfirmDialog({
    title: 'Replace the primary photo?',
    message: 'That deletes the photo that this step shows, and its markup.',
    confirmLabel: 'Replace',
    isDestructive: true
  });
  return isConfirmed ? slot : null;
}

/** A shot fills a slot of `stateId` and adds no state, so it never changes a run's progress. */
export function useOverlayShot(camera: CameraController, stateId: string): OverlayShot {
  const services = useAppServices();
  const { files, haptics, store } = services;
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    if (uri !== null) {
      return () => void discardCacheFile(files, uri);
    }
  }, [files, uri]);

  const capture = useAsyncAction(async () => {
    setUri(await takePicture(files, camera));
    haptics.playHaptic('commit');
  });
  useDeferRemovalWhile(capture.isRunning);

  const save = useAsyncAction(async (sourceUri: string, requestedSlot: PhotoSlot) => {
    const state = getState(store.database, stateId);
    const slot = await confirmSlot(state, requestedSlot);
    if (slot !== null) {
      const replacedPhotoId = state[getSlotColumn(slot)];
      await saveSlotPhoto(services, { stateId, slot, sourceUri, replacedPhotoId });
      setUri(null);
      showSnackbar(`Saved as ${SLOT_LABELS[slot]}`);
    }
  });

  async function discardShot(): Promise<void> {
    const isConfirmed = await showConfirmDialog({
      title: 'Discard this photo?',
      message: 'It has not been saved to this step.',
      confirmLabel: 'Discard',
      isDestructive: true
    });
    if (isConfirmed) {
      setUri(null);
    }
  }

  const isBusy = capture.isRunning || save.isRunning;
  return { uri, isBusy, takeShot: capture.run, saveShot: save.run, discardShot };
}
