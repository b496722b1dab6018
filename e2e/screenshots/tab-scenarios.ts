import type { Page } from "@playwright/test";

import { DRILLS, GUIDED_DIVES, PROFILES } from "./sample-data";
import type { Scenario } from "./scenario";
import { createTouchScreen, getCenter, setControls } from "../support/preview";

/** The preview has no keyboard, so the viewport shrinks by this height instead. */
const KEYBOARD_HEIGHT = 300;

function scrollToText(page: Page, text: string) {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: "start" }));
}

export const TAB_SCENARIOS: Scenario[] = [
  {
    name: "first-launch",
    controls: { seed: { settings: { disclaimerAcceptedAt: null } } },
    async visitStates({ page, t, tapControl, captureState }) {
      await captureState("disclaimer");
      await tapControl("disclaimer.accept");
      await captureState("setup-default");
      await scrollToText(page, t("setup.reset"));
      await captureState("setup-end");
      await tapControl("profiles.title");
      await captureState("profiles-empty");
      await tapControl("profiles.saveAs");
      await tapControl("common.save");
      await captureState("profile-name-blank");
      const viewport = page.viewportSize()!;
      await page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_HEIGHT });
      await captureState("profile-name-above-keyboard");
      await page.setViewportSize(viewport);
      await setControls(page, { failingSql: "INTO profiles" });
      await page.getByRole("textbox").fill("Sunday 13k");
      await tapControl("common.save");
      await captureState("profile-write-failure");
    },
  },
  {
    name: "profiles",
    controls: { adMode: "ok", seed: { profiles: PROFILES } },
    async visitStates({ page, tapControl, captureState }) {
      await captureState("setup-profiles-banner");
      await tapControl("profiles.title");
      await captureState("profiles-list");
      const { dragFinger } = await createTouchScreen(page);
      await dragFinger(await getCenter(page.getByRole("dialog").getByText("Hard deck demo")), {
        x: -180,
        y: 0,
      });
      await captureState("profiles-swiped");
      await tapControl("profiles.actions", { name: "Hop and pop" });
      await captureState("profiles-menu");
      await tapControl("profiles.rename");
      await captureState("profiles-rename");
      await tapControl("common.cancel");
      await tapControl("profiles.actions", { name: "Hop and pop" });
      await tapControl("common.delete");
      await captureState("profiles-delete");
    },
  },
  {
    name: "invalid-setup",
    controls: {
      seed: {
        settings: { unit: "m" },
        config: { exitAltFt: 13_123, canopyCheckFt: 3281, hardDeckFt: 3609 },
      },
    },
    async visitStates({ page, t, tapControl, captureState }) {
      await captureState("setup-metres");
      await scrollToText(page, t("setup.alerts"));
      await captureState("setup-alerts-metres");
      await tapControl("setup.startBlocked", { name: t("alerts.canopyCheck") });
      await captureState("setup-error-and-warning");
    },
  },
  {
    name: "log",
    controls: { seed: { dives: GUIDED_DIVES } },
    async visitStates({ page, t, tapControl, captureState }) {
      await tapControl("tabs.Log");
      await captureState("log-list");
      await page.getByText(t("log.aborted")).click();
      await captureState("log-entry-aborted");
      await tapControl("common.back");
      await page.getByRole("button", { name: "4:03" }).first().click();
      await captureState("log-entry");
      await scrollToText(page, t("setup.surprise"));
      await captureState("log-entry-end");
      await tapControl("log.deleteEntry");
      await captureState("log-entry-delete");
    },
  },
  {
    name: "trend",
    controls: { seed: { dives: DRILLS } },
    async visitStates({ page, tapControl, captureState }) {
      await tapControl("tabs.Log");
      await captureState("log-trend");
      await page.getByRole("button", { name: "4:03" }).first().click();
      await captureState("log-entry-drill");
    },
  },
  {
    name: "log-without-dives",
    controls: { failingSql: "FROM dives", seed: {} },
    async visitStates({ page, tapControl, captureState }) {
      await tapControl("tabs.Log");
      await captureState("log-read-failure");
      await setControls(page, { failingSql: "" });
      await tapControl("common.retry");
      await captureState("log-empty");
    },
  },
  {
    name: "settings",
    controls: { hangingSql: "FROM dives", seed: {} },
    async visitStates({ tapControl, captureState }) {
      await tapControl("tabs.Log");
      await captureState("log-loading");
      await tapControl("tabs.Settings");
      await captureState("settings");
      await tapControl("settings.language");
      await captureState("settings-language");
      await tapControl("common.close");
      await tapControl("settings.disclaimer");
      await captureState("disclaimer-review");
      await tapControl("common.back");
      await tapControl("settings.deleteAll");
      await captureState("settings-delete");
    },
  },
  {
    name: "database-failure",
    controls: { failingSql: "PRAGMA" },
    visitStates: ({ captureState }) => captureState("startup-database-failure"),
  },
  {
    name: "unexpected-failure",
    // The dial has no scale for this unit, so rendering throws.
    controls: { seed: { settings: { unit: "yd" as "m" } } },
    visitStates: ({ captureState }) => captureState("startup-unexpected-failure"),
  },
];
