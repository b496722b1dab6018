import { act, fireEvent, screen } from "@testing-library/react-native";

import { countDeviceListeners } from "./support/device-events";
import { launchApp } from "./support/launch-app";

/** Under canopy after 7 s, and on the ground after 97 s. */
const JUMP = {
  exitAltFt: 3000,
  breakoffFt: 2900,
  pullFt: 2800,
  openingFt: 2900,
  canopyRateFps: 30,
};
/** Few frames keep 200 dives fast. The gap is below the 1 s at which the clock discards it. */
const FRAME_INTERVAL_MS = 900;

async function pressTextAndWait(label: string, durationMs: number) {
  await act(async () => fireEvent.press(screen.getByText(label)));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function flyDive(startLabel: string) {
  await pressTextAndWait(startLabel, 10_000);
  await pressTextAndWait("Fast-forward ×10", 15_000);
  await act(() => jest.advanceTimersByTimeAsync(3000));
  return {
    timerCount: jest.getTimerCount(),
    listenerCount: countDeviceListeners(),
    frameCallbackCount: globalThis._frameCallbackRegistry.frameCallbackRegistry.size,
  };
}

test("200 dives through Again add no timer, listener or frame callback", async () => {
  const app = await launchApp({ config: JUMP });
  globalThis.requestAnimationFrame = (callback) =>
    setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS);
  const expectedCounts = await flyDive("Start");

  for (let diveNumber = 2; diveNumber <= 200; diveNumber += 1) {
    expect(await flyDive("Again")).toEqual(expectedCounts);
  }

  expect(app.tones).toHaveLength(800);
  expect(await app.readStoredDives()).toHaveLength(200);
}, 600_000);
