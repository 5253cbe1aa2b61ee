import type { GuideOrder, PhotoSlot } from '@/db/schema/enums';

export interface Capture {
  /** Identifies the photo, and is stored in its file. */
  photoLabel: string;
  position: number;
  changeNote: string | null;
  partNames: string[];
}

export interface StateView {
  photoLabels: Record<PhotoSlot, string | null>;
  changeNote: string | null;
  partNames: string[];
  isCompleted: boolean;
}

export interface ProjectView {
  states: StateView[];
  order: GuideOrder;
  runCount: number;
  currentIndex: number;
  percent: number;
}

/** What both the app and its model can do. Each operation applies to the newest project. */
export interface ProjectOperations {
  capturePhoto(capture: Capture): unknown;
  /** Moves the latest shot. A photo that is already in `slot` is replaced. */
  changeSlot(slot: PhotoSlot): unknown;
  moveParts(position: number): unknown;
  moveState(position: number, targetPosition: number): unknown;
  deleteState(position: number): unknown;
  startGuide(order: GuideOrder): unknown;
  /** Does nothing unless the state at `position` is the current step. */
  completeStep(position: number): unknown;
  undoStep(): unknown;
  resetGuide(): unknown;
  exportProject(): unknown;
  /** Imports the latest export, which then is the newest project. */
  importProject(keepsProgress: boolean): unknown;
  readProject(projectIndex: number): ProjectView;
}
