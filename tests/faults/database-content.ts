import { zipObject } from 'es-toolkit/array';
import type { Database } from 'sql.js';

export function selectRows(sqlite: Database, query: string) {
  return sqlite
    .exec(query)
    .flatMap(({ columns, values }) => values.map(row => zipObject(columns, row)));
}

/** Returns every row in insertion order, by table name. */
export function readTables(sqlite: Database) {
  const tables = selectRows(sqlite, "select name from sqlite_schema where type = 'table'");

  return Object.fromEntries(
    tables.map(({ name }) => [
      String(name),
      selectRows(sqlite, `select * from "${name}" order by rowid`)
    ])
  );
}
