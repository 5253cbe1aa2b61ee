import { readFileSync } from 'node:fs';

import { migrateDatabase } from '@/db/migrate';
import migrationBundle from '@/db/migrations/migrations';
import { findGuideProgress } from '@/features/guide/guide-progress.repository';
import { createTestAppServices } from '@tests/support/create-test-app-services';
import { createTestServices, relaunchServices } from '@tests/support/create-test-services';
import { expectConsistentStorage, listMediaPaths } from '@tests/support/storage-consistency';

import { readTables, selectRows } from './database-content';
import { expectRecoveryAtEveryCall, FAULTS } from './fault-injection';
import { createPopulatedDevice, launchServices } from './populated-device';

const COLUMNS_QUERY = `
  select tables.name as table_name, columns.name, columns.type, columns."notnull", columns.pk
  from sqlite_schema as tables, pragma_table_info(tables.name) as columns
  where tables.type = 'table' order by 1, 2`;

// The fixture is a dump of a released schema. Change the migrations to open it, never the fixture.
describe('a version 1 database', () => {
  function loadFixture() {
    const services = createTestServices();
    const { sqlite } = services.database;
    sqlite.exec(readFileSync(`${__dirname}/fixtures/version-1.sql`, 'utf8'));

    return { services, sqlite, initialTables: readTables(sqlite) };
  }

  it('has a row in every table', () => {
    const { initialTables } = loadFixture();

    expect(Object.values(initialTables)).not.toContainEqual([]);
  });

  it('keeps every value of every row when it is opened', () => {
    const { services, sqlite, initialTables } = loadFixture();

    createTestAppServices(services);

    expect(readTables(sqlite)).toMatchObject(initialTables);
    expect(selectRows(sqlite, 'pragma foreign_key_check')).toEqual([]);
  });

  it('has the columns of a new database after it is opened', () => {
    const { services, sqlite } = loadFixture();
    const expectedColumns = selectRows(createTestAppServices().database.sqlite, COLUMNS_QUERY);

    createTestAppServices(services);

    expect(selectRows(sqlite, COLUMNS_QUERY)).toEqual(expectedColumns);
  });

  it('resumes its guide at the same step', () => {
    const { services, initialTables } = loadFixture();

    const { store } = createTestAppServices(services);

    const progress = findGuideProgress(store.database, String(initialTables.projects[0].id));
    expect(progress).toMatchObject({
      status: 'inProgress',
      runCount: 2,
      currentIndex: 0,
      percent: 33
    });
  });
});

it.each(FAULTS)('keeps every row and file after %s at any call of a migration', async fault => {
  const device = (await createPopulatedDevice()).services;
  const expectedTables = readTables(device.database.sqlite);
  const scripts = [
    ...Object.values(migrationBundle.migrations),
    'alter table markup add column label text',
    "update photos set path = 'moved/' || path"
  ];

  await expectRecoveryAtEveryCall(device, fault, services => ({
    runOperation: async () => migrateDatabase(services.store.database, scripts),
    expectRecovery(nextServices) {
      expect(readTables(nextServices.database.sqlite)).toEqual(expectedTables);
      expectConsistentStorage(nextServices);
    }
  }));
});

it('deletes no photo or video in two launches after the database is lost', async () => {
  const { services } = await createPopulatedDevice();
  const storage = services.storage.createCopy();

  const firstLaunch = await launchServices(createTestServices({ storage }));
  const secondLaunch = await launchServices(relaunchServices(firstLaunch));

  expect(listMediaPaths(secondLaunch)).toEqual(listMediaPaths(services));
});

it('deletes no photo or video when any one page of the database is corrupt', async () => {
  const { services } = await createPopulatedDevice();
  const pageBytes = Number(selectRows(services.database.sqlite, 'pragma page_size')[0].page_size);
  const intactBytes = services.database.exportFile();
  const launchStatuses = new Set<string>();

  for (let offset = 0; offset < intactBytes.length; offset += pageBytes) {
    const storage = services.storage.createCopy();
    const databaseBytes = intactBytes.slice().fill(0xa5, offset, offset + pageBytes);

    const [launch] = await Promise.allSettled([
      launchServices(createTestServices({ storage, databaseBytes }))
    ]);

    launchStatuses.add(launch.status);
    expect(storage.listDocumentPaths()).toEqual(services.storage.listDocumentPaths());
  }
  expect(launchStatuses).toEqual(new Set(['rejected', 'fulfilled']));
});
