import { createStore, type StoreApi } from "zustand";

import type { AdProvider } from "@/src/services/ad-provider";
import type { AdConsent } from "@/src/types/settings";

import { FakeBanner, type InterstitialState } from "./fake-ad-views";

/** Longer than the app waits for an ad. */
const SLOW_DELAY_MS = 5000;

export type FakeAdControls = { adMode: "ok" | "slow" | "unreachable" | "refuses" };

type FakeAdProvider = AdProvider & {
  /** Drives the FakeInterstitial view. */
  interstitialStore: StoreApi<InterstitialState>;
  /** Counts the requests that would have read a device identifier. */
  getTrackedRequestCount(): number;
};

/** `controls.adMode` is read on each request, so it can change while the app runs. */
export function createFakeAdProvider(controls: FakeAdControls): FakeAdProvider {
  const interstitialStore = createStore<InterstitialState>(() => ({ dismissAd: null }));
  let consent: AdConsent = "unknown";
  let trackedRequestCount = 0;

  /** Resolves to whether the request was filled. */
  async function requestAd(): Promise<boolean> {
    const { adMode } = controls;
    if (consent === "granted") trackedRequestCount += 1;
    if (adMode === "unreachable") throw new Error("Ad request failed: adMode=unreachable");
    if (adMode === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    return adMode !== "refuses";
  }

  return {
    interstitialStore,
    getTrackedRequestCount: () => trackedRequestCount,
    showBanner: async () => ((await requestAd()) ? FakeBanner : null),
    loadInterstitial: requestAd,
    async showInterstitial() {
      if (controls.adMode !== "ok") return false;
      await new Promise<void>((dismissAd) => interstitialStore.setState({ dismissAd }));
      interstitialStore.setState({ dismissAd: null });
      return true;
    },
    setConsent(nextConsent) {
      consent = nextConsent;
    },
  };
}
