import type { ComponentType } from "react";

import type { TabName } from "@/src/types/routes";
import type { AdConsent } from "@/src/types/settings";

export type AdProvider = {
  /** Resolves to the banner, or to null when there is no fill. */
  showBanner(screen: TabName): Promise<ComponentType | null>;
  /** Resolves to whether an interstitial was loaded. */
  loadInterstitial(): Promise<boolean>;
  /** Resolves, once the interstitial has closed, to whether one was shown. */
  showInterstitial(): Promise<boolean>;
  /** Only "granted" allows tracking. */
  setConsent(consent: AdConsent): void;
};

/** The release has no ad vendor, so every request reports no fill. */
export const emptyAdProvider: AdProvider = {
  showBanner: async () => null,
  loadInterstitial: async () => false,
  showInterstitial: async () => false,
  setConsent: () => undefined,
};
