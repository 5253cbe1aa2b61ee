import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Inbox from 'lucide-react-native/icons/inbox';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { useAsyncAction } from '@/components/hooks/use-async-action';
import { ActionMenu } from '@/components/ui/action-menu';
import { showSnackbar } from '@/components/ui/snackbar';
import { useAppServices } from '@/db/app-services';
import { commitDeletion } from '@/db/file-transactions';
import type { PhotoSlot } from '@/db/schema/enums';
import { usePartMove } from '@/features/states/hooks/use-part-move';
import { useStateDeletion } from '@/features/states/hooks/use-state-deletion';
import { findEmptyDetailSlot, SLOT_LABELS } from '@/features/states/photo-slots';
import { resolveMergeConflict } from '@/features/states/slot-conflict';
import { deleteSlotPhoto } from '@/features/states/slot.repository';
import { mergeStateIntoSlot } from '@/features/states/state-merge.repository';
import { findStateAtPosition, type StateWithoutText } from '@/features/states/state.repository';

interface StateEditorMenuProps {
  state: StateWithoutText;
  onOpenPosition: (position: number, slot: PhotoSlot) => void;
}

export function StateEditorMenu({ state, onOpenPosition }: StateEditorMenuProps): ReactElement {
  const services = useAppServices();
  const { id: stateId, projectId, position } = state;
  const deleteState = useStateDeletion();
  const moveParts = usePartMove(projectId, position);

  const merge = useAsyncAction(async (slotKind: 'detail' | 'tray') => {
    const target = findStateAtPosition(services.store.database, projectId, position - 1);
    if (target === undefined) {
      return;
    }
    const requestedSlot = slotKind === 'tray' ? 'tray' : (findEmptyDetailSlot(target) ?? 'detail2');
    const slot = await resolveMergeConflict(state, target, requestedSlot);
    if (slot === null) {
      return;
    }
    // The editor closes if it still shows the merged state after the commit.
    onOpenPosition(target.position, slot);
    await commitDeletion(services, transaction => {
      deleteSlotPhoto(transaction, target.id, slot);
      mergeStateIntoSlot(transaction, { stateId, targetStateId: target.id, slot });
    });
    showSnackbar(`Moved to ${SLOT_LABELS[slot].toLowerCase()} of state ${target.position + 1}`);
  });

  return (
    <ActionMenu
      label="State options"
      actions={[
        {
          label: 'Use as detail of previous state',
          icon: ScanSearch,
          disabled: position === 0,
          onSelect: () => merge.run('detail')
        },
        {
          label: 'Use as tray of previous state',
          icon: Inbox,
          disabled: position === 0,
          onSelect: () => merge.run('tray')
        },
        {
          label: 'Move parts to previous state',
          icon: ArrowUpToLine,
          disabled: position === 0,
          onSelect: moveParts
        },
        {
          label: 'Delete state',
          icon: Trash2,
          isDestructive: true,
          onSelect: () => deleteState(stateId)
        }
      ]}
    />
  );
}
