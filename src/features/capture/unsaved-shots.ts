import { partition } from 'es-toolkit/array';
import { create } from 'zustand';

import type { PendingShot } from '@/features/capture/shot-file.service';

/** The pending shots that wait for the user to save or discard them. */
export const useUnsavedShotStore = create<{ shots: PendingShot[] }>(() => ({ shots: [] }));

/** `projectId` defaults to every project. */
export function useUnsavedShots(projectId?: string): PendingShot[] {
  const shots = useUnsavedShotStore(store => store.shots);
  return shots.filter(shot => projectId === undefined || shot.projectId === projectId);
}

export function addUnsavedShot(shot: PendingShot): void {
  removeUnsavedShot(shot);
  useUnsavedShotStore.setState(({ shots }) => ({ shots: [...shots, shot] }));
}

export function removeUnsavedShot({ path }: PendingShot): void {
  useUnsavedShotStore.setState(({ shots }) => ({
    shots: shots.filter(shot => shot.path !== path)
  }));
}

/** Does nothing for a shot that is not in the list. */
export function moveUnsavedShotToEnd({ path }: PendingShot): void {
  useUnsavedShotStore.setState(({ shots }) => ({
    shots: partition(shots, shot => shot.path !== path).flat()
  }));
}

export function clearUnsavedShots(): void {
  useUnsavedShotStore.setState({ shots: [] });
}
