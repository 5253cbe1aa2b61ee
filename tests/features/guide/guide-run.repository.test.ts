import {
  changeGuideOrder,
  completeStep,
  findGuideRunSnapshot,
  resetGuideRun,
  restoreGuideRun,
  setPartChecked,
  undoLastStep
} from '@/features/guide/guide-run.repository';
import { createState } from '@tests/support/factories';
import { expectConsistentStorage } from '@tests/support/storage-consistency';

import { createGuide } from './guide-fixture';

describe('completeStep', () => {
  it('ignores a step after the current one', () => {
    const { store, projectId, states, getProgress } = createGuide({ completedCount: 0 });

    store.runTransaction(transaction => completeStep(transaction, projectId, states[0].id));

    expect(getProgress().completedCount).toBe(0);
  });

  it('ignores a step that is already complete', () => {
    const { store, projectId, states, getProgress } = createGuide({ completedCount: 1 });

    store.runTransaction(transaction => completeStep(transaction, projectId, states[2].id));

    expect(getProgress().completedCount).toBe(1);
  });

  it('rejects a run that is not started', () => {
    const { store, projectId, states } = createGuide();

    expect(() =>
      store.runTransaction(transaction => completeStep(transaction, projectId, states[2].id))
    ).toThrow('No guide run is started');
  });
});

describe('undoLastStep', () => {
  it.each([
    [0, 0],
    [2, 1],
    [3, 2]
  ])('moves from %i completed steps to index %i', (completedCount, currentIndex) => {
    const { store, projectId, getProgress } = createGuide({ completedCount });

    store.runTransaction(transaction => undoLastStep(transaction, projectId));

    expect(getProgress()).toMatchObject({ status: 'inProgress', currentIndex });
  });

  it('reopens the most recently completed step when it precedes older completed steps', () => {
    const { services, store, projectId, getProgress } = createGuide({ completedCount: 2 });
    const appendedState = createState(services, projectId);
    store.runTransaction(transaction => completeStep(transaction, projectId, appendedState.id));

    store.runTransaction(transaction => undoLastStep(transaction, projectId));

    expect(getProgress().currentStateId).toBe(appendedState.id);
  });
});

describe('resetGuideRun', () => {
  it('clears the steps and the checked parts and adds 1 to runCount', () => {
    const { store, projectId, states } = createGuide({ completedCount: 3 });
    const partId = states[0].parts[0].id;
    store.runTransaction(transaction => setPartChecked(transaction, projectId, partId, true));

    store.runTransaction(transaction => resetGuideRun(transaction, projectId));

    expect(findGuideRunSnapshot(store.database, projectId)).toEqual({
      order: 'reverse',
      runCount: 2,
      completedStateIds: [],
      checkedPartIds: []
    });
  });

  it('keeps every photo', () => {
    const { services, store, projectId, getProgress } = createGuide({ completedCount: 3 });

    store.runTransaction(transaction => resetGuideRun(transaction, projectId));

    expect(getProgress().stepCount).toBe(3);
    expectConsistentStorage(services);
  });
});

describe('changeGuideOrder', () => {
  it('resets a run that has a completed step', () => {
    const { store, projectId, getProgress } = createGuide({ completedCount: 1 });

    store.runTransaction(transaction => changeGuideOrder(transaction, projectId, 'forward'));

    expect(getProgress()).toMatchObject({ order: 'forward', completedCount: 0, runCount: 2 });
  });

  it('clears a part that was checked before any step was complete', () => {
    const { store, projectId, states } = createGuide({ order: 'forward', completedCount: 0 });
    const partId = states[0].parts[0].id;
    store.runTransaction(transaction => setPartChecked(transaction, projectId, partId, true));

    store.runTransaction(transaction => changeGuideOrder(transaction, projectId, 'reverse'));

    expect(findGuideRunSnapshot(store.database, projectId)?.checkedPartIds).toEqual([]);
  });

  it('keeps the runCount of a run without progress', () => {
    const { store, projectId, getProgress } = createGuide({ completedCount: 0 });

    store.runTransaction(transaction => changeGuideOrder(transaction, projectId, 'forward'));

    expect(getProgress()).toMatchObject({ order: 'forward', status: 'inProgress', runCount: 1 });
  });
});

describe('restoreGuideRun', () => {
  it('restores every field of a snapshot', () => {
    const { store, projectId, states } = createGuide();
    const snapshot = {
      order: 'forward' as const,
      runCount: 4,
      completedStateIds: [states[0].id],
      checkedPartIds: [states[1].parts[0].id]
    };

    store.runTransaction(transaction =>
      restoreGuideRun(transaction, { id: 'run', projectId, ...snapshot })
    );

    expect(findGuideRunSnapshot(store.database, projectId)).toEqual(snapshot);
  });

  it('leaves a run without progress at the order choice', () => {
    const { store, projectId, getProgress } = createGuide();
    const snapshot = { runCount: 2, completedStateIds: [], checkedPartIds: [] };

    store.runTransaction(transaction =>
      restoreGuideRun(transaction, { id: 'run', projectId, order: 'reverse', ...snapshot })
    );

    expect(getProgress().status).toBe('notStarted');
  });
});
