import { DEFAULT_CONFIG } from "@/src/features/setup/default-config";
import type { Language, Settings } from "@/src/types/settings";

export function createDefaultSettings(language: Language): Settings {
  return {
    unit: "ft",
    theme: "system",
    language,
    vibration: true,
    adConsent: "unknown",
    disclaimerAcceptedAt: null,
    lastInterstitialAt: null,
    divesSinceInterstitial: 0,
    currentConfig: DEFAULT_CONFIG,
  };
}
