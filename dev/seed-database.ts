import type { SqlConnection } from "@/src/database/connection";
import { initializeDatabase } from "@/src/database/database";
import { saveDive } from "@/src/features/log/dives.repository";
import { saveProfile } from "@/src/features/profiles/profiles.repository";
import { createDefaultSettings } from "@/src/features/settings/default-settings";
import { readSettings, saveSettings } from "@/src/features/settings/settings.repository";
import type { DiveLog } from "@/src/types/dive-log";
import type { JumpConfig } from "@/src/types/jump";
import type { Profile } from "@/src/types/profile";
import type { Settings } from "@/src/types/settings";

/** Whatever is left out has its default, except that the disclaimer is accepted. */
export type Seed = {
  settings?: Partial<Settings>;
  config?: Partial<JumpConfig>;
  profiles?: Profile[];
  dives?: DiveLog[];
};

/** Stores `seed` through the repositories, unless the database already has settings. */
export async function seedDatabase(connection: SqlConnection, seed: Seed): Promise<void> {
  const database = await initializeDatabase(connection);
  if (await readSettings(database)) return;

  const defaults = createDefaultSettings("en");
  await connection.withTransactionAsync(async () => {
    await saveSettings(database, {
      ...defaults,
      disclaimerAcceptedAt: new Date(0).toISOString(),
      currentConfig: { ...defaults.currentConfig, ...seed.config },
      ...seed.settings,
    });
    for (const profile of seed.profiles ?? []) await saveProfile(database, profile);
    for (const dive of seed.dives ?? []) await saveDive(database, dive);
  });
}
