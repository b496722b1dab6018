import * as fc from "fast-check";

import { BODY_POSITIONS, type JumpConfig } from "@/src/types/jump";

/** Any setup that passes validation, with altitudes from either unit's controls. */
export const legalConfigArbitrary: fc.Arbitrary<JumpConfig> = fc
  .integer({ min: 2953, max: 25_000 })
  .chain((exitAltFt) =>
    fc.integer({ min: 1500, max: Math.min(6000, exitAltFt - 1) }).chain((openingFt) => {
      const alertAltitude = fc.integer({ min: 500, max: exitAltFt - 1 });
      return fc.record({
        exitAltFt: fc.constant(exitAltFt),
        openingFt: fc.constant(openingFt),
        position: fc.constantFrom(...BODY_POSITIONS),
        breakoffFt: alertAltitude,
        pullFt: alertAltitude,
        hardDeckFt: alertAltitude,
        canopyCheckFt: fc.integer({ min: 500, max: openingFt - 1 }),
        canopyRateFps: fc.double({ min: 8, max: 30, noNaN: true }),
        surprise: fc.constant(false),
        practiceMode: fc.constant("guided" as const),
      });
    }),
  );
