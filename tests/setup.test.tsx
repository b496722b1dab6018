import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { DEFAULT_CONFIG } from "@/src/features/setup/default-config";

import { launchApp } from "./support/launch-app";
import {
  adjustSlider,
  advanceTime,
  dragRuler,
  getSlider,
  moveTouch,
  openTab,
  pressControl,
  beginTouch,
  endTouch,
} from "./support/user-actions";

async function readConfig(app) {
  return (await app.readStoredSettings()).currentConfig;
}

describe("the ruler", () => {
  test("snaps to 100 ft and updates the estimate", async () => {
    await launchApp();

    await dragRuler(-10.4);

    expect(getSlider("Exit altitude")).toHaveAccessibilityValue({ text: /13,000/ });
    expect(screen.getByText("3:57 to the ground")).toBeOnTheScreen();
  });

  test("travels further after a fling", async () => {
    const app = await launchApp();

    await dragRuler(1, 1100);

    expect((await readConfig(app)).exitAltFt).toBe(16_100);
  });

  test.each([
    ["ft", -500, 3000],
    ["ft", 500, 25_000],
    ["m", -500, 2953],
    ["m", 500, 24_934],
  ])("in %s, dragged by %d steps, stops at %d ft", async (unit, stepCount, expectedAltFt) => {
    const app = await launchApp({ settings: { unit } });

    await dragRuler(stepCount);

    expect((await readConfig(app)).exitAltFt).toBe(expectedAltFt);
  });

  test("gives one haptic tick for a step", async () => {
    const { services } = await launchApp();

    await dragRuler(1);

    expect(services.haptics.playTick).toHaveBeenCalledTimes(1);
  });

  test("leaves the alerts as they are, and shows an error on those at or above the exit", async () => {
    const app = await launchApp();

    await dragRuler(-85);

    expect(await readConfig(app)).toEqual({ ...DEFAULT_CONFIG, exitAltFt: 5500 });
    expect(screen.getByText("Set this below the exit altitude (5,500 ft).")).toBeOnTheScreen();
  });
});

describe("a slider", () => {
  test("follows a drag and changes only its own field", async () => {
    const app = await launchApp();
    fireEvent(getSlider("Descent rate"), "layout", { nativeEvent: { layout: { width: 244 } } });

    await beginTouch("canopyRateFps", { x: 200 });
    await moveTouch("canopyRateFps", { x: 134 });
    await endTouch("canopyRateFps");
    await advanceTime(0.5);

    expect(await readConfig(app)).toEqual({ ...DEFAULT_CONFIG, canopyRateFps: 20 });
  });

  test("steps from 1,676 m to the next grid value", async () => {
    await launchApp({ settings: { unit: "m" } });

    await pressControl("Decrease: Breakoff");

    expect(getSlider("Breakoff")).toHaveAccessibilityValue({ text: /1,670/ });
  });

  test("repeats while its button is held", async () => {
    const app = await launchApp();
    const button = screen.getByRole("button", { name: "Increase: Pull" });

    fireEvent(button, "longPress");
    for (let repeatCount = 0; repeatCount < 3; repeatCount += 1) await advanceTime(0.08);
    fireEvent(button, "pressOut");
    await advanceTime(1);

    expect((await readConfig(app)).pullFt).toBe(3700);
  });

  test("previews its tone", async () => {
    const { tones } = await launchApp();

    await pressControl("Play tone: Hard deck");

    expect(tones).toMatchObject([{ kind: "hardDeck" }]);
  });
});

describe("an error", () => {
  const config = { canopyCheckFt: 3200 };

  test("names the limit in the user's unit", async () => {
    await launchApp({ config, settings: { unit: "m" } });

    expect(screen.getByText("Set this below the opening altitude (914 m).")).toBeOnTheScreen();
  });

  test("disables Save as profile", async () => {
    await launchApp({ config });

    expect(screen.getByRole("button", { name: "Save as profile" })).toBeDisabled();
  });

  test("is named in the footer", async () => {
    await launchApp({ config });

    expect(
      screen.getByRole("button", { name: "Too high to start: Canopy check" }),
    ).toBeOnTheScreen();
  });
});

test("misordered alerts give a warning and leave Start enabled", async () => {
  await launchApp({ config: { pullFt: 5500 } });

  expect(screen.getByText(/not in descending order/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Start" })).toBeEnabled();
});

test("switching units writes no altitude", async () => {
  const app = await launchApp();

  await openTab("Settings");
  await pressControl("Metres", "radio");
  await openTab("Setup");
  await advanceTime(1);

  expect(await readConfig(app)).toEqual(DEFAULT_CONFIG);
});

test("the setup survives a restart", async () => {
  const app = await launchApp();
  await adjustSlider("Opening altitude", 2);

  await app.restartApp();

  expect(getSlider("Opening altitude")).toHaveAccessibilityValue({ text: /3,200/ });
});

test("Reset to defaults restores every field", async () => {
  const app = await launchApp({
    config: { exitAltFt: 9000, surprise: true, practiceMode: "dialOnly" },
  });

  await pressControl("Reset to defaults");

  expect(await readConfig(app)).toEqual(DEFAULT_CONFIG);
});

test.each([
  [844, 1, false],
  [640, 1, true],
  [844, 2, true],
])(
  "at a height of %d and a font scale of %d, Surprise scrolling with the form is %s",
  async (height, fontScale, expectedResult) => {
    await launchApp();

    act(() => Dimensions.set({ window: { width: 390, height, scale: 2, fontScale } }));

    let ancestor = screen.getByRole("switch", { name: "Surprise start" });
    while (ancestor && ancestor.type !== "RCTScrollView") ancestor = ancestor.parent;
    expect(ancestor !== null).toBe(expectedResult);
  },
);
