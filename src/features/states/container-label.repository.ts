import { and, eq, like } from 'drizzle-orm';

import { states } from '@/db/schema/state-tables';
import type { Database } from '@/platform/services/database';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
// Three letters are more often a word, as in "Bag top", than the 703rd label of a project.
const SEQUENTIAL_LABEL = /^BAG ([A-Z]{1,2})$/;

/** Maps 1 to "A", 26 to "Z" and 27 to "AA". */
function formatLetters(ordinal: number): string {
  return ordinal === 0
    ? ''
    : formatLetters(Math.floor((ordinal - 1) / LETTERS.length)) +
        LETTERS[(ordinal - 1) % LETTERS.length];
}

function parseLetters(letters: string): number {
  return [...letters].reduce(
    (sum, letter) => sum * LETTERS.length + LETTERS.indexOf(letter) + 1,
    0
  );
}

/** Continues after the project's last label: the bag of a deleted state may still exist. */
export function getNextContainerLabel(database: Database, projectId: string): string {
  const usedLabels = database
    .select({ label: states.containerLabel })
    .from(states)
    .where(and(eq(states.projectId, projectId), like(states.containerLabel, 'Bag %')))
    .all()
    .map(row => row.label?.toUpperCase() ?? '');
  const ordinals = usedLabels.map(label => parseLetters(SEQUENTIAL_LABEL.exec(label)?.[1] ?? ''));

  let ordinal = Math.max(0, ...ordinals) + 1;
  while (usedLabels.includes(`BAG ${formatLetters(ordinal)}`)) {
    ordinal += 1;
  }
  return `Bag ${formatLetters(ordinal)}`;
}
