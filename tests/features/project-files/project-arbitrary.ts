import fc from 'fast-check';

import { GUIDE_ORDERS, MARKUP_COLORS, MARKUP_KINDS, PROJECT_DIRECTIONS } from '@/db/schema/enums';
import { restoreGuideRun } from '@/features/guide/guide-run.repository';
import { setProjectCover } from '@/features/projects/project.repository';
import { listPhotoIds } from '@/features/states/photo-slots';
import type { TestAppServices } from '@tests/support/create-test-app-services';
import { createMark, createProject, createState } from '@tests/support/factories';

type ValueOf<TArbitrary> = TArbitrary extends fc.Arbitrary<infer TValue> ? TValue : never;

function createTextArbitrary(maxLength: number) {
  return fc
    .oneof(fc.string({ maxLength }), fc.string({ unit: 'binary', maxLength, size: 'max' }))
    .filter(text => text.trim() !== '' && !text.includes('\0'));
}

const noteArbitrary = fc.option(createTextArbitrary(200));
const fractionArbitrary = fc.double({ min: 0, max: 1, noNaN: true });

const markArbitrary = fc.record({
  kind: fc.constantFrom(...MARKUP_KINDS),
  color: fc.constantFrom(...MARKUP_COLORS),
  x1: fractionArbitrary,
  y1: fractionArbitrary,
  x2: fractionArbitrary,
  y2: fractionArbitrary,
  partIndex: fc.nat(3)
});

const partArbitrary = fc.record({
  name: createTextArbitrary(60),
  quantity: fc.integer({ min: 1, max: 999 }),
  note: noteArbitrary
});

const stateArbitrary = fc.record({
  changeNote: noteArbitrary,
  containerLabel: fc.option(createTextArbitrary(30)),
  parts: fc.array(partArbitrary, { maxLength: 3 }),
  slots: fc.subarray(['detail1', 'detail2', 'tray'] as const),
  photoSize: fc.record({
    width: fc.integer({ min: 1, max: 40 }),
    height: fc.integer({ min: 1, max: 40 })
  }),
  marksByPhotoIndex: fc.array(fc.array(markArbitrary, { maxLength: 3 }), { maxLength: 4 })
});

export const projectArbitrary = fc.record({
  title: createTextArbitrary(80),
  description: noteArbitrary,
  direction: fc.constantFrom(...PROJECT_DIRECTIONS),
  states: fc.array(stateArbitrary, { maxLength: 4 }),
  coverIndex: fc.nat(8),
  run: fc.option(
    fc.record({
      order: fc.constantFrom(...GUIDE_ORDERS),
      runCount: fc.integer({ min: 1, max: 50 }),
      completedCount: fc.nat(4)
    })
  )
});

function createMarkedState(
  services: TestAppServices,
  projectId: string,
  { marksByPhotoIndex, ...options }: ValueOf<typeof stateArbitrary>
) {
  const state = createState(services, projectId, options);
  listPhotoIds(state).forEach((photoId, photoIndex) => {
    let pinCount = 0;
    marksByPhotoIndex[photoIndex]?.forEach(({ partIndex, ...mark }, z) => {
      const pinFields = mark.kind === 'pin' && {
        pinNumber: ++pinCount,
        partId: state.parts[partIndex]?.id
      };
      createMark(services, photoId, { ...mark, ...pinFields, z });
    });
  });

  return state;
}

/** Stores a value of `projectArbitrary` and returns the project's id. */
export function createGeneratedProject(
  services: TestAppServices,
  { states: stateValues, coverIndex, run, ...details }: ValueOf<typeof projectArbitrary>
) {
  const projectId = createProject(services, details).id;
  const states = stateValues.map(values => createMarkedState(services, projectId, values));

  services.store.runTransaction(transaction => {
    setProjectCover(transaction, projectId, states.flatMap(listPhotoIds)[coverIndex] ?? null);
    if (run) {
      const completedStates = states.slice(0, run.completedCount);
      restoreGuideRun(transaction, {
        id: services.crypto.createUuid(),
        projectId,
        order: run.order,
        runCount: run.runCount,
        completedStateIds: completedStates.map(state => state.id),
        checkedPartIds: completedStates.flatMap(state => state.parts[0]?.id ?? [])
      });
    }
  });

  return projectId;
}
