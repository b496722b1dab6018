import { screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { getAnimatedStyle } from "react-native-reanimated";

import { launchApp } from "./support/launch-app";
import { launchDive } from "./support/launch-dive";
import { advanceTime, getReadoutValue, pressControl, startDive } from "./support/user-actions";

jest.mock("expo-keep-awake");

/** Setup's dial stays mounted under the Dive screen, whose dial is the last. */
function getStyle(testId) {
  return getAnimatedStyle(screen.getAllByTestId(testId, { includeHiddenElements: true }).at(-1));
}

describe("the instruments", () => {
  test("read 9,070 ft 30 s into the default dive", async () => {
    await launchApp();
    await startDive();

    await advanceTime(30);

    expect(Math.abs(getReadoutValue() - 9070)).toBeLessThanOrEqual(10);
  });

  test("point the needle at the readout's altitude", async () => {
    await launchDive(10);

    expect(parseFloat(getStyle("dial-needle").transform[0].rotate)).toBeCloseTo(
      (getReadoutValue() / 12_000) * 360,
      0,
    );
  });

  test("show the badge only above one revolution", async () => {
    await launchDive(1, { config: { exitAltFt: 12_500 } });
    expect(getStyle("revolution-badge-1").opacity).toBe(1);

    await advanceTime(5);

    expect(getStyle("revolution-badge-1").opacity).toBe(0);
  });

  test("floor the running clock", async () => {
    await launchDive(5.9);

    expect(screen.getByText("0:05")).toBeOnTheScreen();
  });

  test("commit once a second in steady freefall", async () => {
    const app = await launchDive(5.5);
    app.onCommit.mockClear();

    await advanceTime(2);

    expect(app.onCommit).toHaveBeenCalledTimes(2);
  });

  test("keep the screen awake", async () => {
    await launchApp();
    jest.mocked(useKeepAwake).mockClear();

    await startDive();

    expect(useKeepAwake).toHaveBeenCalled();
  });
});

describe("an alert", () => {
  test("shows its label for 1.5 s", async () => {
    await launchDive(9);
    expect(screen.getByRole("alert", { name: "Breakoff" })).toBeOnTheScreen();

    await advanceTime(0.5);

    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("stacks its label with one that overlaps in time", async () => {
    await launchDive(8.5, { config: { pullFt: 2950 } });

    expect(screen.getAllByRole("alert")).toHaveLength(2);
  });

  test("vibrates in its own rhythm", async () => {
    const { services } = await launchDive(10);
    expect(services.haptics.playImpact).toHaveBeenCalledTimes(3);

    await advanceTime(3);

    expect(services.haptics.playImpact).toHaveBeenCalledTimes(3 + 8);
  });

  test("sounds without vibrating when vibration is off", async () => {
    const { services, tones } = await launchDive(10, { settings: { vibration: false } });

    expect(tones).toHaveLength(1);
    expect(services.haptics.playImpact).not.toHaveBeenCalled();
  });
});

describe("the volume warning", () => {
  const WARNING = /volume is at zero/;

  test("shows on the first dive of a launch only", async () => {
    await launchDive(1, { systemVolume: 0 });
    expect(screen.getByText(WARNING)).toBeOnTheScreen();
    await pressControl("Stop");

    await startDive();

    expect(screen.queryByText(WARNING)).toBeNull();
  });

  test("does not show at a low volume", async () => {
    await launchDive(1, { systemVolume: 0.01 });

    expect(screen.queryByText(WARNING)).toBeNull();
  });
});
