import { screen } from "@testing-library/react-native";

import { launchApp } from "./support/launch-app";
import { launchDrill, stopAndReadDive } from "./support/launch-dive";
import { createProfile } from "./support/records";
import {
  advanceTime,
  flyToSummary,
  openTab,
  pressControl,
  startDive,
  tapGesture,
  beginTouch,
  endTouch,
} from "./support/user-actions";

async function openFirstEntry() {
  await openTab("Log");
  await pressControl(/Eyes only|Glance/);
}

describe("the practice mode", () => {
  test("is Guided by default, and each mode explains itself", async () => {
    await launchApp();
    expect(screen.getByRole("radio", { name: "Guided" })).toBeChecked();

    await pressControl("Eyes only", "radio");

    expect(
      screen.getByText("No digits. Tap Break off and Pull by the dial alone."),
    ).toBeOnTheScreen();
  });

  test("shows in a profile's row", async () => {
    await launchApp({ profiles: [createProfile("Sunday", { practiceMode: "holdToReveal" })] });

    await pressControl("Profiles");

    expect(screen.getByText("14,000 ft · Belly · Glance")).toBeOnTheScreen();
  });
});

describe("Eyes only", () => {
  test("reports a Pull tap 1.0 s after the default crossing, also after a restart", async () => {
    const app = await launchApp({ config: { practiceMode: "dialOnly" } });
    await startDive();
    await advanceTime(62.659);

    await tapGesture("tap-pull");
    await flyToSummary();

    expect(screen.getByText("3,324 ft")).toBeOnTheScreen();
    expect(screen.getByText("176 ft low · 1.0 s late")).toBeOnTheScreen();
    await app.restartApp();
    await openFirstEntry();
    expect(screen.getByText("3,324 ft")).toBeOnTheScreen();
    expect(screen.getByText("176 ft low · 1.0 s late")).toBeOnTheScreen();
  });

  test("shows no digits, time or altitude label", async () => {
    await launchDrill(8);

    expect(screen.queryByTestId("altitude-readout", { includeHiddenElements: true })).toBeNull();
    expect(screen.queryByText(/\d/)).toBeNull();
    expect(screen.queryByLabelText(/\d/)).toBeNull();
  });

  test("sounds only the hard deck and the canopy check, but records all four alerts", async () => {
    const app = await launchDrill(0);

    await flyToSummary();

    expect(app.tones.map(({ kind }) => kind)).toEqual(["hardDeck", "canopyCheck"]);
    expect((await app.readStoredDives())[0].alertsFired).toHaveLength(4);
  });

  test("confirms a tap on the button and with a vibration", async () => {
    const { services } = await launchDrill(12);

    await beginTouch("tap-breakoff");

    expect(screen.getByRole("button", { name: "Break off" })).toBeDisabled();
    expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  test("times a tap at touch-down", async () => {
    const app = await launchDrill(5);

    await beginTouch("tap-pull");
    await advanceTime(2);
    await endTouch("tap-pull");

    expect((await stopAndReadDive(app)).taps).toMatchObject([{ atS: expect.closeTo(5, 0) }]);
  });

  test("reports Missed for both buttons when there is no tap", async () => {
    await launchDrill(0);

    await flyToSummary();

    expect(screen.getAllByText("Missed")).toHaveLength(2);
  });

  test("counts Pull before Break off", async () => {
    const app = await launchDrill(5);

    await tapGesture("tap-pull");
    await tapGesture("tap-breakoff");

    expect((await stopAndReadDive(app)).taps).toMatchObject([
      { kind: "pull" },
      { kind: "breakoff" },
    ]);
  });

  test("ignores a second tap", async () => {
    const app = await launchDrill(5);
    await tapGesture("tap-pull");
    await advanceTime(2);

    await tapGesture("tap-pull");

    expect((await stopAndReadDive(app)).taps).toMatchObject([{ atS: expect.closeTo(5, 0) }]);
  });

  test("ignores a tap during the Surprise wait", async () => {
    const app = await launchDrill(2, { surprise: true });

    await tapGesture("tap-pull");

    expect((await stopAndReadDive(app)).taps).toEqual([]);
  });

  test("ignores a tap during a pause", async () => {
    const app = await launchDrill(5);
    await tapGesture("pause");

    await tapGesture("tap-pull");

    expect((await stopAndReadDive(app)).taps).toEqual([]);
  });

  test("ignores the second half of a double tap on Start", async () => {
    const app = await launchDrill(0.15);

    await tapGesture("tap-pull");

    expect((await stopAndReadDive(app)).taps).toEqual([]);
  });

  test("keeps the tap of an aborted drill and reports the later target as Not reached", async () => {
    await launchDrill(8);
    await tapGesture("tap-breakoff");

    await pressControl("Stop");

    await openFirstEntry();
    expect(screen.getByText(/ft low · 0.3 s late/)).toBeOnTheScreen();
    expect(screen.getByText("Not reached")).toBeOnTheScreen();
  });

  test("reports a target that an aborted drill had passed as Missed", async () => {
    await launchDrill(9);

    await pressControl("Stop");

    await openFirstEntry();
    expect(screen.getByText("Missed")).toBeOnTheScreen();
  });

  test("scores a target below the opening altitude at the canopy rate", async () => {
    // 1,500 ft is crossed under canopy at 20.3 s.
    await launchDrill(22.3, { pullFt: 1500 });

    await tapGesture("tap-pull");
    await flyToSummary();

    expect(screen.getByText("60 ft low · 2.0 s late")).toBeOnTheScreen();
  });
});
