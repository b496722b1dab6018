import { expect, test } from "@playwright/test";

import { createI18n } from "@/src/i18n/i18n";

import { DIVE_SCENARIOS } from "./dive-scenarios";
import { emulateFontScale } from "./font-scale";
import { findLayoutFaults } from "./layout-faults";
import { TAB_SCENARIOS } from "./tab-scenarios";
import { freezeClock, openPreview } from "../support/preview";

const OUTPUT_DIRECTORY = "screenshots";
/** Covers the entrance animations, which run in real time. */
const SETTLE_MS = 450;

const SMALL = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 16 } };
const REGULAR = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const LARGE = { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } };

const VARIANTS = [
  { language: "en", theme: "day", device: REGULAR, fontScale: 1 },
  { language: "en", theme: "night", device: REGULAR, fontScale: 1 },
  { language: "de", theme: "day", device: SMALL, fontScale: 1 },
  { language: "de", theme: "night", device: SMALL, fontScale: 1 },
  { language: "de", theme: "night", device: REGULAR, fontScale: 1 },
  { language: "fr", theme: "day", device: SMALL, fontScale: 1 },
  { language: "fr", theme: "day", device: REGULAR, fontScale: 1 },
  { language: "fr", theme: "night", device: SMALL, fontScale: 1 },
  { language: "es", theme: "day", device: SMALL, fontScale: 1 },
  { language: "pt", theme: "night", device: LARGE, fontScale: 1 },
  { language: "de", theme: "day", device: SMALL, fontScale: 2 },
] as const;

for (const { language, theme, device, fontScale } of VARIANTS) {
  const variantName = `${language}-${theme}-${device.viewport.width}-text${fontScale * 100}`;

  test.describe(variantName, () => {
    test.use({
      viewport: device.viewport,
      locale: language,
      colorScheme: theme === "night" ? "dark" : "light",
    });

    for (const { name, controls, visitStates } of [...TAB_SCENARIOS, ...DIVE_SCENARIOS]) {
      test(name, async ({ page }) => {
        const { t } = createI18n(language);
        const session = await page.context().newCDPSession(page);
        await session.send("Emulation.setSafeAreaInsetsOverride", { insets: device.insets });
        if (fontScale > 1) await emulateFontScale(page, fontScale);
        const seed = controls.seed && {
          ...controls.seed,
          settings: { ...controls.seed.settings, language },
        };
        await openPreview(page, { ...controls, seed });
        const isClockFrozen = DIVE_SCENARIOS.some((scenario) => scenario.name === name);
        if (isClockFrozen) await freezeClock(page);

        await visitStates({
          page,
          t,
          advanceSeconds: (durationS) => page.clock.runFor(durationS * 1000),
          async tapControl(key, values) {
            const label = t(key, values) as string;
            const controlName = new RegExp(
              `^${label.replace(/[().]/g, "\\$&").replace(/\s/g, "\\s")}(\\s+${t("languageName")})?$`,
            );
            const control = page
              .getByRole("button", { name: controlName })
              .or(page.getByRole("tab", { name: controlName }));
            await control.last().click();
            await page.clock.runFor(100);
          },
          async captureState(stateName) {
            await page.waitForTimeout(SETTLE_MS);
            await page.clock.runFor(isClockFrozen ? 400 : 0);
            await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variantName}/${stateName}.png` });
            expect.soft(await page.evaluate(findLayoutFaults), stateName).toEqual([]);
          },
        });
      });
    }
  });
}
