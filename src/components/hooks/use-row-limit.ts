import { useState } from 'react';

const INITIAL_ROW_LIMIT = 60;

/** In viewport heights. More rows load this far before the end, so that a fling does not stop. */
export const END_REACHED_THRESHOLD = 2;

interface RowLimit {
  /** How many rows, from the first, the list's query must return. */
  rowLimit: number;
  loadMoreRows: (loadedRowCount: number) => void;
}

/** For a list of any length. The limit doubles, so scrolling to the end takes linear time. */
export function useRowLimit(): RowLimit {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);

  function loadMoreRows(loadedRowCount: number): void {
    if (loadedRowCount >= rowLimit) {
      setRowLimit(2 * loadedRowCount);
    }
  }

  return { rowLimit, loadMoreRows };
}
