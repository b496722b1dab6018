import { screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { getAnimatedStyle } from "react-native-reanimated";

import { pressAndroidBack, setAppState } from "./support/device-events";
import { launchApp } from "./support/launch-app";
import { SHORT_JUMP } from "./support/records";
import {
  advanceTime,
  flyToSummary,
  getReadoutText,
  getReadoutValue,
  pressControl,
  pressTwice,
  startDive,
  tapGesture,
} from "./support/user-actions";

jest.mock("expo-keep-awake");

async function launchDive(durationS, options = {}) {
  const app = await launchApp({ ...options, config: { ...SHORT_JUMP, ...options.config } });
  await startDive();
  await advanceTime(durationS);
  return app;
}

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

describe("an interruption", () => {
  test.each([
    ["backgrounding", () => setAppState("background")],
    ["an inactive app", () => setAppState("inactive")],
    ["Android back", pressAndroidBack],
  ])("by %s freezes the dive behind Resume or Abort", async (_name, interruptDive) => {
    await launchDive(5);

    await interruptDive();
    await advanceTime(0.1);
    const frozenText = getReadoutText();
    await advanceTime(5);

    expect(getReadoutText()).toBe(frozenText);
    expect(screen.getAllByRole("button")).toHaveLength(2);
    expect(screen.getByRole("button", { name: "Abort" })).toBeOnTheScreen();
  });

  test("cannot be dismissed with Android back", async () => {
    await launchDive(5);
    await pressAndroidBack();

    await pressAndroidBack();

    expect(screen.getByText("Dive paused")).toBeOnTheScreen();
  });

  test("drops the queued tones", async () => {
    const { tones } = await launchDive(7.8, { config: { pullFt: 3000 } });

    await setAppState("background");
    await advanceTime(2);

    expect(tones.map(({ kind }) => kind)).toEqual(["breakoff"]);
  });

  test("resumes from the same dive time", async () => {
    await launchDive(5.5);
    await setAppState("background");
    await advanceTime(20);
    await setAppState("active");

    await pressControl("Resume");
    await advanceTime(1);

    expect(screen.getByText("0:06")).toBeOnTheScreen();
  });

  test("that ends in Abort logs one aborted dive", async () => {
    const app = await launchDive(5);
    await setAppState("background");

    await pressControl("Abort");

    expect(await app.readStoredDives()).toMatchObject([
      { status: "aborted", durationS: expect.closeTo(5, 0) },
    ]);
    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
  });
});

describe("Stop", () => {
  test("returns to Setup with a toast", async () => {
    await launchDive(2);

    await pressControl("Stop");

    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
    expect(screen.getByText("Dive stopped and logged as aborted.")).toBeOnTheScreen();
  });

  test("during the Surprise wait logs an aborted dive of 0 s", async () => {
    const app = await launchDive(2, { config: { surprise: true } });

    await pressControl("Stop");

    expect(await app.readStoredDives()).toMatchObject([{ status: "aborted", durationS: 0 }]);
  });
});

describe("the summary", () => {
  test("lists the exact crossing times and says that the dive is saved", async () => {
    await launchDive(0);

    await flyToSummary();

    expect(screen.getAllByText(/^0:\d\d\.\d$/).map((text) => text.props.children[0])).toEqual([
      "0:07.7",
      "0:11.1",
      "0:30.3",
      "0:43.6",
    ]);
    expect(screen.getByText("Saved to log")).toBeOnTheScreen();
  });

  test("restarts from exit on Again", async () => {
    await launchDive(0);
    await flyToSummary();

    await startDive("Again");

    expect(screen.getByText("Exit")).toBeOnTheScreen();
    expect(getReadoutText()).toBe("4,000");
  });

  test("treats Android back as Done", async () => {
    await launchDive(0);
    await flyToSummary();

    await pressAndroidBack();

    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
  });
});

describe("a double tap acts once on", () => {
  test("Start", async () => {
    const app = await launchApp();

    await pressTwice("Start");

    expect(await app.readStoredDives()).toHaveLength(1);
  });

  test("Stop", async () => {
    const app = await launchDive(2);

    await pressTwice("Stop");

    expect(await app.readStoredDives()).toHaveLength(1);
    expect(console.error).not.toHaveBeenCalled();
  });

  test.each([
    ["Again", 2],
    ["Done", 1],
  ])("%s", async (name, expectedDiveCount) => {
    const app = await launchDive(0);
    await flyToSummary();

    await pressTwice(name);

    expect(await app.readStoredDives()).toHaveLength(expectedDiveCount);
    expect(console.error).not.toHaveBeenCalled();
  });
});

describe("the Surprise wait", () => {
  test("is drawn again on Resume", async () => {
    const { controls } = await launchDive(2, { config: { surprise: true }, randomFraction: 0.999 });
    await setAppState("background");
    controls.randomFraction = 0;

    await pressControl("Resume");
    await advanceTime(2.9);
    expect(screen.getByText("Ready…")).toBeOnTheScreen();
    await advanceTime(0.2);

    expect(screen.getByText("Exit")).toBeOnTheScreen();
  });

  test("is drawn again on Again", async () => {
    const { controls } = await launchDive(0, { config: { surprise: true }, randomFraction: 0 });
    await flyToSummary();
    controls.randomFraction = 0.5;

    await startDive("Again");
    await advanceTime(16);

    expect(screen.getByText("Ready…")).toBeOnTheScreen();
  });

  test("changes nothing on screen while it runs", async () => {
    const app = await launchDive(1, { config: { surprise: true } });
    app.onCommit.mockClear();

    await advanceTime(10);

    expect(app.onCommit).not.toHaveBeenCalled();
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

describe("Pause", () => {
  test("freezes the dial in view and turns into Resume", async () => {
    await launchDive(5.5);

    await tapGesture("pause");
    await advanceTime(10);

    expect(screen.getByText("0:05")).toBeOnTheScreen();
    expect(screen.getByRole("img", { name: "Altimeter dial in feet" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Resume" })).toBeOnTheScreen();
  });

  test("adds no dive time when it is shorter than a second", async () => {
    await launchDive(5.5);

    await tapGesture("pause");
    await advanceTime(0.8);
    await tapGesture("pause");
    await advanceTime(0.2);

    expect(screen.getByText("0:05")).toBeOnTheScreen();
  });
});

describe("fast-forward", () => {
  test("lands the default dive within 90 s, with every alert and the simulated time", async () => {
    const app = await launchApp();
    await startDive();
    await advanceTime(69);

    await pressControl("Fast-forward ×10");
    await advanceTime(20);

    expect(app.tones.map(({ kind }) => kind)).toEqual([
      "breakoff",
      "pull",
      "hardDeck",
      "canopyCheck",
    ]);
    expect(await app.readStoredDives()).toMatchObject([
      { status: "completed", durationS: expect.closeTo(243.03) },
    ]);
  });

  test("is not offered before Canopy", async () => {
    await launchDive(17);

    expect(screen.queryByText(/Fast-forward/)).toBeNull();
  });

  test("says that it is on", async () => {
    await launchDive(18);

    await pressControl("Fast-forward ×10");

    expect(screen.getByText("Fast-forward ×10 is on")).toBeOnTheScreen();
  });

  test("is off at the start of the next dive", async () => {
    await launchDive(0);
    await flyToSummary();

    await startDive("Again");
    await advanceTime(18.5);

    expect(screen.getByText("0:18")).toBeOnTheScreen();
  });
});
