import { createConfig } from "@/tests/support/records";

import { findViolatedRule, hasOrderWarning } from "./validation";

test.each([
  [{ breakoffFt: 14_000 }, { field: "breakoffFt", limitField: "exitAltFt" }],
  [{ canopyCheckFt: 3000 }, { field: "canopyCheckFt", limitField: "openingFt" }],
  [
    { exitAltFt: 6000, openingFt: 6000 },
    { field: "openingFt", limitField: "exitAltFt" },
  ],
])("%j violates %j", (overrides, expectedRule) => {
  expect(findViolatedRule(createConfig(overrides))).toEqual(expectedRule);
});

test("the lowest metric exit, 2,953 ft, is valid", () => {
  expect(
    findViolatedRule(
      createConfig({ exitAltFt: 2953, breakoffFt: 2800, pullFt: 2500, openingFt: 2200 }),
    ),
  ).toBeUndefined();
});

test.each([
  [{}, false],
  [{ pullFt: 5500 }, true],
  [{ hardDeckFt: 4000 }, true],
])("the order warning for %j is %s", (overrides, expectedWarning) => {
  expect(hasOrderWarning(createConfig(overrides))).toBe(expectedWarning);
});
