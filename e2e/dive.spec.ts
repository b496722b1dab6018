import { expect, test, type Page } from "@playwright/test";

import { SHORT_JUMP } from "@/tests/support/records";

import {
  createTouchScreen,
  freezeClock,
  getButton,
  getCenter,
  openPreview,
  reloadPreview,
  type Controls,
} from "./support/preview";

async function startDive(page: Page, controls?: Controls) {
  await openPreview(page, controls);
  await freezeClock(page);
  await getButton(page, "Start").tap();
  await getButton(page, "Stop").waitFor();
}

test("2. the default dive runs every phase and alert, and is in the log after a reload", async ({
  page,
}) => {
  await startDive(page);
  const expectedTexts = [
    [1, "Exit"],
    [51, "Freefall"],
    [51, "Breakoff"],
    [62, "Pull"],
    [66, "Pull"],
    [110, "Canopy"],
    [110, "Hard deck"],
    [177, "Canopy check"],
    [244, "Saved to log"],
  ] as const;

  let elapsedS = 0;
  for (const [timeS, text] of expectedTexts) {
    await page.clock.runFor((timeS - elapsedS) * 1000);
    elapsedS = timeS;
    await expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
  }

  await page.clock.resume();
  await reloadPreview(page);
  await page.getByRole("tab", { name: "Log" }).tap();
  await expect(page.getByRole("button", { name: /14,000.*4:03/ })).toHaveCount(1);
});

test("30 s into the default dive the readout is 9,070 ft, within one tick", async ({ page }) => {
  await startDive(page);

  await page.clock.runFor(30_000);

  await expect(page.getByTestId("altitude-readout")).toHaveValue(/^9,0[78]0$/);
});

test("the needle turns on every frame", async ({ page }) => {
  await startDive(page);
  await page.clock.runFor(10_000);
  const transforms = new Set<string>();

  for (let frameIndex = 0; frameIndex < 10; frameIndex += 1) {
    await page.clock.runFor(16);
    transforms.add(
      await page
        .getByTestId("dial-needle")
        .last()
        .evaluate((needle) => needle.style.transform),
    );
  }

  expect(transforms.size).toBe(10);
});

test("one finger holds the dial while another taps Break off", async ({ page }) => {
  await startDive(page, { seed: { config: { practiceMode: "holdToReveal" } } });
  await page.clock.runFor(5000);
  const touchScreen = await createTouchScreen(page);
  await touchScreen.pressFinger(0, await getCenter(getButton(page, "Hold to look")));

  await touchScreen.pressFinger(1, await getCenter(getButton(page, "Break off")));
  await touchScreen.liftFinger(1);
  await page.clock.runFor(500);

  await expect(getButton(page, "Break off")).toBeDisabled();
  await expect(page.getByTestId("dial-cover")).toHaveCSS("opacity", "0");
  await touchScreen.liftFinger(0);
  await expect(page.getByTestId("dial-cover")).toHaveCSS("opacity", "1");
});

test("the pause button is released after Resume", async ({ page }) => {
  await startDive(page);
  await getButton(page, "Pause").click();

  await getButton(page, "Resume").click();
  await page.clock.runFor(100);

  await expect(getButton(page, "Pause")).toHaveCSS("opacity", "1");
});

test("the drill buttons do not move when an alert label and fast-forward appear", async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await startDive(page, { seed: { config: { ...SHORT_JUMP, practiceMode: "dialOnly" } } });
  const expectedBox = await getButton(page, "Pull").boundingBox();

  await page.clock.runFor(30_800);

  await expect(page.getByRole("alert")).toBeVisible();
  expect(await getButton(page, "Pull").boundingBox()).toEqual(expectedBox);
});

test("with Reduce Motion the needle runs and an alert label stays for 1.5 s", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await startDive(page, { seed: { config: SHORT_JUMP } });

  await page.clock.runFor(7800);
  await expect(page.getByRole("alert")).toBeVisible();
  await page.clock.runFor(1200);

  await expect(page.getByRole("alert")).toHaveCSS("opacity", "1");
  await expect(page.getByTestId("altitude-readout")).toHaveValue(/^2,7[78]0$/);
});

test("a whole session requests nothing but the preview's own files, and logs no error", async ({
  page,
  baseURL,
}) => {
  const faults: string[] = [];
  page.on("request", (request) => !request.url().includes(baseURL!) && faults.push(request.url()));
  page.on("pageerror", (error) => faults.push(error.message));
  page.on("console", (message) => message.type() === "error" && faults.push(message.text()));

  await startDive(page, { adMode: "ok", seed: { config: SHORT_JUMP } });
  await page.clock.runFor(71_000);
  await page.clock.resume();
  await getButton(page, "Done").tap();
  await page.getByRole("tab", { name: "Log" }).tap();
  await page.getByRole("tab", { name: "Settings" }).tap();

  expect(faults).toEqual([]);
});
