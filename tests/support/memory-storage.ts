import { readFileSync } from "node:fs";
import initSqlJs, { type Database } from "sql.js";

import type { SqlConnection, SqlValue } from "@/src/database/connection";

const sqlJsPromise = initSqlJs({
  wasmBinary: readFileSync(require.resolve("sql.js/dist/sql-wasm.wasm")),
});

function selectRows(database: Database, sql: string, parameters: SqlValue[]) {
  const statement = database.prepare(sql, parameters);
  const rows = [];
  while (statement.step()) rows.push(statement.getAsObject());
  statement.free();
  return rows;
}

/** Opens real SQLite on a copy of `bytes`, or on a new file. */
export async function openMemoryConnection(bytes?: Uint8Array) {
  const database = new (await sqlJsPromise).Database(bytes);
  const connection: SqlConnection = {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async (sql, parameters) => selectRows(database, sql, parameters) as never,
    async withTransactionAsync(task) {
      database.exec("BEGIN");
      try {
        await task();
        database.exec("COMMIT");
      } catch (error) {
        database.exec("ROLLBACK");
        throw error;
      }
    },
    closeAsync: async () => undefined,
  };
  return { ...connection, exportBytes: () => database.export() };
}
