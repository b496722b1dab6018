import { injectFaults } from "@/dev/faulty-connection";
import { readProfiles, saveProfile } from "@/src/features/profiles/profiles.repository";
import { openMemoryConnection } from "@/tests/support/memory-storage";
import { createProfile } from "@/tests/support/records";

import { initializeDatabase } from "./database";
import { SCHEMA_VERSION } from "./migrations";

test("a new file is migrated to the current schema version", async () => {
  const database = await initializeDatabase(await openMemoryConnection());

  expect(await database.selectRows("PRAGMA user_version")).toEqual([
    { user_version: SCHEMA_VERSION },
  ]);
});

test("a failed migration leaves no table behind", async () => {
  const connection = await openMemoryConnection();

  await expect(
    initializeDatabase(injectFaults(connection, { failingSql: "user_version =" })),
  ).rejects.toThrow();

  expect(await connection.getAllAsync("SELECT name FROM sqlite_schema", [])).toEqual([]);
});

test("a failed statement does not block the next one", async () => {
  const database = await initializeDatabase(await openMemoryConnection());

  await expect(database.runStatement("DELETE FROM missing", [])).rejects.toThrow("no such table");

  expect(await readProfiles(database)).toEqual([]);
});

test("a failed erasure keeps every row", async () => {
  const faults = { failingSql: "" };
  const database = await initializeDatabase(injectFaults(await openMemoryConnection(), faults));
  await saveProfile(database, createProfile("Sunday"));
  faults.failingSql = "CREATE TABLE";

  await expect(database.eraseAllData()).rejects.toThrow();

  expect(await readProfiles(database)).toHaveLength(1);
});
