import { createContext, useContext } from "react";
import { useStore } from "zustand";

import type { DiveState } from "@/src/features/dive/dive-state";
import type { LogState } from "@/src/features/log/log.store";
import type { ProfilesState } from "@/src/features/profiles/profiles.store";
import type { JumpConfig } from "@/src/types/jump";
import type { Settings } from "@/src/types/settings";

import type { AppStores } from "./app-stores";

export const StoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error("useAppStores was called outside StoresContext");
  return stores;
}

export function useSettings<Slice>(selectSlice: (settings: Settings) => Slice): Slice {
  return useStore(useAppStores().settings, (state) => selectSlice(state.settings));
}

/** Selects from the setup form. */
export function useConfig<Slice>(selectSlice: (config: JumpConfig) => Slice): Slice {
  return useSettings((settings) => selectSlice(settings.currentConfig));
}

export function useProfiles<Slice>(selectSlice: (state: ProfilesState) => Slice): Slice {
  return useStore(useAppStores().profiles, selectSlice);
}

export function useLog<Slice>(selectSlice: (state: LogState) => Slice): Slice {
  return useStore(useAppStores().log, selectSlice);
}

export function useDive<Slice>(selectSlice: (state: DiveState) => Slice): Slice {
  return useStore(useAppStores().dive, selectSlice);
}
