import { screen } from "@testing-library/react-native";

import { pressAndroidBack, setAppState } from "./support/device-events";
import { launchApp } from "./support/launch-app";
import { launchDive } from "./support/launch-dive";
import {
  advanceTime,
  flyToSummary,
  getReadoutText,
  pressControl,
  doublePressButton,
  startDive,
} from "./support/user-actions";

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

    await doublePressButton("Start");

    expect(await app.readStoredDives()).toHaveLength(1);
  });

  test("Stop", async () => {
    const app = await launchDive(2);

    await doublePressButton("Stop");

    expect(await app.readStoredDives()).toHaveLength(1);
    expect(console.error).not.toHaveBeenCalled();
  });

  test.each([
    ["Again", 2],
    ["Done", 1],
  ])("%s", async (name, expectedDiveCount) => {
    const app = await launchDive(0);
    await flyToSummary();

    await doublePressButton(name);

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
