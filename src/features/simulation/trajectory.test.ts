import * as fc from "fast-check";

import { legalConfigArbitrary } from "@/tests/support/arbitraries";
import { createConfig } from "@/tests/support/records";

import {
  createTrajectory,
  getAltitudeFt,
  getCrossingTimeS,
  getPhase,
  getPhaseDurations,
} from "./trajectory";

test.each([
  ["belly", [50.3, 61.66, 64.5, 68.5, 109.7, 176.37, 243.03]],
  ["tracking", [58.67, 72.0, 75.33, 79.33, 124.0, 190.67, 257.33]],
  ["sitfly", [40.64, 49.73, 52.0, 56.0, 91.33, 158.0, 224.67]],
  ["headdown", [34.69, 42.38, 44.31, 48.31, 78.31, 144.97, 211.64]],
])("the default %s dive matches the reference times", (position, expectedTimesS) => {
  const trajectory = createTrajectory(createConfig({ position }));

  expect([
    getCrossingTimeS(trajectory, 5500),
    getCrossingTimeS(trajectory, 3500),
    trajectory.pull.startS,
    trajectory.canopy.startS,
    getCrossingTimeS(trajectory, 2000),
    getCrossingTimeS(trajectory, 1000),
    trajectory.landedAtS,
  ]).toEqual(expectedTimesS.map((timeS) => expect.closeTo(timeS, 2)));
});

test.each([
  [0, "exit"],
  [4, "freefall"],
  [64.5, "pull"],
  [68.5, "canopy"],
  [243.04, "landed"],
])("at %d s the default dive is in the %s phase", (timeS, phase) => {
  expect(getPhase(createTrajectory(createConfig()), timeS)).toBe(phase);
});

describe("when the opening altitude is reached during Exit", () => {
  // 88 ft at 44 ft/s² takes 2 s and ends at 88 ft/s.
  const trajectory = createTrajectory(createConfig({ exitAltFt: 3088, openingFt: 3000 }));

  test("Exit ends there and Freefall lasts 0 s", () => {
    expect(getPhaseDurations(trajectory, trajectory.landedAtS)).toMatchObject({
      exit: 2,
      freefall: 0,
      pull: 4,
    });
  });

  test("Pull decelerates from the current speed", () => {
    expect(getAltitudeFt(trajectory, 6)).toBeCloseTo(3000 - ((88 + 15) / 2) * 4);
  });
});

test("phase durations stop at the given time", () => {
  expect(getPhaseDurations(createTrajectory(createConfig()), 31)).toEqual({
    exit: 4,
    freefall: 27,
    pull: 0,
    canopy: 0,
  });
});

test("the altitude at a crossing time is the crossed altitude", () => {
  fc.assert(
    fc.property(legalConfigArbitrary, (config) => {
      const trajectory = createTrajectory(config);
      expect(getAltitudeFt(trajectory, getCrossingTimeS(trajectory, config.pullFt))).toBeCloseTo(
        config.pullFt,
        5,
      );
    }),
  );
});
