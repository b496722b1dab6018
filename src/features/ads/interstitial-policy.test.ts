import { NOW } from "@/tests/support/records";

import { isInterstitialDue } from "./interstitial-policy";

test.each([
  ["is not due after 2 dives", 2, null, false],
  ["is due after 3 dives when none was shown before", 3, null, true],
  ["is not due within 5 minutes of the last one", 9, 299, false],
  ["is due 5 minutes after the last one", 3, 300, true],
  ["is due when the last one is dated in the future", 3, -86_400, true],
])("an interstitial %s", (_name, divesSinceInterstitial, elapsedS, expectedResult) => {
  const lastInterstitialAt = elapsedS && new Date(NOW.getTime() - elapsedS * 1000).toISOString();

  expect(isInterstitialDue({ divesSinceInterstitial, lastInterstitialAt }, NOW)).toBe(
    expectedResult,
  );
});
