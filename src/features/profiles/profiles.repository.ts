import type { Database } from "@/src/database/database";
import type { Profile } from "@/src/types/profile";

type ProfileRow = Omit<Profile, "config"> & { config: string };

/** Resolves to every profile, most recently used first. */
export async function readProfiles(database: Database): Promise<Profile[]> {
  const rows = await database.selectRows<ProfileRow>(
    "SELECT * FROM profiles ORDER BY lastUsedAt DESC",
  );
  return rows.map((row) => ({ ...row, config: JSON.parse(row.config) }));
}

export function saveProfile(database: Database, profile: Profile): Promise<void> {
  return database.upsertRow("profiles", { ...profile, config: JSON.stringify(profile.config) });
}

export function deleteProfile(database: Database, id: string): Promise<void> {
  return database.runStatement("DELETE FROM profiles WHERE id = ?", [id]);
}
