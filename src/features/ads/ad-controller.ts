import type { ComponentType } from "react";

import type { SettingsStore } from "@/src/features/settings/settings.store";
import type { AppServices } from "@/src/services/app-services";
import type { TabName } from "@/src/types/routes";
import type { AdConsent } from "@/src/types/settings";

import { isInterstitialDue } from "./interstitial-policy";

const LOAD_TIMEOUT_MS = 2000;

/**
 * The only caller of the AdProvider. No returned promise rejects. `signal` is aborted when the
 * calling screen loses focus, after which no call reaches the provider.
 */
export type AdController = {
  applyConsent(consent: AdConsent): void;
  loadBanner(screen: TabName, signal: AbortSignal): Promise<ComponentType | null>;
  preloadInterstitial(signal: AbortSignal): Promise<void>;
  countCompletedDive(): void;
  /** Records that the user pressed Done. It does not call the provider. */
  requestInterstitial(): void;
  /** Returns whether an interstitial was requested since the previous call. */
  takeInterstitialRequest(): boolean;
  showInterstitialIfDue(signal: AbortSignal): Promise<void>;
};

/** Resolves to the result of `load`, or to null after LOAD_TIMEOUT_MS. */
function limitLoadTime<Result>(load: Promise<Result>): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), LOAD_TIMEOUT_MS);
    load.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function createAdController(services: AppServices, settings: SettingsStore): AdController {
  const { adProvider } = services;
  const { updateSettings } = settings.getState();
  let isInterstitialLoaded = false;
  let isInterstitialRequested = false;

  /** Resolves to null when the device is offline, `signal` is aborted or `call` fails. */
  async function callProvider<Result>(
    signal: AbortSignal,
    call: () => Promise<Result>,
  ): Promise<Result | null> {
    try {
      return (await services.isOnline()) && !signal.aborted ? await call() : null;
    } catch {
      return null;
    }
  }

  return {
    applyConsent(consent) {
      // An interstitial that was loaded under the previous consent must not be shown.
      isInterstitialLoaded = false;
      adProvider.setConsent(consent);
    },

    loadBanner: (screen, signal) =>
      callProvider(signal, () => limitLoadTime(adProvider.showBanner(screen))),

    async preloadInterstitial(signal) {
      if (isInterstitialLoaded) return;
      const { adConsent } = settings.getState().settings;
      const isLoaded = await callProvider(signal, () =>
        limitLoadTime(adProvider.loadInterstitial()),
      );
      if (isLoaded && adConsent === settings.getState().settings.adConsent)
        isInterstitialLoaded = true;
    },

    countCompletedDive() {
      const { divesSinceInterstitial } = settings.getState().settings;
      updateSettings({ divesSinceInterstitial: divesSinceInterstitial + 1 });
    },

    requestInterstitial() {
      isInterstitialRequested = true;
    },

    takeInterstitialRequest() {
      const wasRequested = isInterstitialRequested;
      isInterstitialRequested = false;
      return wasRequested;
    },

    async showInterstitialIfDue(signal) {
      const isDue = isInterstitialDue(settings.getState().settings, services.getCurrentTime());
      if (!isInterstitialLoaded || !isDue) return;
      const wasShown = await callProvider(signal, () => {
        isInterstitialLoaded = false;
        return adProvider.showInterstitial();
      });
      if (!wasShown) return;
      updateSettings({
        divesSinceInterstitial: 0,
        lastInterstitialAt: services.getCurrentTime().toISOString(),
      });
    },
  };
}
