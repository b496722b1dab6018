import { screen } from "@testing-library/react-native";

import { launchApp } from "./support/launch-app";
import { createDive, createProfile, subtractHours } from "./support/records";
import {
  adjustSlider,
  advanceTime,
  dragRuler,
  getReadoutText,
  getReadoutValue,
  getSlider,
  openTab,
  pressControl,
  saveProfileAs,
  startDive,
} from "./support/user-actions";

/** Calls `listTexts` once a second and returns the distinct texts in order of appearance. */
async function collectTexts(durationS: number, listTexts: () => string[]) {
  const texts = new Set<string>();
  for (let elapsedS = 0; elapsedS < durationS; elapsedS += 1) {
    listTexts().forEach((text) => texts.add(text));
    await advanceTime(1);
  }
  return [...texts];
}

function listVisibleTexts(candidates: string[]) {
  return candidates.filter((text) => screen.queryByText(text));
}

test("1. a fresh install shows the disclaimer, then the defaults and an empty log", async () => {
  await launchApp({ isFreshInstall: true });
  expect(screen.getByText("A simulator, not an altimeter")).toBeOnTheScreen();

  await pressControl("I understand");

  expect(
    screen
      .getAllByRole("adjustable")
      .map((slider) => slider.props["aria-valuetext"].replace("\u00A0", " ")),
  ).toEqual(["5,500 ft", "3,500 ft", "2,000 ft", "1,000 ft", "3,000 ft", "15 ft/s", "14,000 ft"]);
  expect(screen.getByRole("radio", { name: "Belly" })).toBeChecked();
  expect(screen.getByRole("switch", { name: "Surprise start" })).not.toBeChecked();
  await openTab("Log");
  expect(screen.getByText("No dives yet. Start one from Setup.")).toBeOnTheScreen();
});

test("2. the default dive runs every phase and alert in order and logs one entry", async () => {
  const app = await launchApp();

  await startDive();
  const phases = await collectTexts(245, () =>
    screen.getAllByRole("heading").map((heading) => heading.props.children),
  );

  expect(phases).toEqual(["Exit", "Freefall", "Pull", "Canopy", "Landed"]);
  expect(app.tones.map(({ kind }) => kind)).toEqual([
    "breakoff",
    "pull",
    "hardDeck",
    "canopyCheck",
  ]);
  await pressControl("Done");
  await openTab("Log");
  expect(screen.getAllByRole("button", { name: "4:03" })).toHaveLength(1);
  expect(screen.getByText("This week: 1 practice")).toBeOnTheScreen();
});

test("3. a head-down dive fires alerts that are 50 ft apart, with tones 300 ms apart", async () => {
  const app = await launchApp({
    config: { position: "headdown", breakoffFt: 5500, pullFt: 5450, hardDeckFt: 5400 },
  });

  await startDive();
  await advanceTime(213);

  const [dive] = await app.readStoredDives();
  expect(dive.alertsFired.map(({ kind, altFt, atS }) => [kind, altFt, atS.toFixed(2)])).toEqual([
    ["breakoff", 5500, "34.69"],
    ["pull", 5450, "34.88"],
    ["hardDeck", 5400, "35.08"],
    ["canopyCheck", 1000, "144.97"],
  ]);
  expect(app.tones.map(({ kind }) => kind)).toEqual([
    "breakoff",
    "pull",
    "hardDeck",
    "canopyCheck",
  ]);
  expect(app.tones.slice(0, 3).map(({ atMs }) => atMs - app.tones[0].atMs)).toEqual([0, 300, 600]);
});

test("4. a canopy check above the opening altitude shows an error and disables Start", async () => {
  await launchApp({ config: { canopyCheckFt: 2900 } });

  await adjustSlider("Canopy check", 6);

  expect(getSlider("Canopy check")).toHaveAccessibilityValue({ text: /3,200/ });
  expect(screen.getByText("Set this below the opening altitude (3,000 ft).")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
});

test("5. dragging the ruler to 4,000 m stores 13,123 ft", async () => {
  const app = await launchApp({ settings: { unit: "m" } });

  await dragRuler(-5.3);

  expect(screen.getByRole("img", { name: "Altimeter dial in metres" })).toBeOnTheScreen();
  expect(screen.getByText("4,000 m")).toBeOnTheScreen();
  expect((await app.readStoredSettings()).currentConfig.exitAltFt).toBe(13_123);
});

test.each([
  [0, 3],
  [0.999, 30],
])(
  "6. Surprise shows Ready… and, for a random draw of %d, starts after %d s",
  async (randomFraction, delayS) => {
    await launchApp({ config: { surprise: true }, randomFraction });

    await startDive();
    await advanceTime(delayS - 0.1);

    expect(screen.getByText("Ready…")).toBeOnTheScreen();
    expect(screen.getByText("0:00")).toBeOnTheScreen();
    expect(getReadoutText()).toBe("14,000");
    await advanceTime(1.1);
    expect(getReadoutValue()).toBeLessThan(14_000);
  },
);

test("7. a profile's chip restores the values that were saved", async () => {
  await launchApp({ config: { exitAltFt: 13_000, position: "sitfly" } });
  await saveProfileAs("Sunday 13k");
  await adjustSlider("Exit altitude", 3);
  await pressControl("Head down", "radio");

  await pressControl("Sunday 13k");

  expect(getSlider("Exit altitude")).toHaveAccessibilityValue({ text: /13,000/ });
  expect(screen.getByRole("radio", { name: "Sit fly" })).toBeChecked();
});

test("8. Stop logs the dive as aborted, outside this week's count", async () => {
  const app = await launchApp();
  await startDive();
  await advanceTime(10);

  await pressControl("Stop");

  expect(await app.readStoredDives()).toMatchObject([
    { status: "aborted", durationS: expect.closeTo(10, 0) },
  ]);
  await openTab("Log");
  expect(screen.getByText("Aborted")).toBeOnTheScreen();
  expect(screen.getByText("This week: 0 practices")).toBeOnTheScreen();
});

test("9. three dives on two dates count as 3 this week and 2 days", async () => {
  await launchApp({
    dives: [1, 2, 25].map((hourCount) => createDive({ startedAt: subtractHours(hourCount) })),
  });

  await openTab("Log");

  expect(screen.getByText("This week: 3 practices")).toBeOnTheScreen();
  expect(screen.getByText("Days practised: 2")).toBeOnTheScreen();
});

test("10. offline, a full dive is logged with no ad and no error", async () => {
  const app = await launchApp({
    isOnline: false,
    adMode: "ok",
    settings: { divesSinceInterstitial: 5 },
  });
  await advanceTime(1);
  await startDive();
  await advanceTime(244);

  await pressControl("Done");
  await advanceTime(3);

  expect(app.adCalls).toEqual(["setConsent unknown"]);
  expect(screen.queryByText(/placeholder|could not/)).toBeNull();
  expect(console.error).not.toHaveBeenCalled();
  expect(await app.readStoredDives()).toMatchObject([{ status: "completed" }]);
});

test("11. Delete all data returns to the disclaimer and empties the log and the profiles", async () => {
  await launchApp({ profiles: [createProfile("Sunday 13k")], dives: [createDive()] });
  await openTab("Settings");

  await pressControl("Delete all data");
  await pressControl("Delete");

  await pressControl("I understand");
  await pressControl("Profiles");
  expect(screen.getByText("No profiles yet. Save your current setup.")).toBeOnTheScreen();
  await pressControl("Close");
  await openTab("Log");
  expect(screen.getByText("No dives yet. Start one from Setup.")).toBeOnTheScreen();
});

test("12. in German, the phase words and alert labels are German", async () => {
  await launchApp({ settings: { language: "de" } });
  const expectedTexts = [
    "Absprung",
    "Freifall",
    "Separation",
    "Ziehen",
    "Am Schirm",
    "Entscheidungshöhe",
    "Kappencheck",
    "Gelandet",
  ];

  await startDive();
  const texts = await collectTexts(245, () => listVisibleTexts(expectedTexts));

  expect(texts).toEqual(expectedTexts);
});
