import { summarizeReveals } from "./reveals";

test.each([
  ["with no reveal, the gap is the whole covered time", [], 0, 60],
  ["the gap before the first reveal counts", [[40, 45]], 1, 40],
  [
    "the gap between reveals counts",
    [
      [5, 10],
      [45, 50],
    ],
    2,
    35,
  ],
  ["the gap after the last reveal counts", [[5, 10]], 1, 50],
  ["a reveal that is still held leaves no gap after it", [[5, null]], 1, 5],
  ["a reveal that ended before exit is ignored", [[0, 0]], 0, 60],
  ["a reveal after the cover is gone is ignored", [[61, 62]], 0, 60],
])("%s", (_name, intervals, revealCount, maxRevealGapS) => {
  const reveals = intervals.map(([startS, endS]) => ({ startS, endS }));

  expect(summarizeReveals(reveals, 60)).toEqual({ revealCount, maxRevealGapS });
});
