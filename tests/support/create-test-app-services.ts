import { openDataStore } from '@/db/data-store';

import { createTestServices } from './create-test-services';

export type TestAppServices = ReturnType<typeof createTestAppServices>;

/** Opens and migrates the database of `services`. Runs no startup task. */
export function createTestAppServices(services = createTestServices()) {
  return { ...services, store: openDataStore(services.database) };
}
