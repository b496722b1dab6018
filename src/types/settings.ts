import type { JumpConfig, Unit } from "./jump";

export const THEME_PREFERENCES = ["system", "day", "night"] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const LANGUAGES = ["en", "es", "pt", "fr", "de"] as const;
export type Language = (typeof LANGUAGES)[number];

export type AdConsent = "unknown" | "granted" | "denied";

export type Settings = {
  unit: Unit;
  theme: ThemePreference;
  language: Language;
  vibration: boolean;
  adConsent: AdConsent;
  disclaimerAcceptedAt: string | null;
  lastInterstitialAt: string | null;
  divesSinceInterstitial: number;
  currentConfig: JumpConfig;
};
