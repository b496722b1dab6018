import { findNextGridValue } from "./grid";

test.each([
  [1676, -1, 1670],
  [1676, 1, 1680],
  [1680, 1, 1690],
  [2000, 1, null],
  [160, -1, null],
  [2500, -1, 2000],
  [2500, 1, null],
])("from %d in direction %d the next grid value is %s", (value, direction, expectedValue) => {
  expect(findNextGridValue(value, direction, { min: 160, max: 2000, step: 10 })).toBe(
    expectedValue,
  );
});
