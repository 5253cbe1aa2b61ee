import { eq } from 'drizzle-orm';

import { parts } from '@/db/schema/state-tables';
import {
  getLinkedPins,
  rotateMarksClockwise,
  saveMarks
} from '@/features/markup/markup.repository';
import { findProject } from '@/features/projects/project.repository';
import { createMark, createState } from '@tests/support/factories';

import { buildCircle, buildMark, buildPin, createStateFixture } from './markup-fixtures';

afterEach(() => jest.useRealTimers());

describe('saveMarks', () => {
  it('adds, updates and deletes marks in one call', () => {
    const { services, photoId, readMarks } = createStateFixture();
    const keptMark = createMark(services, photoId);
    createMark(services, photoId, { z: 1 });
    const marks = [{ ...keptMark, color: 'blue' as const }, buildCircle({ photoId, z: 2 })];

    services.store.runTransaction(transaction => saveMarks(transaction, photoId, marks));

    expect(readMarks()).toEqual(marks);
  });

  it('writes only the marks that changed', () => {
    const { services, photoId } = createStateFixture();
    const [first, ...others] = [0, 1, 2].map(z => createMark(services, photoId, { z }));
    services.database.statements.length = 0;

    services.store.runTransaction(transaction =>
      saveMarks(transaction, photoId, [{ ...first, x1: 0.1 }, ...others])
    );

    const writes = services.database.statements.filter(text => /^(insert|delete)/.test(text));
    expect(writes).toHaveLength(1);
  });

  it('does not link a pin to a part of another state', () => {
    const { services, project, photoId, readMarks } = createStateFixture();
    const otherState = createState(services, project.id, { parts: [{}] });
    const pin = buildPin({ partId: otherState.parts[0].id });

    services.store.runTransaction(transaction => saveMarks(transaction, photoId, [pin]));

    expect(readMarks()).toMatchObject([{ partId: null }]);
  });

  it('records that the project changed', () => {
    const { services, project, photoId } = createStateFixture();
    const savedAt = new Date(project.updatedAt.getTime() + 60_000);
    jest.useFakeTimers({ now: savedAt });

    services.store.runTransaction(transaction => saveMarks(transaction, photoId, [buildMark()]));

    expect(findProject(services.store.database, project.id)?.updatedAt).toEqual(savedAt);
  });
});

describe('rotateMarksClockwise', () => {
  it('moves the top left corner to the top right', () => {
    const { services, photoId, readMarks } = createStateFixture();
    createMark(services, photoId, { x1: 0, y1: 0, x2: 0.5, y2: 0.25 });

    services.store.runTransaction(transaction => rotateMarksClockwise(transaction, photoId));

    expect(readMarks()).toMatchObject([{ x1: 1, y1: 0, x2: 0.75, y2: 0.5 }]);
  });

  it('leaves the marks of other photos unchanged', () => {
    const { services, state, photoId, readMarks } = createStateFixture({ slots: ['tray'] });
    const mark = createMark(services, photoId);

    services.store.runTransaction(transaction =>
      rotateMarksClockwise(transaction, state.trayPhotoId!)
    );

    expect(readMarks()).toEqual([mark]);
  });
});

describe('pin links', () => {
  it('lists the linked pins by slot and then by number', () => {
    const { services, state, photoId } = createStateFixture({
      parts: [{}],
      slots: ['detail1', 'tray']
    });
    const partId = state.parts[0].id;
    createMark(services, state.trayPhotoId!, { pinNumber: 1, partId });
    createMark(services, state.detail1PhotoId!, { pinNumber: 1, partId });
    createMark(services, photoId, { pinNumber: 3, partId });
    createMark(services, photoId, { pinNumber: 2, partId });
    createMark(services, photoId, { pinNumber: 1 });

    const pins = getLinkedPins(services.store.database, state.id);

    expect(pins.map(pin => `${pin.slot} ${pin.pinNumber}`)).toEqual([
      'primary 2',
      'primary 3',
      'detail1 1',
      'tray 1'
    ]);
  });

  it('keeps the pins of a deleted part', () => {
    const { services, state, photoId, readMarks } = createStateFixture({ parts: [{}] });
    const partId = state.parts[0].id;
    createMark(services, photoId, { pinNumber: 1, partId });

    services.store.database.delete(parts).where(eq(parts.id, partId)).run();

    expect(readMarks()).toMatchObject([{ pinNumber: 1, partId: null }]);
  });
});
