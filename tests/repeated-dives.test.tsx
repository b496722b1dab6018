import { countDeviceListeners } from "./support/device-events";
import { launchApp } from "./support/launch-app";
import { advanceTime, flyToSummary, startDive } from "./support/user-actions";

/** Under canopy after 7 s. */
const SHORTEST_JUMP = {
  exitAltFt: 3000,
  breakoffFt: 2900,
  pullFt: 2800,
  openingFt: 2900,
  canopyRateFps: 30,
};

async function countResourcesAtSummary() {
  await flyToSummary();
  await advanceTime(2);
  return {
    timerCount: jest.getTimerCount(),
    listenerCount: countDeviceListeners(),
    frameCallbackCount: globalThis._frameCallbackRegistry.frameCallbackRegistry.size,
  };
}

test("200 dives through Again add no timer, listener or frame callback", async () => {
  const app = await launchApp({ config: SHORTEST_JUMP });
  await startDive();
  const expectedCounts = await countResourcesAtSummary();

  for (let diveNumber = 2; diveNumber <= 200; diveNumber += 1) {
    await startDive("Again");
    expect(await countResourcesAtSummary()).toEqual(expectedCounts);
  }

  expect(app.tones).toHaveLength(800);
  expect(await app.readStoredDives()).toHaveLength(200);
}, 900_000);
