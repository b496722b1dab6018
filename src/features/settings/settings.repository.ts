import type { Database } from "@/src/database/database";
import type { Settings } from "@/src/types/settings";

type SettingsRow = Omit<Settings, "vibration" | "currentConfig"> & {
  id: 1;
  vibration: number;
  currentConfig: string;
};

/** Resolves to null until the first saveSettings. */
export async function readSettings(database: Database): Promise<Settings | null> {
  const [row] = await database.selectRows<SettingsRow>("SELECT * FROM settings");
  if (!row) return null;
  const { id, vibration, currentConfig, ...scalarColumns } = row;
  return { ...scalarColumns, vibration: vibration === 1, currentConfig: JSON.parse(currentConfig) };
}

export function saveSettings(database: Database, settings: Settings): Promise<void> {
  const row: SettingsRow = {
    ...settings,
    id: 1,
    vibration: Number(settings.vibration),
    currentConfig: JSON.stringify(settings.currentConfig),
  };
  return database.upsertRow("settings", row);
}
