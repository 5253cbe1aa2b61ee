import { eq, sql } from 'drizzle-orm';
import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

import { openDataStore } from '@/db/data-store';
import { deviceDatabase } from '@/platform/device/database';
import { unfinalizedStatements } from '@tests/platform/support/expo-sqlite-mock';

jest.mock('expo-sqlite', () => jest.requireActual('@tests/platform/support/expo-sqlite-mock'));

const items = sqliteTable('items', { id: integer().primaryKey() });

function openDatabaseWithItems() {
  const database = deviceDatabase.openConnection();
  database.run(sql`create table items (id integer primary key)`);
  database.run(sql`insert into items values (1), (2)`);
  return database;
}

it('returns every row of a query', () => {
  expect(openDatabaseWithItems().select().from(items).all()).toEqual([{ id: 1 }, { id: 2 }]);
});

it('returns the first row of a raw query', () => {
  expect(openDatabaseWithItems().get(sql`select id from items`)).toEqual({ id: 1 });
});

it('finalizes a statement of which only the first row is read', () => {
  openDatabaseWithItems().get(sql`select id from items`);

  expect(unfinalizedStatements.size).toBe(0);
});

it('finalizes a statement that fails', () => {
  const database = openDatabaseWithItems();

  expect(() => database.insert(items).values({ id: 1 }).run()).toThrow('UNIQUE');

  expect(unfinalizedStatements.size).toBe(0);
});

it('executes a prepared query repeatedly', () => {
  const query = openDatabaseWithItems()
    .select()
    .from(items)
    .where(eq(items.id, sql.placeholder('id')))
    .prepare();

  expect([query.get({ id: 2 }), query.get({ id: 1 })]).toEqual([{ id: 2 }, { id: 1 }]);
});

it("migrates the app's schema", () => {
  const { database } = openDataStore(deviceDatabase);

  expect(database.get(sql`select count(*) as rowCount from projects`)).toEqual({ rowCount: 0 });
});
