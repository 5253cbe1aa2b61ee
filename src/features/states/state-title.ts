interface StateTitleSource {
  position: number;
  changeNote: string | null;
  firstPartName?: string | null;
}

/** Returns the first line of the change note, else the first part's name, else "State N". */
export function formatStateTitle({
  position,
  changeNote,
  firstPartName
}: StateTitleSource): string {
  return changeNote?.trim().split('\n', 1)[0].trim() || firstPartName || `State ${position + 1}`;
}
