import { MAX_TITLE_LENGTH } from '@/db/schema/limits';

/** Adds " (2)", then " (3)", while the title is in use, and shortens `title` to make room. */
export function createUniqueTitle(title: string, existingTitles: ReadonlySet<string>): string {
  let uniqueTitle = title;
  for (let copyNumber = 2; existingTitles.has(uniqueTitle); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    const codePoints = Array.from(title).slice(0, MAX_TITLE_LENGTH - suffix.length);
    uniqueTitle = codePoints.join('').trimEnd() + suffix;
  }
  return uniqueTitle;
}
