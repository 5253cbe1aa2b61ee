import { useState } from 'react';
import { useStore } from 'zustand';

import { useErrorReporter } from '@/components/hooks/use-error-reporter';
import { announceMessage } from '@/components/ui/announcement';
import { useAppServices } from '@/db/app-services';
import type { MarkupColor, MarkupKind } from '@/db/schema/enums';
import type { Markup, PartRow } from '@/db/schema/state-tables';
import { useQuery } from '@/db/use-query';
import {
  appendMark,
  findLastPin,
  removeMark,
  updateMark
} from '@/features/markup/editing/mark-edits';
import { formatMarkName, MARKUP_KIND_LABELS } from '@/features/markup/editing/mark-labels';
import { createMarkupHistory } from '@/features/markup/editing/markup-history';
import type { EditorScene } from '@/features/markup/editing/touch-targets';
import type { MarkCoordinates } from '@/features/markup/geometry/photo-frame';
import { getMarks } from '@/features/markup/markup.repository';
import { upsertPart } from '@/features/parts/part.repository';

export type NewPart = Pick<PartRow, 'id' | 'name' | 'quantity'>;

/** An action that returns false was not saved, and the user has been told why. */
export interface MarkupEditor {
  scene: EditorScene;
  selectedMark: Markup | undefined;
  canUndo: boolean;
  canRedo: boolean;
  selectMark: (markId: string | null) => void;
  selectTool: (tool: MarkupKind) => void;
  /** Also recolours the selected mark. */
  selectColor: (color: MarkupColor) => void;
  addMark: (kind: MarkupKind, coordinates: MarkCoordinates) => boolean;
  /** Stores the coordinates of `mark` and selects it. */
  saveCoordinates: (mark: Markup) => boolean;
  deleteMark: (mark: Markup) => void;
  linkPin: (pinId: string, partId: string | null) => boolean;
  linkPinToNewPart: (pinId: string, part: NewPart) => boolean;
  undoEdit: () => void;
  redoEdit: () => void;
}

export function useMarkupEditor(photoId: string, stateId: string): MarkupEditor {
  const { store, crypto, haptics } = useAppServices();
  const reportError = useErrorReporter();
  const marks = useQuery(getMarks, photoId);
  const [historyStore] = useState(() => createMarkupHistory(store, photoId));
  const { undoStack, redoStack, applyEdit, undoEdit, redoEdit } = useStore(historyStore);
  const [selectedMarkId, selectMark] = useState<string | null>(null);
  const [tool, setTool] = useState<MarkupKind>('arrow');
  const [chosenColor, setChosenColor] = useState<MarkupColor>('red');
  // A colour chosen for the next mark overrides the colour that a pin would inherit.
  const [isColorPending, setIsColorPending] = useState(false);

  const selectedMark = marks.find(mark => mark.id === selectedMarkId);

  function getNextColor(kind: MarkupKind): MarkupColor {
    const lastPin = kind === 'pin' && !isColorPending ? findLastPin(marks) : undefined;
    return lastPin?.color ?? chosenColor;
  }

  function runAction(action: () => void, announcement?: string): boolean {
    try {
      action();
    } catch (error) {
      reportError(error);
      return false;
    }
    if (announcement) {
      announceMessage(announcement);
    }
    return true;
  }

  function changeMark(markId: string, changes: Partial<Markup>): boolean {
    return runAction(() => {
      applyEdit(currentMarks => updateMark(currentMarks, markId, changes));
      selectMark(markId);
    });
  }

  function selectTool(nextTool: MarkupKind): void {
    setTool(nextTool);
    selectMark(null);
  }

  function selectColor(color: MarkupColor): void {
    if (selectedMark === undefined || changeMark(selectedMark.id, { color })) {
      setChosenColor(color);
      setIsColorPending(selectedMark === undefined);
    }
  }

  function addMark(kind: MarkupKind, { x1, y1, x2, y2 }: MarkCoordinates): boolean {
    const id = crypto.createUuid();
    const newMark = { id, photoId, kind, color: getNextColor(kind), x1, y1, x2, y2 };
    return runAction(() => {
      applyEdit(currentMarks => appendMark(currentMarks, newMark));
      selectMark(id);
      setIsColorPending(false);
      haptics.playHaptic('commit');
    }, `${MARKUP_KIND_LABELS[kind]} added`);
  }

  function deleteMark(mark: Markup): void {
    runAction(
      () => applyEdit(currentMarks => removeMark(currentMarks, mark.id)),
      `${formatMarkName(mark)} deleted`
    );
  }

  function linkPinToNewPart(pinId: string, part: NewPart): boolean {
    return runAction(() =>
      applyEdit((currentMarks, transaction) => {
        upsertPart(transaction, { ...part, stateId });
        return updateMark(currentMarks, pinId, { partId: part.id });
      })
    );
  }

  return {
    scene: { marks, selectedMarkId, tool, color: getNextColor(tool) },
    selectedMark,
    canUndo: undoStack.length > 0,
    canRedo: redoStack.length > 0,
    selectMark,
    selectTool,
    selectColor,
    addMark,
    saveCoordinates: ({ id, x1, y1, x2, y2 }) => changeMark(id, { x1, y1, x2, y2 }),
    deleteMark,
    linkPin: (pinId, partId) => changeMark(pinId, { partId }),
    linkPinToNewPart,
    undoEdit: () => runAction(undoEdit, 'Undone'),
    redoEdit: () => runAction(redoEdit, 'Redone')
  };
}
