/** Rounds down, so 100 means that every item is complete. Returns 0 when `totalCount` is 0. */
export function calculateProgressPercent(completedCount: number, totalCount: number): number {
  return totalCount === 0 ? 0 : Math.floor((100 * completedCount) / totalCount);
}
