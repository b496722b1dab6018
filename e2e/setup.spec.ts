import { expect, test, type Page } from "@playwright/test";

import { createDive, createProfile } from "@/tests/support/records";

import {
  createTouchScreen,
  freezeClock,
  getButton,
  getCenter,
  openPreview,
  reloadPreview,
} from "./support/preview";

function getSlider(page: Page, name: string) {
  return page.getByRole("slider", { name, exact: true });
}

async function dragRuler(page: Page, distance: number) {
  const { dragFinger } = await createTouchScreen(page);
  await dragFinger(await getCenter(getSlider(page, "Exit altitude")), { x: 0, y: distance });
}

test("1. a fresh install shows the disclaimer once, then the defaults and an empty log", async ({
  page,
}) => {
  await openPreview(page, {});

  await getButton(page, "I understand").tap();
  await reloadPreview(page);

  await expect(getSlider(page, "Exit altitude")).toHaveAttribute("aria-valuetext", /14,000/);
  await page.getByRole("tab", { name: "Log" }).tap();
  await expect(page.getByText("No dives yet. Start one from Setup.")).toBeVisible();
});

test("5. dragging the ruler to 4,000 m stores 13,123 ft", async ({ page }) => {
  await openPreview(page, { seed: { settings: { unit: "m" } } });

  await dragRuler(page, -66);

  await expect(page.getByText("4,000 m", { exact: true })).toBeVisible();
  await expect(page.getByRole("img", { name: "Altimeter dial in metres" })).toBeVisible();
  await reloadPreview(page);
  await page.getByRole("tab", { name: "Settings" }).tap();
  await page.getByRole("radio", { name: "Feet" }).tap();
  await page.getByRole("tab", { name: "Setup" }).tap();
  await expect(page.getByText("13,123 ft")).toBeVisible();
});

test("7. a profile's chip restores the saved values after a reload", async ({ page }) => {
  await openPreview(page, { seed: { config: { exitAltFt: 13_000 } } });
  await getButton(page, "Save as profile").tap();
  await expect(page.getByRole("textbox")).toBeFocused();
  await page.keyboard.type("Sunday 13k");
  await getButton(page, "Save").tap();
  await expect(page.getByRole("alertdialog")).toBeHidden();
  await dragRuler(page, 100);
  await reloadPreview(page);
  await expect(getSlider(page, "Exit altitude")).not.toHaveAttribute("aria-valuetext", /13,000/);

  await getButton(page, "Sunday 13k").tap();

  await expect(getSlider(page, "Exit altitude")).toHaveAttribute("aria-valuetext", /13,000/);
});

test("11. Delete all data leaves the disclaimer, no profile and no dive after a reload", async ({
  page,
}) => {
  await openPreview(page, {
    seed: { profiles: [createProfile("Sunday 13k")], dives: [createDive()] },
  });
  await page.getByRole("tab", { name: "Settings" }).tap();

  await getButton(page, "Delete all data").tap();
  await getButton(page, "Delete").tap();

  await expect(getButton(page, "I understand")).toBeVisible();
  await reloadPreview(page);
  await getButton(page, "I understand").tap();
  await getButton(page, "Profiles").tap();
  await expect(page.getByText("No profiles yet. Save your current setup.")).toBeVisible();
  await getButton(page, "Close").tap();
  await page.getByRole("tab", { name: "Log" }).tap();
  await expect(page.getByText("No dives yet. Start one from Setup.")).toBeVisible();
});

test("a fling carries the ruler beyond the finger and ends on the grid", async ({ page }) => {
  await openPreview(page);
  const ruler = getSlider(page, "Exit altitude");
  const touchScreen = await createTouchScreen(page);

  // On a frozen clock, the finger's velocity does not depend on the machine's load.
  await freezeClock(page);

  await touchScreen.pressFinger(0, await getCenter(ruler));
  for (let frameIndex = 0; frameIndex < 11; frameIndex += 1) {
    await page.clock.runFor(16);
    await touchScreen.moveFinger(0, { x: 0, y: 20 }, 1);
  }
  await touchScreen.liftFinger(0);
  await page.clock.runFor(1000);

  // The finger itself covers at most 2,000 ft.
  await expect(ruler).toHaveAttribute("aria-valuetext", /^(16,[1-9]|1[7-9],\d|2\d,\d)00\sft$/);
});

test("a tap above the ruler's pointer raises the exit by one step", async ({ page }) => {
  await openPreview(page);
  const ruler = getSlider(page, "Exit altitude");

  await ruler.tap({ position: { x: 30, y: 60 } });

  await expect(ruler).toHaveAttribute("aria-valuetext", /14,100/);
});

test("a slider follows a drag to the end of its track", async ({ page }) => {
  await openPreview(page);
  const slider = getSlider(page, "Breakoff");
  const { dragFinger } = await createTouchScreen(page);

  await dragFinger(await getCenter(slider), { x: 140, y: 0 });

  await expect(slider).toHaveAttribute("aria-valuetext", /13,900/);
});

test("a vertical swipe over a slider scrolls the form and keeps the value", async ({ page }) => {
  await openPreview(page);
  const slider = getSlider(page, "Breakoff");
  const start = await getCenter(slider);
  const { dragFinger } = await createTouchScreen(page);

  await dragFinger(start, { x: 0, y: -150 });

  expect((await getCenter(slider)).y).toBeLessThan(start.y);
  await expect(slider).toHaveAttribute("aria-valuetext", /5,500/);
});

test("the footer's reason scrolls to the control in error", async ({ page }) => {
  await openPreview(page, { seed: { config: { canopyCheckFt: 3200 } } });

  await getButton(page, "Too high to start: Canopy check").tap();

  await expect(page.getByText("Set this below the opening altitude")).toBeInViewport();
});

test("a swipe on a profile leads to its renaming", async ({ page }) => {
  await openPreview(page, { seed: { profiles: [createProfile("Alpha")] } });
  await getButton(page, "Profiles").tap();
  const sheet = page.getByRole("dialog").first();
  await sheet.getByText("Profiles").click();
  const { dragFinger } = await createTouchScreen(page);

  await dragFinger(await getCenter(sheet.getByText("Alpha")), { x: -170, y: 0 });
  await sheet.getByText("Rename").tap();
  await page.getByRole("textbox").fill("Bravo");
  await getButton(page, "Save").tap();

  await expect(sheet.getByText("Bravo")).toBeVisible();
});

test("the most recent profile's chip is on a narrow screen in French", async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 800 });

  await openPreview(page, {
    seed: { settings: { language: "fr" }, profiles: [createProfile("Dimanche")] },
  });

  await expect(getButton(page, "Dimanche")).toBeInViewport({ ratio: 0.8 });
});
