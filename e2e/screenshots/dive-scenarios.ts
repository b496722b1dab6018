import { SHORT_JUMP } from "@/tests/support/records";

import type { Scenario } from "./scenario";
import { createTouchScreen, getButton, getCenter, setControls } from "../support/preview";

export const DIVE_SCENARIOS: Scenario[] = [
  {
    name: "guided",
    controls: { seed: {} },
    async visitStates({ page, tapControl, advanceSeconds, captureState }) {
      await tapControl("setup.start");
      await advanceSeconds(2);
      await captureState("dive-exit");
      await advanceSeconds(48);
      await captureState("dive-freefall-alert");
      await advanceSeconds(4);
      await tapControl("dive.pause");
      await captureState("dive-paused");
      await tapControl("dive.resume");
      await advanceSeconds(11);
      await captureState("dive-pull");
      await advanceSeconds(20);
      await captureState("dive-canopy");
      await tapControl("dive.fastForward", { scale: 10 });
      await advanceSeconds(2.6);
      await captureState("dive-fast-forward");
      await advanceSeconds(16);
      await page.clock.resume();
      await captureState("dive-summary");
    },
  },
  {
    name: "surprise",
    controls: { systemVolume: 0, seed: { config: { surprise: true } } },
    async visitStates({ page, tapControl, captureState }) {
      await tapControl("setup.start");
      await captureState("dive-ready-volume-warning");
      await page.evaluate(() => {
        Object.defineProperty(document, "visibilityState", { value: "hidden" });
        document.dispatchEvent(new Event("visibilitychange"));
      });
      await page.clock.runFor(5000);
      await captureState("dive-interrupted");
      await tapControl("dive.abort");
      await captureState("setup-after-abort");
    },
  },
  {
    name: "metres",
    controls: {
      seed: {
        settings: { unit: "m" },
        config: { ...SHORT_JUMP, breakoffFt: 3000, pullFt: 2950, hardDeckFt: 2900 },
      },
    },
    async visitStates({ page, tapControl, advanceSeconds, captureState }) {
      await tapControl("setup.start");
      await advanceSeconds(8.2);
      await captureState("dive-stacked-alerts-metres");
      await advanceSeconds(10);
      await captureState("dive-canopy-metres");
      await tapControl("dive.fastForward", { scale: 10 });
      await setControls(page, { failingSql: "INTO dives" });
      await advanceSeconds(6);
      await captureState("dive-summary-not-saved-metres");
    },
  },
  {
    name: "eyes-only",
    controls: {
      adMode: "ok",
      seed: {
        settings: { divesSinceInterstitial: 2 },
        config: { ...SHORT_JUMP, practiceMode: "dialOnly" },
      },
    },
    async visitStates({ tapControl, advanceSeconds, captureState }) {
      await tapControl("setup.start");
      await advanceSeconds(6.5);
      await captureState("drill-eyes-only");
      await tapControl("drills.buttons.breakoff");
      await advanceSeconds(23.4);
      await captureState("drill-tapped-canopy-alert");
      await tapControl("dive.fastForward", { scale: 10 });
      await advanceSeconds(6);
      await captureState("drill-debrief-missed");
      await tapControl("dive.done");
      await advanceSeconds(1);
      await captureState("interstitial-placeholder");
    },
  },
  {
    name: "glance",
    controls: { seed: { config: { ...SHORT_JUMP, practiceMode: "holdToReveal" } } },
    async visitStates({ page, t, tapControl, advanceSeconds, captureState }) {
      const touchScreen = await createTouchScreen(page);
      await tapControl("setup.start");
      await advanceSeconds(5);
      await captureState("drill-glance-covered");
      await touchScreen.pressFinger(0, await getCenter(getButton(page, t("drills.holdToLook"))));
      await advanceSeconds(1.5);
      await captureState("drill-glance-held");
      await touchScreen.liftFinger(0);
      await tapControl("drills.buttons.breakoff");
      await advanceSeconds(5);
      await tapControl("drills.buttons.pull");
      await advanceSeconds(6);
      await tapControl("dive.fastForward", { scale: 10 });
      await advanceSeconds(6);
      await captureState("drill-debrief-glance");
    },
  },
];
