import { sql } from 'drizzle-orm';

import { migrateDatabase } from '@/db/migrate';
import { createTestServices } from '@tests/support/create-test-services';

function joinStatements(...statements: string[]) {
  return statements.join('--> statement-breakpoint');
}

const INITIAL_SCRIPT = joinStatements(
  'create table parents (id integer primary key)',
  'create table children (parent_id integer references parents on delete cascade)',
  'insert into parents values (1)',
  'insert into children values (1)'
);

function createVersion1Database() {
  const database = createTestServices().database.openConnection();
  migrateDatabase(database, [INITIAL_SCRIPT]);
  database.run(sql`pragma foreign_keys = on`);

  return database;
}

it('applies only the scripts after the stored version', () => {
  const database = createVersion1Database();

  migrateDatabase(database, [INITIAL_SCRIPT, 'insert into parents values (2)']);

  expect(database.values(sql`select id from parents`)).toEqual([[1], [2]]);
});

it('keeps child rows when a script rebuilds their parent table', () => {
  const database = createVersion1Database();
  const rebuildScript = joinStatements(
    'create table new_parents (id integer primary key)',
    'insert into new_parents select id from parents',
    'drop table parents',
    'alter table new_parents rename to parents'
  );

  migrateDatabase(database, [INITIAL_SCRIPT, rebuildScript]);

  expect(database.values(sql`select parent_id from children`)).toEqual([[1]]);
});

it.each([
  ['has a failing statement', joinStatements('delete from parents', 'drop table missing')],
  ['breaks a foreign key', 'delete from parents']
])('leaves the database unchanged when a script %s', (_, script) => {
  const database = createVersion1Database();

  expect(() => migrateDatabase(database, [INITIAL_SCRIPT, script])).toThrow();

  expect(database.values(sql`select id from parents`)).toEqual([[1]]);
  expect(database.values(sql`pragma user_version`)).toEqual([[1]]);
});

it('refuses a database from a later version', () => {
  const database = createVersion1Database();

  expect(() => migrateDatabase(database, [])).toThrow('user_version 1 exceeds');
});
