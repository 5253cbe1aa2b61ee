import { maxBy, sortBy } from 'es-toolkit/array';

import type { Markup } from '@/db/schema/state-tables';

type NewMark = Omit<Markup, 'pinNumber' | 'partId' | 'z'>;

function listPinsByNumber(marks: Markup[]): Markup[] {
  const pins = marks.filter(mark => mark.kind === 'pin');
  return sortBy(pins, ['pinNumber']);
}

export function findLastPin(marks: Markup[]): Markup | undefined {
  return listPinsByNumber(marks).at(-1);
}

/** Numbers the pins from 1 to N in the order of their current numbers. */
function renumberPins(marks: Markup[]): Markup[] {
  const numbersById = new Map(listPinsByNumber(marks).map((pin, index) => [pin.id, index + 1]));
  return marks.map(mark => ({ ...mark, pinNumber: numbersById.get(mark.id) ?? null }));
}

/** Adds `newMark` on top. A pin takes the next number and the part of the last pin. */
export function appendMark(marks: Markup[], newMark: NewMark): Markup[] {
  const z = (maxBy(marks, mark => mark.z)?.z ?? -1) + 1;
  if (newMark.kind !== 'pin') {
    return [...marks, { ...newMark, pinNumber: null, partId: null, z }];
  }
  const lastPin = findLastPin(marks);
  const pinNumber = (lastPin?.pinNumber ?? 0) + 1;
  return renumberPins([...marks, { ...newMark, pinNumber, partId: lastPin?.partId ?? null, z }]);
}

export function updateMark(marks: Markup[], markId: string, changes: Partial<Markup>): Markup[] {
  return marks.map(mark => (mark.id === markId ? { ...mark, ...changes } : mark));
}

export function removeMark(marks: Markup[], markId: string): Markup[] {
  return renumberPins(marks.filter(mark => mark.id !== markId));
}
