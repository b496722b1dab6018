import type { SqlConnection } from "./connection";

/** MIGRATIONS[n] upgrades schema version n to n + 1. Append to it; never edit a released entry. */
const MIGRATIONS = [
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    unit TEXT NOT NULL,
    theme TEXT NOT NULL,
    language TEXT NOT NULL,
    vibration INTEGER NOT NULL,
    adConsent TEXT NOT NULL,
    disclaimerAcceptedAt TEXT,
    lastInterstitialAt TEXT,
    divesSinceInterstitial INTEGER NOT NULL,
    currentConfig TEXT NOT NULL
  );
  CREATE TABLE profiles (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    config TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    lastUsedAt TEXT NOT NULL
  );
  CREATE TABLE dives (
    id TEXT PRIMARY KEY,
    startedAt TEXT NOT NULL,
    localDate TEXT NOT NULL,
    config TEXT NOT NULL,
    status TEXT NOT NULL,
    durationS REAL NOT NULL,
    phaseDurations TEXT NOT NULL,
    alertsFired TEXT NOT NULL,
    taps TEXT NOT NULL,
    revealCount INTEGER,
    maxRevealGapS REAL
  );
  CREATE INDEX divesByDate ON dives (localDate, startedAt, id);
  CREATE INDEX completedDives ON dives (localDate) WHERE status = 'completed';
  CREATE INDEX scoredDrills ON dives (startedAt) WHERE status = 'completed' AND taps <> '[]';`,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class SchemaVersionError extends Error {
  constructor(actualVersion: number) {
    super(`Unsupported schema version: actual=${actualVersion}, supported=${SCHEMA_VERSION}`);
  }
}

/** Upgrades the schema from `version` to SCHEMA_VERSION. The caller holds a transaction. */
export async function applyMigrations(connection: SqlConnection, version: number): Promise<void> {
  for (const migration of MIGRATIONS.slice(version)) {
    await connection.execAsync(migration);
  }
  await connection.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION}`);
}

export async function migrateSchema(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>("PRAGMA user_version", []);
  const version = row?.user_version ?? 0;
  if (version > SCHEMA_VERSION) throw new SchemaVersionError(version);
  if (version < SCHEMA_VERSION) {
    await connection.withTransactionAsync(() => applyMigrations(connection, version));
  }
}
