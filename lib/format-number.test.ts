import { formatDuration, formatNumber, formatReadout } from "./format-number";

test.each([
  ["en", "14,000.5"],
  ["es", "14.000,5"],
  ["pt", "14.000,5"],
  ["fr", "14\u00A0000,5"],
  ["de", "14.000,5"],
])("a number in %s reads %s", (language, expectedText) => {
  expect(formatNumber(14_000.5, language, 1)).toBe(expectedText);
});

test.each([
  [9074.9, "ft", "9,070"],
  [9075, "ft", "9,080"],
  [13_123, "m", "4,000"],
])("the readout of %d ft in %s is %s", (altFt, unit, expectedText) => {
  expect(formatReadout(altFt, unit, "en")).toBe(expectedText);
});

test.each([
  [64.5, 0, "1:05"],
  [59.6, 0, "1:00"],
  [61.66, 1, "1:01.7"],
  [119.97, 1, "2:00.0"],
])("%d s with %d fraction digits reads %s", (durationS, fractionDigits, expectedText) => {
  expect(formatDuration(durationS, "en", fractionDigits)).toBe(expectedText);
});
