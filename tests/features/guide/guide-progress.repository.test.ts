import { findCurrentStepInsertPosition } from '@/features/guide/guide-progress.repository';
import { findGuideRunSnapshot } from '@/features/guide/guide-run.repository';
import { deleteState, moveState } from '@/features/states/state.repository';
import { createState } from '@tests/support/factories';

import { createGuide } from './guide-fixture';

it.each([
  ['teardown', 'reverse'],
  ['build', 'forward']
] as const)('defaults a %s to %s order', (direction, order) => {
  expect(createGuide({ direction }).getProgress()).toMatchObject({ status: 'notStarted', order });
});

it.each([
  ['reverse', 2],
  ['forward', 0]
] as const)('starts a %s run at position %i', (order, position) => {
  const { states, getProgress } = createGuide({ order, completedCount: 0 });

  expect(getProgress()).toMatchObject({ currentIndex: 0, currentStateId: states[position].id });
});

it('has no finishedAt before the final step is complete', () => {
  const { getProgress } = createGuide({ completedCount: 2 });

  expect(getProgress()).toMatchObject({ status: 'inProgress', finishedAt: null });
});

it('sets finishedAt when the final step is complete', () => {
  const { getProgress } = createGuide({ completedCount: 3 });

  expect(getProgress()).toMatchObject({ status: 'finished', finishedAt: expect.any(Date) });
});

describe('editing states during a run', () => {
  it('keeps the completed states after a reorder', () => {
    const { store, projectId, states } = createGuide({ completedCount: 1 });

    store.runTransaction(transaction => moveState(transaction, states[2].id, 0));

    expect(findGuideRunSnapshot(store.database, projectId)?.completedStateIds).toEqual([
      states[2].id
    ]);
  });

  it('continues at the first incomplete step after a reorder', () => {
    const { store, states, getProgress } = createGuide({ completedCount: 1 });

    store.runTransaction(transaction => moveState(transaction, states[2].id, 0));

    expect(getProgress()).toMatchObject({ currentIndex: 0, currentStateId: states[1].id });
  });

  it('removes a deleted state from the completed states', () => {
    const { store, states, getProgress } = createGuide({ completedCount: 2 });

    store.runTransaction(transaction => deleteState(transaction, states[2].id));

    expect(getProgress()).toMatchObject({ completedCount: 1, stepCount: 2, percent: 50 });
  });

  it('finishes when the last incomplete state is deleted', () => {
    const { store, states, getProgress } = createGuide({ completedCount: 2 });

    store.runTransaction(transaction => deleteState(transaction, states[0].id));

    expect(getProgress().status).toBe('finished');
  });

  it('does not finish when the only state is deleted', () => {
    const { store, states, getProgress } = createGuide({ states: 1, completedCount: 0 });

    store.runTransaction(transaction => deleteState(transaction, states[0].id));

    expect(getProgress().status).toBe('notStarted');
  });

  it('reopens a finished run when a state is added', () => {
    const { services, projectId, getProgress } = createGuide({ completedCount: 3 });

    createState(services, projectId);

    expect(getProgress()).toMatchObject({ status: 'inProgress', percent: 75, finishedAt: null });
  });
});

describe('findCurrentStepInsertPosition', () => {
  it('returns the position at which a new state is the current step of a reverse run', () => {
    const { services, store, projectId, getProgress } = createGuide({ completedCount: 2 });
    const position = findCurrentStepInsertPosition(store.database, projectId)!;
    const state = createState(services, projectId);

    store.runTransaction(transaction => moveState(transaction, state.id, position));

    expect(getProgress()).toMatchObject({ currentIndex: 2, currentStateId: state.id });
  });

  it.each([
    ['a forward run', { order: 'forward', completedCount: 1 }],
    ['a run at step 1', { completedCount: 0 }],
    ['a finished run', { completedCount: 3 }]
  ] as const)('returns undefined for %s', (_description, options) => {
    const { store, projectId } = createGuide(options);

    expect(findCurrentStepInsertPosition(store.database, projectId)).toBeUndefined();
  });
});
