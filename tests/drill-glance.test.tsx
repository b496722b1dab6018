import { screen } from "@testing-library/react-native";

import { launchDrill, stopAndReadDive } from "./support/launch-dive";
import {
  advanceTime,
  flyToSummary,
  tapGesture,
  beginTouch,
  endTouch,
} from "./support/user-actions";

describe("Glance", () => {
  const launchGlance = (durationS) => launchDrill(durationS, { practiceMode: "holdToReveal" });
  const getCover = () => screen.getByTestId("dial-cover");

  test("uncovers the dial only while it is held", async () => {
    await launchGlance(2);
    expect(getCover()).toBeVisible();

    await beginTouch("reveal");
    expect(getCover()).not.toBeVisible();

    await endTouch("reveal");
    expect(getCover()).toBeVisible();
  });

  test("removes the cover under canopy", async () => {
    await launchGlance(18);

    expect(screen.queryByTestId("dial-cover")).toBeNull();
  });

  test("takes a tap while the dial is held", async () => {
    const app = await launchGlance(5);
    await beginTouch("reveal");

    await tapGesture("tap-breakoff");

    expect(getCover()).not.toBeVisible();
    expect((await stopAndReadDive(app)).taps).toHaveLength(1);
  });

  test("shows the dial during a pause, without counting a glance", async () => {
    const app = await launchGlance(5);

    await tapGesture("pause");

    expect(getCover()).not.toBeVisible();
    expect((await stopAndReadDive(app)).revealCount).toBe(0);
  });

  test("ends a held glance at a pause, whose time is no gap", async () => {
    const app = await launchGlance(2);
    await beginTouch("reveal");
    await advanceTime(1);

    await tapGesture("pause");
    await advanceTime(30);
    await tapGesture("pause");
    await advanceTime(4);

    expect(getCover()).toBeVisible();
    expect(await stopAndReadDive(app)).toMatchObject({
      revealCount: 1,
      maxRevealGapS: expect.closeTo(4, 0),
    });
  });

  test("reports the longest time without a glance up to Canopy", async () => {
    await launchGlance(2.4);
    await tapGesture("reveal");

    await flyToSummary();

    expect(screen.getByText("15.0 s")).toBeOnTheScreen();
  });
});
