import { createStore, type StoreApi } from "zustand";

import type { Database } from "@/src/database/database";
import type { NoticesStore } from "@/src/features/notices/notices.store";
import type { SettingsStore } from "@/src/features/settings/settings.store";
import type { AppServices } from "@/src/services/app-services";
import type { Profile } from "@/src/types/profile";

import { createUniqueName } from "./profile-name";
import { deleteProfile, saveProfile } from "./profiles.repository";

const MAX_CHIP_COUNT = 6;

/** The actions that return a promise resolve to whether the write succeeded. */
export type ProfilesState = {
  /** Most recently used first. */
  profiles: Profile[];
  /** The profiles in the chip row. Their order is stable until sortChips. */
  chipIds: string[];
  createProfile(nameInput: string): Promise<boolean>;
  renameProfile(profile: Profile, nameInput: string): Promise<boolean>;
  removeProfile(profile: Profile): Promise<boolean>;
  loadProfile(profile: Profile): void;
  sortChips(): void;
};

export type ProfilesStore = StoreApi<ProfilesState>;

type Dependencies = {
  services: AppServices;
  database: Database;
  notices: NoticesStore;
  settings: SettingsStore;
};

function getRecentIds(profiles: Profile[]): string[] {
  return profiles.slice(0, MAX_CHIP_COUNT).map(({ id }) => id);
}

export function createProfilesStore(
  { services, database, notices, settings }: Dependencies,
  initialProfiles: Profile[],
): ProfilesStore {
  return createStore<ProfilesState>((set, get) => {
    const { trackWrite } = notices.getState();

    function listOtherProfiles(id: string): Profile[] {
      return get().profiles.filter((profile) => profile.id !== id);
    }

    function createName(id: string, nameInput: string): string {
      return createUniqueName(
        nameInput,
        listOtherProfiles(id).map(({ name }) => name),
      );
    }

    function writeProfile(profile: Profile): Promise<boolean> {
      return trackWrite(saveProfile(database, profile), "profileWriteFailed");
    }

    function moveToFront(profile: Profile): void {
      const { chipIds } = get();
      set({
        profiles: [profile, ...listOtherProfiles(profile.id)],
        chipIds: chipIds.includes(profile.id)
          ? chipIds
          : [profile.id, ...chipIds].slice(0, MAX_CHIP_COUNT),
      });
    }

    return {
      profiles: initialProfiles,
      chipIds: getRecentIds(initialProfiles),

      async createProfile(nameInput) {
        const id = services.createId();
        const createdAt = services.getCurrentTime().toISOString();
        const config = settings.getState().settings.currentConfig;
        const profile = {
          id,
          name: createName(id, nameInput),
          config,
          createdAt,
          lastUsedAt: createdAt,
        };
        const isSaved = await writeProfile(profile);
        if (isSaved) moveToFront(profile);
        return isSaved;
      },

      async renameProfile(profile, nameInput) {
        const renamed = { ...profile, name: createName(profile.id, nameInput) };
        const isSaved = await writeProfile(renamed);
        if (isSaved) {
          set({
            profiles: get().profiles.map((item) => (item.id === renamed.id ? renamed : item)),
          });
        }
        return isSaved;
      },

      async removeProfile({ id }) {
        const isDeleted = await trackWrite(deleteProfile(database, id), "deleteFailed");
        if (isDeleted) {
          const profiles = listOtherProfiles(id);
          const remainingIds = get().chipIds.filter((chipId) => chipId !== id);
          const chipIds = [...new Set([...remainingIds, ...getRecentIds(profiles)])];
          set({ profiles, chipIds: chipIds.slice(0, MAX_CHIP_COUNT) });
        }
        return isDeleted;
      },

      loadProfile(profile) {
        const used = { ...profile, lastUsedAt: services.getCurrentTime().toISOString() };
        settings.getState().updateConfig(profile.config);
        moveToFront(used);
        void writeProfile(used);
      },

      sortChips: () => set({ chipIds: getRecentIds(get().profiles) }),
    };
  });
}
