import { createStore, type StoreApi } from "zustand";

import type { Database } from "@/src/database/database";
import type { NoticesStore } from "@/src/features/notices/notices.store";
import type { JumpConfig } from "@/src/types/jump";
import type { Settings } from "@/src/types/settings";

import { saveSettings } from "./settings.repository";

/** A change applies at once and stays in memory if its write fails; the next write includes it. */
export type SettingsState = {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
  /** Changes the setup form, which is stored as `settings.currentConfig`. */
  updateConfig(changes: Partial<JumpConfig>): void;
  /** Resolves when no write is running or pending. */
  waitForWrites(): Promise<void>;
};

export type SettingsStore = StoreApi<SettingsState>;

type Dependencies = { database: Database; notices: NoticesStore };

export function createSettingsStore(
  { database, notices }: Dependencies,
  initialSettings: Settings,
): SettingsStore {
  return createStore<SettingsState>((set, get) => {
    let runningWrites: Promise<void> | null = null;

    // A drag changes the settings faster than SQLite commits, so only the latest value is written.
    async function writeUntilCurrent(): Promise<void> {
      let writtenSettings: Settings;
      do {
        writtenSettings = get().settings;
        const write = saveSettings(database, writtenSettings);
        await notices.getState().trackWrite(write, "settingsWriteFailed");
      } while (writtenSettings !== get().settings);
      runningWrites = null;
    }

    return {
      settings: initialSettings,
      updateSettings(changes) {
        set({ settings: { ...get().settings, ...changes } });
        runningWrites ??= writeUntilCurrent();
      },
      updateConfig(changes) {
        get().updateSettings({ currentConfig: { ...get().settings.currentConfig, ...changes } });
      },
      waitForWrites: () => runningWrites ?? Promise.resolve(),
    };
  });
}
