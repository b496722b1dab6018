import * as fc from "fast-check";

import { legalConfigArbitrary } from "@/tests/support/arbitraries";
import { createConfig } from "@/tests/support/records";

import { listAlerts } from "./alert-crossing";
import { stepFrame } from "./frame-step";
import { createTrajectory, getAltitudeFt, getCrossingTimeS } from "./trajectory";

const frameArbitrary = fc.record({
  gapMs: fc.double({ min: 0, max: 1500, noNaN: true }),
  timeScale: fc.constantFrom(1, 10),
});
/** Repeats until the landing. The last frame guarantees progress. */
const framePatternArbitrary = fc
  .array(frameArbitrary)
  .map((frames) => [...frames, { gapMs: 333, timeScale: 1 }]);

function simulateDive(config, framePattern) {
  const trajectory = createTrajectory(config);
  const alerts = listAlerts(config);
  const steps = [{ timeS: 0, crossedAlerts: [] }];
  while (steps.at(-1).timeS < trajectory.landedAtS) {
    const frame = framePattern[steps.length % framePattern.length];
    steps.push(stepFrame(trajectory, alerts, { ...frame, previousTimeS: steps.at(-1).timeS }));
  }
  return { trajectory, steps };
}

function stepSingleFrame(overrides, previousTimeS, gapMs) {
  const config = createConfig(overrides);
  return stepFrame(createTrajectory(config), listAlerts(config), {
    previousTimeS,
    gapMs,
    timeScale: 1,
  });
}

test("altitude never rises, for any setup and frame timing", () => {
  fc.assert(
    fc.property(legalConfigArbitrary, framePatternArbitrary, (config, framePattern) => {
      const { trajectory, steps } = simulateDive(config, framePattern);
      const altitudesFt = steps.map(({ timeS }) => getAltitudeFt(trajectory, timeS));
      expect(altitudesFt.findIndex((altFt, index) => altFt > altitudesFt[index - 1])).toBe(-1);
    }),
  );
});

test("each alert fires exactly once, highest first, for any setup and frame timing", () => {
  fc.assert(
    fc.property(legalConfigArbitrary, framePatternArbitrary, (config, framePattern) => {
      const firedAlerts = simulateDive(config, framePattern).steps.flatMap(
        (step) => step.crossedAlerts,
      );
      const altitudesFt = [
        config.breakoffFt,
        config.pullFt,
        config.hardDeckFt,
        config.canopyCheckFt,
      ];
      expect(firedAlerts.map(({ altFt }) => altFt)).toEqual(
        altitudesFt.sort((first, second) => second - first),
      );
      expect(new Set(firedAlerts.map(({ kind }) => kind)).size).toBe(4);
    }),
  );
});

test("an alert fires on the tick of its crossing, never before it", () => {
  const config = createConfig({ position: "headdown", pullFt: 5450, hardDeckFt: 5400 });
  const { trajectory, steps } = simulateDive(config, [{ gapMs: 1, timeScale: 1 }]);

  const delaysS = steps.flatMap(({ timeS, crossedAlerts }) =>
    crossedAlerts.map(({ altFt }) => timeS - getCrossingTimeS(trajectory, altFt)),
  );

  expect(Math.min(...delaysS)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...delaysS)).toBeLessThanOrEqual(0.051);
});

test("several alerts in one tick fire in descending order", () => {
  const { crossedAlerts } = stepSingleFrame(
    { breakoffFt: 5494, pullFt: 5498, hardDeckFt: 5496 },
    50.3,
    51,
  );

  expect(crossedAlerts.map(({ kind }) => kind)).toEqual(["pull", "hardDeck", "breakoff"]);
});

test("alerts at one altitude fire as breakoff, pull, hard deck, canopy check", () => {
  const { crossedAlerts } = stepSingleFrame(
    { breakoffFt: 1000, pullFt: 1000, hardDeckFt: 1000 },
    176,
    500,
  );

  expect(crossedAlerts.map(({ kind }) => kind)).toEqual([
    "breakoff",
    "pull",
    "hardDeck",
    "canopyCheck",
  ]);
});

test("a late frame fires the alerts of every tick that it missed", () => {
  expect(stepSingleFrame({ pullFt: 5400 }, 50, 1000).crossedAlerts).toHaveLength(2);
});

test("a gap longer than 1 s adds no dive time", () => {
  expect(stepSingleFrame({}, 20, 1001).timeS).toBe(20);
});
