import { screen } from "@testing-library/react-native";

import { emptyAdProvider } from "@/src/services/ad-provider";

import { launchApp } from "./support/launch-app";
import { SHORT_JUMP } from "./support/records";
import {
  advanceTime,
  flyToSummary,
  openTab,
  pressControl,
  startDive,
} from "./support/user-actions";

const BANNER = "Ad placeholder (development only)";
const INTERSTITIAL = /Full-screen ad placeholder/;

/** Launches with two dives counted, and waits for the interstitial to preload. */
async function launchAppWithAds(options = {}) {
  const app = await launchApp({
    adMode: "ok",
    config: SHORT_JUMP,
    settings: { divesSinceInterstitial: 2 },
    ...options,
  });
  await advanceTime(1);
  return app;
}

async function completeDive() {
  await startDive();
  await flyToSummary();
  await pressControl("Done");
  await advanceTime(1);
}

describe("a banner", () => {
  test("is requested for each tab only when that tab is focused", async () => {
    const { adCalls } = await launchAppWithAds();

    await openTab("Log");
    await openTab("Settings");

    expect(adCalls.filter((call) => call.startsWith("showBanner"))).toEqual([
      "showBanner Setup",
      "showBanner Log",
      "showBanner Settings",
    ]);
    expect(screen.getByText(BANNER)).toBeOnTheScreen();
  });

  test("is unmounted during a dive", async () => {
    await launchAppWithAds();

    await startDive();

    expect(screen.queryByText(BANNER, { includeHiddenElements: true })).toBeNull();
  });
});

describe("no call reaches the provider", () => {
  test("from Start to the summary, Again included", async () => {
    const { adCalls } = await launchApp({ adMode: "ok", config: SHORT_JUMP });
    const callCount = adCalls.length;

    await startDive();
    await flyToSummary();
    await startDive("Again");
    await advanceTime(3);

    expect(adCalls).toHaveLength(callCount);
  });

  test("when a dive starts during the connectivity check", async () => {
    const { adCalls, services } = await launchAppWithAds();
    await openTab("Log");
    services.isOnline = () => new Promise((resolve) => setTimeout(() => resolve(true), 1000));
    await openTab("Setup");
    const callCount = adCalls.length;

    await startDive();
    await advanceTime(3);

    expect(adCalls).toHaveLength(callCount);
  });

  test("on the first-launch disclaimer", async () => {
    const { adCalls } = await launchAppWithAds({ isFreshInstall: true });

    expect(adCalls).toEqual([]);
  });

  test("on the reopened disclaimer", async () => {
    const { adCalls } = await launchAppWithAds();
    await openTab("Settings");
    const callCount = adCalls.length;

    await pressControl("Simulator warning");
    await advanceTime(3);

    expect(adCalls).toHaveLength(callCount);
  });
});

describe("the interstitial", () => {
  test("shows after Done on the third dive, and resets the counters when it closes", async () => {
    const app = await launchAppWithAds();

    await completeDive();
    await pressControl("Close ad");

    expect(screen.queryByText(INTERSTITIAL)).toBeNull();
    expect(await app.readStoredSettings()).toMatchObject({
      divesSinceInterstitial: 0,
      lastInterstitialAt: expect.any(String),
    });
  });

  test("does not show after the second dive", async () => {
    await launchAppWithAds({ settings: { divesSinceInterstitial: 1 } });

    await completeDive();

    expect(screen.queryByText(INTERSTITIAL)).toBeNull();
  });

  test("does not show after Stop", async () => {
    await launchAppWithAds({ settings: { divesSinceInterstitial: 5 } });
    await startDive();

    await pressControl("Stop");
    await advanceTime(2);

    expect(screen.queryByText(INTERSTITIAL)).toBeNull();
  });

  test("counts a dive that ends with Again, but not an aborted one", async () => {
    const app = await launchAppWithAds({ settings: {} });
    await startDive();
    await flyToSummary();

    await startDive("Again");
    await pressControl("Stop");

    expect((await app.readStoredSettings()).divesSinceInterstitial).toBe(1);
  });

  test("keeps the counters when the provider shows nothing", async () => {
    const app = await launchAppWithAds();
    app.controls.adMode = "refuses";

    await completeDive();

    expect(app.adCalls).toContain("showInterstitial");
    expect(await app.readStoredSettings()).toMatchObject({
      divesSinceInterstitial: 3,
      lastInterstitialAt: null,
    });
  });

  test("is skipped when the device went offline after it loaded", async () => {
    const { controls } = await launchAppWithAds();
    controls.isOnline = false;

    await completeDive();

    expect(screen.queryByText(INTERSTITIAL)).toBeNull();
  });
});

test.each(["slow", "unreachable", "refuses"])(
  "a provider in %s mode shows nothing and blocks nothing",
  async (adMode) => {
    const { adCalls } = await launchAppWithAds({ adMode });
    await advanceTime(6);
    expect(screen.queryByText(BANNER)).toBeNull();

    await completeDive();

    expect(adCalls).not.toContain("showInterstitial");
    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
    expect(console.error).not.toHaveBeenCalled();
  },
);

describe("consent", () => {
  test("reaches the provider before any request", async () => {
    const { adCalls } = await launchAppWithAds({ settings: { adConsent: "denied" } });

    expect(adCalls[0]).toBe("setConsent denied");
  });

  test("that is unknown shows as off and allows no tracking", async () => {
    const { fakeAdProvider } = await launchAppWithAds();

    await openTab("Settings");

    expect(screen.getByRole("switch", { name: "Allow ad tracking" })).not.toBeChecked();
    expect(fakeAdProvider.getTrackedRequestCount()).toBe(0);
  });

  test("applies to the next request once it is granted", async () => {
    const { fakeAdProvider } = await launchAppWithAds();
    await openTab("Settings");

    await pressControl("Allow ad tracking", "switch");
    await openTab("Log");

    expect(fakeAdProvider.getTrackedRequestCount()).toBe(1);
  });
});

test("the release provider reports no fill", async () => {
  const results = [
    emptyAdProvider.showBanner("Setup"),
    emptyAdProvider.loadInterstitial(),
    emptyAdProvider.showInterstitial(),
  ];

  expect(await Promise.all(results)).toEqual([null, false, false]);
});
