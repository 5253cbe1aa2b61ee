import { useState } from 'react';

import { useAsyncAction } from '@/components/hooks/use-async-action';
import { showConfirmDialog } from '@/components/ui/dialog';
import { useAppServices } from '@/db/app-services';
import { commitDeletion } from '@/db/file-transactions';
import type { PhotoSlot } from '@/db/schema/enums';
import type { CapturedState } from '@/db/schema/state-tables';
import { useQuery } from '@/db/use-query';
import { createInsertionPoint } from '@/features/capture/shot-destination.repository';
import type { ShotDestination } from '@/features/capture/shot-file.service';
import {
  deleteShot,
  findLatestState,
  findShot,
  moveShot,
  type Shot
} from '@/features/capture/shot.repository';
import { resolveMergeConflict, resolveSlotConflict } from '@/features/states/slot-conflict';
import type { MergeRecord } from '@/features/states/state-merge.repository';
import { findState } from '@/features/states/state.repository';

export interface CaptureSession {
  destination: ShotDestination;
  latestState: CapturedState | undefined;
  shot: Shot | undefined;
  /** Makes the primary photo of `stateId` the session's `shot`. */
  selectShot: (stateId: string) => void;
  changeSlot: (shot: Shot, slot: PhotoSlot) => void;
  discardShot: (shot: Shot) => void;
}

/** Resolves with null when the shot stays where it is. */
async function resolveTargetSlot(
  { state, slot, precedingState }: Shot,
  requestedSlot: PhotoSlot
): Promise<PhotoSlot | null> {
  if (requestedSlot === 'primary' || precedingState === undefined) {
    return requestedSlot;
  }
  return slot === 'primary'
    ? resolveMergeConflict(state, precedingState, requestedSlot)
    : resolveSlotConflict(state, requestedSlot, slot);
}

export function useCaptureSession(projectId: string, insertPosition?: number): CaptureSession {
  const services = useAppServices();
  const { database } = services.store;
  const [insertionPoint] = useState(() =>
    createInsertionPoint(database, projectId, insertPosition)
  );
  const followingStateCount = useQuery(insertionPoint.countFollowingStates);
  const [savedShot, setSavedShot] = useState<{ photoId?: string; mergeRecord?: MergeRecord }>({});
  const latestState = useQuery(findLatestState, projectId, followingStateCount);
  const latestShot = useQuery(findShot, projectId, followingStateCount, savedShot.photoId);

  function selectShot(stateId: string): void {
    setSavedShot({ photoId: findState(database, stateId)?.primaryPhotoId });
  }

  const slotChange = useAsyncAction(async (shot: Shot, slot: PhotoSlot) => {
    const targetSlot = await resolveTargetSlot(shot, slot);
    if (targetSlot === null) {
      return;
    }
    const { photoId, mergeRecord } = savedShot;
    const move = { targetSlot, mergeRecord, newStateId: services.crypto.createUuid() };
    const nextRecord = await commitDeletion(services, transaction =>
      moveShot(transaction, shot, move)
    );
    setSavedShot(current =>
      current.photoId === photoId ? { photoId, mergeRecord: nextRecord } : current
    );
  });

  const discard = useAsyncAction(async (shot: Shot) => {
    const isConfirmed = await showConfirmDialog({
      title: 'Discard this photo?',
      message:
        shot.slot === 'primary'
          ? `State ${shot.state.position + 1} will be deleted with its photos, note and parts. This cannot be undone.`
          : 'The photo will be deleted. This cannot be undone.',
      confirmLabel: 'Discard',
      isDestructive: true
    });
    if (isConfirmed) {
      await commitDeletion(services, transaction => deleteShot(transaction, shot));
    }
  });

  return {
    destination: { projectId, followingStateCount },
    latestState,
    shot: latestShot,
    selectShot,
    changeSlot: slotChange.run,
    discardShot: discard.run
  };
}
