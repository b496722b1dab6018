import { screen } from "@testing-library/react-native";

import { launchApp } from "./support/launch-app";
import { launchDive } from "./support/launch-dive";
import {
  advanceTime,
  flyToSummary,
  pressControl,
  startDive,
  tapGesture,
} from "./support/user-actions";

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
