import { asc } from 'drizzle-orm';

import { states } from '@/db/schema/state-tables';
import { getParts } from '@/features/parts/part.repository';

import { createTestAppServices, type TestAppServices } from './create-test-app-services';
import { createProject, type ProjectOptions } from './factories';

/** Creates a device that holds one teardown. */
export function createProjectFixture(stateOptions: ProjectOptions['states'] = []) {
  const services = createTestAppServices();
  const project = createProject(services, { states: stateOptions });

  return { services, ...services.store, projectId: project.id, states: project.states };
}

/** Returns every stored state in captured order, with its parts. */
export function getStoredStates({ store: { database } }: TestAppServices) {
  return database
    .select()
    .from(states)
    .orderBy(asc(states.position))
    .all()
    .map(state => ({ ...state, parts: getParts(database, state.id) }));
}
