import NetInfo from "@react-native-community/netinfo";
import { getRandomValues, randomUUID } from "expo-crypto";
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";
import { getLocales } from "expo-localization";
import { openDatabaseAsync } from "expo-sqlite";

import type { AppServices } from "./app-services";
import { createDeviceTonePlayer } from "./device-tone-player";

/** Returns the services that the release entry and the dev entry have in common. */
export function createDeviceServices(): Omit<AppServices, "adProvider" | "getSystemVolume"> {
  // By default NetInfo polls a remote URL on iOS, and the app must make no network request.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    openConnection: () => openDatabaseAsync("altidrill.db"),
    tonePlayer: createDeviceTonePlayer(),
    haptics: {
      playImpact: () => impactAsync(ImpactFeedbackStyle.Heavy),
      playTick: selectionAsync,
    },
    isOnline: async () => (await NetInfo.fetch()).isConnected === true,
    getDeviceLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
    getCurrentTime: () => new Date(),
    createId: randomUUID,
    getRandomFraction: () => getRandomValues(new Uint32Array(1))[0]! / 2 ** 32,
  };
}
