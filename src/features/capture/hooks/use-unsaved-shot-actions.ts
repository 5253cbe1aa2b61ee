import { useAsyncAction } from '@/components/hooks/use-async-action';
import { showConfirmDialog } from '@/components/ui/dialog';
import { showSnackbar } from '@/components/ui/snackbar';
import { useAppServices } from '@/db/app-services';
import type { PhotoSlot } from '@/db/schema/enums';
import type { CapturedState } from '@/db/schema/state-tables';
import { discardPendingShot, savePendingShot } from '@/features/capture/pending-shot.service';
import type { PendingShot } from '@/features/capture/shot-file.service';
import { getSlotColumn, SLOT_LABELS } from '@/features/states/photo-slots';
import { resolveSlotConflict } from '@/features/states/slot-conflict';
import { getState } from '@/features/states/state.repository';

interface UnsavedShotActions {
  saveToSlot: (state: CapturedState, slot: PhotoSlot) => void;
  saveAsNewState: () => void;
  discardShot: () => void;
  isSaving: boolean;
}

/** Resolves with the slot to write, or null when the user keeps the photo that is there. */
async function confirmSlot(state: CapturedState, slot: PhotoSlot): Promise<PhotoSlot | null> {
  if (slot !== 'primary') {
    return resolveSlotConflict(state, slot);
  }
  const isConfirmed = await showConfirmDialog({
    title: 'Replace the primary photo?',
    message: 'That deletes the current primary photo and its markup.',
    confirmLabel: 'Replace',
    isDestructive: true
  });
  return isConfirmed ? slot : null;
}

/** Calls `onDone` once `shot` is saved or discarded. After a failure, it stays unsaved. */
export function useUnsavedShotActions(shot: PendingShot, onDone: () => void): UnsavedShotActions {
  const services = useAppServices();

  const slotSave = useAsyncAction(async (state: CapturedState, requestedSlot: PhotoSlot) => {
    const slot = await confirmSlot(state, requestedSlot);
    if (slot !== null) {
      const replacedPhotoId = state[getSlotColumn(slot)];
      await savePendingShot(services, shot, { stateId: state.id, slot, replacedPhotoId });
      showSnackbar(`Saved as ${SLOT_LABELS[slot]}`);
      onDone();
    }
  });

  const stateSave = useAsyncAction(async () => {
    const stateId = await savePendingShot(services, shot);
    showSnackbar(`Saved as state ${getState(services.store.database, stateId).position + 1}`);
    onDone();
  });

  const discard = useAsyncAction(async () => {
    const isConfirmed = await showConfirmDialog({
      title: 'Discard this photo?',
      message: 'The photo will be deleted. This cannot be undone.',
      confirmLabel: 'Discard',
      isDestructive: true
    });
    if (isConfirmed) {
      await discardPendingShot(services, shot);
      onDone();
    }
  });

  return {
    saveToSlot: slotSave.run,
    saveAsNewState: stateSave.run,
    discardShot: discard.run,
    isSaving: slotSave.isRunning || stateSave.isRunning
  };
}
