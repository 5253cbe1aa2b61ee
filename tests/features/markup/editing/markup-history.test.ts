import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { MARKUP_COLORS, MARKUP_KINDS } from '@/db/schema/enums';
import { markup, parts } from '@/db/schema/state-tables';
import { appendMark, removeMark, updateMark } from '@/features/markup/editing/mark-edits';
import { createMarkupHistory, type MarkupEdit } from '@/features/markup/editing/markup-history';
import {
  getDefaultCoordinates,
  moveMark,
  scaleMark
} from '@/features/markup/geometry/mark-transform';
import { StorageFullError } from '@/lib/storage-full-error';
import {
  buildMark,
  buildPin,
  createStateFixture,
  FRAME
} from '@tests/features/markup/markup-fixtures';

function createHistoryFixture() {
  const fixture = createStateFixture({ parts: [{ name: 'Screw' }, { name: 'Clip' }] });
  const { getState } = createMarkupHistory(fixture.services.store, fixture.photoId);

  return { ...fixture, getHistory: getState };
}

/** Generates the edits that the editor makes. One that needs a mark adds one if there is none. */
function createEditArbitrary(photoId: string, partIds: string[]): fc.Arbitrary<MarkupEdit> {
  const parameters = fc.record({
    operation: fc.constantFrom('add', 'move', 'resize', 'recolor', 'link', 'remove'),
    markIndex: fc.nat(),
    kind: fc.constantFrom(...MARKUP_KINDS),
    color: fc.constantFrom(...MARKUP_COLORS),
    point: fc.record({
      x: fc.integer({ min: -200, max: 400 }),
      y: fc.integer({ min: -200, max: 300 })
    }),
    factor: fc.constantFrom(0.5, 2),
    partId: fc.constantFrom(null, ...partIds)
  });

  return parameters.map(({ operation, markIndex, kind, color, point, factor, partId }) => marks => {
    if (operation === 'add' || marks.length === 0) {
      const coordinates = getDefaultCoordinates(kind, point, FRAME);

      return appendMark(marks, { id: randomUUID(), photoId, kind, color, ...coordinates });
    }
    const mark = marks[markIndex % marks.length];
    if (operation === 'remove') {
      return removeMark(marks, mark.id);
    }
    const changes = {
      move: moveMark(mark, point, FRAME),
      resize: scaleMark(mark, factor, FRAME),
      recolor: { color },
      link: { partId: mark.kind === 'pin' ? partId : null }
    };

    return updateMark(marks, mark.id, changes[operation]);
  });
}

it('restores each intermediate result when any edits are undone and redone', () => {
  const { services, state, photoId, readMarks } = createHistoryFixture();
  const edit = createEditArbitrary(
    photoId,
    state.parts.map(part => part.id)
  );

  fc.assert(
    fc.property(fc.array(edit, { maxLength: 20, size: 'max' }), edits => {
      services.store.database.delete(markup).run();
      const history = createMarkupHistory(services.store, photoId).getState();
      const results = [JSON.stringify(readMarks())];
      for (const nextEdit of edits) {
        history.applyEdit(nextEdit);
        const result = JSON.stringify(readMarks());
        if (result !== results.at(-1)) {
          results.push(result);
        }
      }

      for (const expectedResult of results.slice(0, -1).reverse()) {
        history.undoEdit();
        expect(JSON.stringify(readMarks())).toBe(expectedResult);
      }
      for (const expectedResult of results.slice(1)) {
        history.redoEdit();
        expect(JSON.stringify(readMarks())).toBe(expectedResult);
      }
    }),
    { seed: 9, numRuns: 30 }
  );
});

it('does not restore a link to a part that has been deleted', () => {
  const { services, state, readMarks, getHistory } = createHistoryFixture();
  getHistory().applyEdit(() => [buildPin({ partId: state.parts[0].id })]);
  getHistory().applyEdit(() => []);
  services.store.database.delete(parts).run();

  getHistory().undoEdit();

  expect(readMarks()).toMatchObject([{ pinNumber: 1, partId: null }]);
});

it('discards the redo stack on a new edit', () => {
  const { getHistory } = createHistoryFixture();
  getHistory().applyEdit(() => [buildMark()]);
  getHistory().undoEdit();

  getHistory().applyEdit(() => [buildPin()]);

  expect(getHistory().redoStack).toEqual([]);
});

it('records no entry for an edit that changes nothing', () => {
  const { getHistory } = createHistoryFixture();

  getHistory().applyEdit(marks => marks);

  expect(getHistory().undoStack).toEqual([]);
});

it('keeps an entry whose undo could not be saved', () => {
  const { services, getHistory } = createHistoryFixture();
  getHistory().applyEdit(() => [buildMark()]);
  getHistory().applyEdit(() => []);
  services.storage.setFreeSpace(0);

  expect(getHistory().undoEdit).toThrow(StorageFullError);
  expect(getHistory().undoStack).toHaveLength(2);
});
