import type { Database } from "@/src/database/database";
import { createAdController, type AdController } from "@/src/features/ads/ad-controller";
import { createAlertPlayer, type AlertPlayer } from "@/src/features/alerts/alert-player";
import { createVolumeCheck } from "@/src/features/alerts/volume-check";
import { createDiveStore, type DiveStore } from "@/src/features/dive/dive.store";
import { createLogStore, type LogStore } from "@/src/features/log/log.store";
import { createNoticesStore, type NoticesStore } from "@/src/features/notices/notices.store";
import { readProfiles } from "@/src/features/profiles/profiles.repository";
import { createProfilesStore, type ProfilesStore } from "@/src/features/profiles/profiles.store";
import { createDefaultSettings } from "@/src/features/settings/default-settings";
import { readSettings } from "@/src/features/settings/settings.repository";
import { createSettingsStore, type SettingsStore } from "@/src/features/settings/settings.store";
import { selectLanguage } from "@/src/i18n/i18n";
import type { AppServices } from "@/src/services/app-services";

export type AppStores = {
  services: AppServices;
  notices: NoticesStore;
  settings: SettingsStore;
  profiles: ProfilesStore;
  log: LogStore;
  dive: DiveStore;
  ads: AdController;
  alertPlayer: AlertPlayer;
  checkVolume(): Promise<void>;
  /** Resolves to whether the database was erased. If it was, the app restarts with new stores. */
  deleteAllData(): Promise<boolean>;
};

export async function createAppStores(
  services: AppServices,
  database: Database,
  restartApp: () => void,
): Promise<AppStores> {
  const initialSettings =
    (await readSettings(database)) ??
    createDefaultSettings(selectLanguage(services.getDeviceLanguageCodes()));
  const initialProfiles = await readProfiles(database);

  const notices = createNoticesStore();
  const shared = { services, database, notices };
  const settings = createSettingsStore(shared, initialSettings);
  const ads = createAdController(services, settings);
  const alertPlayer = createAlertPlayer(services, settings);

  async function deleteAllData(): Promise<boolean> {
    // A pending settings write would otherwise restore the row after the erasure.
    await settings.getState().waitForWrites();
    const isErased = await notices.getState().trackWrite(database.eraseAllData(), "deleteFailed");
    if (isErased) {
      ads.applyConsent("unknown");
      restartApp();
    }
    return isErased;
  }

  return {
    services,
    notices,
    settings,
    profiles: createProfilesStore({ ...shared, settings }, initialProfiles),
    log: createLogStore(shared),
    dive: createDiveStore({ ...shared, alertPlayer, onDiveCompleted: ads.countCompletedDive }),
    ads,
    alertPlayer,
    checkVolume: createVolumeCheck(services, notices),
    deleteAllData,
  };
}
