import * as fc from "fast-check";

import { convertToControlValue, convertToStoredValue, getSliderGrid } from "./control-values";

test.each([
  ["breakoffFt", "ft", { min: 500, max: 13_900, step: 50 }],
  ["breakoffFt", "m", { min: 160, max: 4230, step: 10 }],
  ["openingFt", "ft", { min: 1500, max: 6000, step: 100 }],
  ["openingFt", "m", { min: 460, max: 1820, step: 10 }],
  ["canopyRateFps", "ft", { min: 8, max: 30, step: 1 }],
  ["canopyRateFps", "m", { min: 2.5, max: 9, step: 0.5 }],
])("the grid of %s in %s is %j at a 14,000 ft exit", (field, unit, expectedGrid) => {
  expect(getSliderGrid(field, unit, 14_000)).toEqual(expectedGrid);
});

test("whole metres are unchanged by storage as integer feet", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 7600 }), (metres) => {
      const storedValue = convertToStoredValue("exitAltFt", metres, "m");
      expect(Number.isInteger(storedValue)).toBe(true);
      expect(convertToControlValue("exitAltFt", storedValue, "m")).toBe(metres);
    }),
  );
});

test("a metric canopy rate is unchanged by storage", () => {
  expect(
    convertToControlValue("canopyRateFps", convertToStoredValue("canopyRateFps", 4.5, "m"), "m"),
  ).toBe(4.5);
});
