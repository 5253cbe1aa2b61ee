import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { useTransaction } from '@/components/hooks/use-transaction';
import type { MenuAction } from '@/components/ui/action-menu';
import { showConfirmDialog } from '@/components/ui/dialog';
import { useAppServices } from '@/db/app-services';
import type { Transaction } from '@/db/transaction';
import type { GuideProgress } from '@/features/guide/guide-progress.repository';
import {
  changeGuideOrder,
  findGuideRunSnapshot,
  hasRunProgress,
  resetGuideRun,
  undoLastStep
} from '@/features/guide/guide-run.repository';

const RESET_MESSAGE =
  'The steps and parts you have ticked off are cleared. Your photos and notes stay.';

type GuideActions = Record<'undoAction' | 'changeOrderAction' | 'resetAction', MenuAction>;

/** Returns the actions that move the run backwards. Calls `onRunChange` when one is saved. */
export function useGuideActions(progress: GuideProgress, onRunChange?: () => void): GuideActions {
  const { store } = useAppServices();
  const runTransaction = useTransaction();
  const { projectId, status } = progress;

  function changeRun(writeRows: (transaction: Transaction) => void): void {
    if (runTransaction(writeRows).isSaved) {
      onRunChange?.();
    }
  }

  async function changeOrder(): Promise<void> {
    const order = progress.order === 'forward' ? 'reverse' : 'forward';
    const isConfirmed =
      !hasRunProgress(findGuideRunSnapshot(store.database, projectId)) ||
      (await showConfirmDialog({
        title: `Start again in ${order} order?`,
        message: RESET_MESSAGE,
        confirmLabel: 'Change order',
        isDestructive: true
      }));
    if (isConfirmed) {
      changeRun(transaction => changeGuideOrder(transaction, projectId, order));
    }
  }

  async function resetGuide(): Promise<void> {
    const isConfirmed =
      status === 'finished' ||
      (await showConfirmDialog({
        title: 'Reset this guide?',
        message: RESET_MESSAGE,
        confirmLabel: 'Reset',
        isDestructive: true
      }));
    if (isConfirmed) {
      changeRun(transaction => resetGuideRun(transaction, projectId));
    }
  }

  return {
    undoAction: {
      label: 'Undo last step',
      icon: Undo2,
      disabled: progress.completedCount === 0,
      onSelect: () => changeRun(transaction => undoLastStep(transaction, projectId))
    },
    changeOrderAction: {
      label: 'Change order',
      icon: ArrowDownUp,
      disabled: status === 'notStarted',
      onSelect: changeOrder
    },
    resetAction: {
      label: 'Reset guide',
      icon: RotateCcw,
      isDestructive: true,
      disabled: status === 'notStarted',
      onSelect: resetGuide
    }
  };
}
