import type { SqlConnection } from "@/src/database/connection";

export type FaultControls = {
  /** A statement that contains this text rejects. */
  failingSql?: string;
  /** A statement that contains this text never settles. */
  hangingSql?: string;
};

/** `controls` is read on each statement, so a fault can start and end while the app runs. */
export function injectFaults(connection: SqlConnection, controls: FaultControls): SqlConnection {
  function runUnlessFaulty<Result>(sql: string, run: () => Promise<Result>): Promise<Result> {
    const { failingSql, hangingSql } = controls;
    if (failingSql && sql.includes(failingSql)) {
      return Promise.reject(new Error(`Injected failure: failingSql=${failingSql}`));
    }
    return hangingSql && sql.includes(hangingSql) ? new Promise(() => undefined) : run();
  }

  return {
    execAsync: (sql) => runUnlessFaulty(sql, () => connection.execAsync(sql)),
    runAsync: (sql, parameters) => runUnlessFaulty(sql, () => connection.runAsync(sql, parameters)),
    getAllAsync: (sql, parameters) =>
      runUnlessFaulty(sql, () => connection.getAllAsync(sql, parameters)),
    withTransactionAsync: (task) => connection.withTransactionAsync(task),
    closeAsync: () => connection.closeAsync(),
  };
}
