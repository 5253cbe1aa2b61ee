import isDeepEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DataStore } from '@/db/data-store';
import type { Markup } from '@/db/schema/state-tables';
import type { Transaction } from '@/db/transaction';
import { getMarks, saveMarks } from '@/features/markup/markup.repository';

/** Returns the marks to store. It may write other rows in the same `transaction`. */
export type MarkupEdit = (marks: Markup[], transaction: Transaction) => Markup[];

/** Each action commits before it changes a stack, so one that throws has changed nothing. */
interface MarkupHistory {
  undoStack: Markup[][];
  redoStack: Markup[][];
  applyEdit: (edit: MarkupEdit) => void;
  undoEdit: () => void;
  redoEdit: () => void;
}

/** The database holds the photo's current marks; the stacks hold earlier and later snapshots. */
export function createMarkupHistory(store: DataStore, photoId: string): StoreApi<MarkupHistory> {
  /** Returns the marks as they were before `edit`. */
  function commitEdit(edit: MarkupEdit): Markup[] {
    return store.runTransaction(transaction => {
      const previousMarks = getMarks(transaction, photoId);
      saveMarks(transaction, photoId, edit(previousMarks, transaction));
      return previousMarks;
    });
  }

  return createStore<MarkupHistory>((setState, getState) => ({
    undoStack: [],
    redoStack: [],
    applyEdit(edit) {
      const previousMarks = commitEdit(edit);
      if (!isDeepEqual(previousMarks, getMarks(store.database, photoId))) {
        setState({ undoStack: [...getState().undoStack, previousMarks], redoStack: [] });
      }
    },
    undoEdit() {
      const { undoStack, redoStack } = getState();
      const snapshot = undoStack.at(-1);
      if (snapshot) {
        const previousMarks = commitEdit(() => snapshot);
        setState({ undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, previousMarks] });
      }
    },
    redoEdit() {
      const { undoStack, redoStack } = getState();
      const snapshot = redoStack.at(-1);
      if (snapshot) {
        const previousMarks = commitEdit(() => snapshot);
        setState({ undoStack: [...undoStack, previousMarks], redoStack: redoStack.slice(0, -1) });
      }
    }
  }));
}
