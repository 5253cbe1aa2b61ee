import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BookImage from 'lucide-react-native/icons/book-image';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import type { ReactElement } from 'react';

import { useTransaction } from '@/components/hooks/use-transaction';
import { ActionMenu, type MenuAction } from '@/components/ui/action-menu';
import { showSnackbar } from '@/components/ui/snackbar';
import { useAppServices } from '@/db/app-services';
import type { PhotoSlot } from '@/db/schema/enums';
import type { Photo } from '@/db/schema/project-tables';
import type { Transaction } from '@/db/transaction';
import { setProjectCover } from '@/features/projects/project.repository';
import { swapWithPrimary } from '@/features/states/slot.repository';
import { splitSlotIntoState } from '@/features/states/state-merge.repository';

interface PhotoMenuProps {
  stateId: string;
  slot: PhotoSlot;
  photo: Photo;
}

export function PhotoMenu({ stateId, slot, photo }: PhotoMenuProps): ReactElement {
  const { crypto } = useAppServices();
  const runTransaction = useTransaction();

  function saveChange(message: string, writeRows: (transaction: Transaction) => void): void {
    if (runTransaction(writeRows).isSaved) {
      showSnackbar(message);
    }
  }

  const actions: MenuAction[] = [
    {
      label: 'Use as project cover',
      icon: BookImage,
      onSelect: () =>
        saveChange('Cover changed', transaction =>
          setProjectCover(transaction, photo.projectId, photo.id)
        )
    }
  ];
  if (slot !== 'primary') {
    actions.push(
      {
        label: 'Swap with primary',
        icon: ArrowLeftRight,
        onSelect: () =>
          saveChange('Photos swapped', transaction => swapWithPrimary(transaction, stateId, slot))
      },
      {
        label: 'Make this its own state',
        icon: CopyPlus,
        onSelect: () =>
          saveChange('The photo is now the next state', transaction =>
            splitSlotIntoState(transaction, { stateId, slot, newStateId: crypto.createUuid() })
          )
      }
    );
  }

  return <ActionMenu label="Photo options" tone="muted" actions={actions} />;
}
