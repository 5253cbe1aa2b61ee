import type { GuideOrder } from '@/db/schema/enums';
import { findGuideProgress } from '@/features/guide/guide-progress.repository';
import { completeStep, startGuideRun } from '@/features/guide/guide-run.repository';
import { createTestAppServices } from '@tests/support/create-test-app-services';
import { createProject, type ProjectOptions } from '@tests/support/factories';

const DEFAULT_STATES = [
  {
    changeNote: 'A: closed',
    containerLabel: 'Bag A',
    parts: [{ name: 'Cover' }, { name: 'Screw', quantity: 2, note: 'Long one on the left' }]
  },
  { changeNote: 'B: open', containerLabel: 'Bag B', parts: [{ name: 'Battery' }] },
  { changeNote: 'C: empty' }
];

export interface GuideOptions extends ProjectOptions {
  order?: GuideOrder;
  /** When given, the run is started and this many steps are completed. */
  completedCount?: number;
}

/** Creates a teardown with the states A, B and C by default. */
export function createGuide({ order = 'reverse', completedCount, ...options }: GuideOptions = {}) {
  const services = createTestAppServices();
  const { store } = services;
  const { id: projectId, states } = createProject(services, { states: DEFAULT_STATES, ...options });
  const getProgress = () => findGuideProgress(store.database, projectId)!;

  if (completedCount !== undefined) {
    store.runTransaction(transaction => {
      startGuideRun(transaction, { id: services.crypto.createUuid(), projectId, order });
      for (let stepIndex = 0; stepIndex < completedCount; stepIndex += 1) {
        completeStep(transaction, projectId, getProgress().currentStateId!);
      }
    });
  }

  return { services, store, projectId, states, getProgress };
}
