export const NO_BREAK_SPACE = '\u00a0';

/** Returns `text` without surrounding whitespace, or null when nothing remains. */
export function trimToNull(text: string | null | undefined): string | null {
  return text?.trim() || null;
}

/** Returns, for example, "1 step" or "3 steps". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
