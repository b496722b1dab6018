import type { SqlConnection, SqlValue } from "./connection";
import { applyMigrations, migrateSchema } from "./migrations";

/** Calls run one at a time, in call order, so a read sees every write that was requested before it. */
export type Database = {
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  runStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  /** Inserts `row`, or replaces the row that has its primary key. Its keys are column names. */
  upsertRow(table: "settings" | "profiles" | "dives", row: Record<string, SqlValue>): Promise<void>;
  eraseAllData(): Promise<void>;
};

async function recreateTables(connection: SqlConnection): Promise<void> {
  await connection.withTransactionAsync(async () => {
    const tables = await connection.getAllAsync<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
      [],
    );
    for (const { name } of tables) {
      await connection.execAsync(`DROP TABLE "${name}"`);
    }
    await applyMigrations(connection, 0);
  });
  // secure_delete has zeroed the dropped pages, so the data is gone even if VACUUM fails.
  await connection.execAsync("VACUUM").catch((error) => console.warn("VACUUM failed", error));
}

/** Migrates the schema. On failure it closes `connection` and leaves the file as it was. */
export async function initializeDatabase(connection: SqlConnection): Promise<Database> {
  try {
    await connection.execAsync("PRAGMA secure_delete = ON");
    await migrateSchema(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  // expo-sqlite does not isolate a transaction from other calls on the same connection.
  let queueTail: Promise<unknown> = Promise.resolve();
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  async function runStatement(sql: string, parameters: SqlValue[]): Promise<void> {
    await enqueueTask(() => connection.runAsync(sql, parameters));
  }

  return {
    selectRows: (sql, parameters = []) =>
      enqueueTask(() => connection.getAllAsync(sql, parameters)),
    runStatement,
    upsertRow(table, row) {
      const columns = Object.keys(row);
      const placeholders = columns.map(() => "?");
      return runStatement(
        `INSERT OR REPLACE INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})`,
        Object.values(row),
      );
    },
    eraseAllData: () => enqueueTask(() => recreateTables(connection)),
  };
}
