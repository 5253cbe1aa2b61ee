// expo-sqlite's synchronous statement API on real SQLite.
import type { SqlJsStatic, Statement } from 'sql.js';

declare const SqlJs: SqlJsStatic;

export const unfinalizedStatements = new Set<Statement>();

/** Like the native module, executes by stepping once and leaves the other rows unread. */
function executeStatement(statement: Statement, parameters, readRow) {
  statement.bind(parameters);
  let hasRow = statement.step();

  return {
    getAllSync() {
      const rows = [];
      for (; hasRow; hasRow = statement.step()) {
        rows.push(readRow());
      }
      return rows;
    }
  };
}

export function openDatabaseSync() {
  const sqlite = new SqlJs.Database();
  unfinalizedStatements.clear();

  return {
    prepareSync(source: string) {
      const statement = sqlite.prepare(source);
      unfinalizedStatements.add(statement);

      return {
        executeSync: parameters =>
          executeStatement(statement, parameters, () => statement.getAsObject()),
        executeForRawResultSync: parameters =>
          executeStatement(statement, parameters, () => statement.get()),
        finalizeSync() {
          statement.free();
          unfinalizedStatements.delete(statement);
        }
      };
    }
  };
}
