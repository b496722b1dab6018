import { createDive } from "@/tests/support/records";

import { createTrendPoint, scoreTaps } from "./scoring";

test("an early tap is high and has a negative time error", () => {
  const [breakoff] = scoreTaps(createDive({ tapErrorsS: { breakoff: -0.5 } }));

  expect(breakoff).toMatchObject({ altFt: 5588, errorFt: 88, errorS: expect.closeTo(-0.5) });
});

test("a trend point is the mean of the absolute time errors", () => {
  const point = createTrendPoint(createDive({ tapErrorsS: { breakoff: -1, pull: 2 } }));

  expect(point).toMatchObject({ meanAbsoluteErrorS: expect.closeTo(1.5), hasMiss: false });
});

test("a trend point with a miss averages the remaining tap", () => {
  const point = createTrendPoint(createDive({ tapErrorsS: { pull: 2 } }));

  expect(point).toMatchObject({ meanAbsoluteErrorS: expect.closeTo(2), hasMiss: true });
});
