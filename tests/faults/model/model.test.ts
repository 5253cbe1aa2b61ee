import fc from 'fast-check';

import { createTestAppServices } from '@tests/support/create-test-app-services';
import { createTestServices } from '@tests/support/create-test-services';
import { expectConsistentStorage } from '@tests/support/storage-consistency';

import { AppDriver } from './app-driver';
import { sequenceArbitrary } from './commands';
import { ProjectModel } from './project-model';

// A longer run: MODEL_SEQUENCE_COUNT=10000 MODEL_SEED=2 npx jest tests/faults/model
const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 100);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 1000;

it(
  `matches the model after every operation of ${SEQUENCE_COUNT} random sequences`,
  async () => {
    const databaseBytes = createTestAppServices().database.exportFile();

    const property = fc.asyncProperty(sequenceArbitrary, async commands => {
      const services = createTestAppServices(createTestServices({ databaseBytes }));
      const model = new ProjectModel();
      const app = new AppDriver(services);

      await fc.asyncModelRun(() => ({ model, real: app }), commands);

      for (const projectIndex of model.projects.keys()) {
        expect(app.readProject(projectIndex)).toEqual(model.readProject(projectIndex));
      }
      expectConsistentStorage(services);
      services.database.sqlite.close();
    });

    await fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: SEED });
  },
  TIMEOUT_MS
);
