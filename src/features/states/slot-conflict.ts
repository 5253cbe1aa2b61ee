import { showChoiceDialog, showMessageDialog } from '@/components/ui/dialog';
import type { PhotoSlot } from '@/db/schema/enums';
import {
  DETAIL_LIMIT_MESSAGE,
  findEmptyDetailSlot,
  getSlotColumn,
  listPhotoIds,
  SLOT_LABELS,
  type OptionalSlot
} from '@/features/states/photo-slots';
import type { StateWithoutText } from '@/features/states/state.repository';

/**
 * Resolves with the slot of `state` that a shot may go to, or null when it stays where it is. The
 * result is a filled slot only if the user agreed to replace its photo.
 */
export async function resolveSlotConflict(
  state: StateWithoutText,
  requestedSlot: OptionalSlot,
  currentSlot?: PhotoSlot
): Promise<OptionalSlot | null> {
  if (state[getSlotColumn(requestedSlot)] === null) {
    return requestedSlot;
  }

  const isNewDetail = requestedSlot !== 'tray' && !currentSlot?.startsWith('detail');
  const emptySlot = isNewDetail ? findEmptyDetailSlot(state) : undefined;
  if (isNewDetail && emptySlot === undefined) {
    await showMessageDialog({
      title: DETAIL_LIMIT_MESSAGE,
      message: `State ${state.position + 1} already has both, so nothing was changed.`
    });
    return null;
  }

  return showChoiceDialog({
    title: `${SLOT_LABELS[requestedSlot]} already has a photo`,
    message: `Replacing it deletes that photo and its markup from state ${state.position + 1}.`,
    choices: [
      ...(emptySlot ? [{ value: emptySlot, label: `Use ${SLOT_LABELS[emptySlot]}` }] : []),
      { value: requestedSlot, label: 'Replace', variant: 'danger' }
    ]
  });
}

/** Like `resolveSlotConflict` on `target`, for a merge that needs `source` to have one photo. */
export async function resolveMergeConflict(
  source: StateWithoutText,
  target: StateWithoutText,
  requestedSlot: OptionalSlot
): Promise<OptionalSlot | null> {
  if (listPhotoIds(source).length === 1) {
    return resolveSlotConflict(target, requestedSlot);
  }
  await showMessageDialog({
    title: 'This state has other photos',
    message: 'First remove its detail and tray photos, or make each one its own state.'
  });
  return null;
}
