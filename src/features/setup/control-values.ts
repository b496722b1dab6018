import type { Grid } from "@/lib/grid";
import { convertFromFeet, convertToFeet } from "@/lib/units";
import type { AlertKind, Unit } from "@/src/types/jump";

export type SliderField = `${AlertKind}Ft` | "openingFt" | "canopyRateFps";
export type NumericField = SliderField | "exitAltFt";

export const EXIT_GRIDS: Record<Unit, Grid> = {
  ft: { min: 3000, max: 25_000, step: 100 },
  m: { min: 900, max: 7600, step: 50 },
};
const OPENING_GRIDS: Record<Unit, Grid> = {
  ft: { min: 1500, max: 6000, step: 100 },
  m: { min: 460, max: 1820, step: 10 },
};
const CANOPY_RATE_GRIDS: Record<Unit, Grid> = {
  ft: { min: 8, max: 30, step: 1 },
  m: { min: 2.5, max: 9, step: 0.5 },
};
const ALERT_GRIDS: Record<Unit, Omit<Grid, "max">> = {
  ft: { min: 500, step: 50 },
  m: { min: 160, step: 10 },
};
const ALERT_CLEARANCE_FT = 100;

/** Returns the values that the slider of `field` offers, in `unit`. */
export function getSliderGrid(field: SliderField, unit: Unit, exitAltFt: number): Grid {
  if (field === "openingFt") return OPENING_GRIDS[unit];
  if (field === "canopyRateFps") return CANOPY_RATE_GRIDS[unit];
  const { min, step } = ALERT_GRIDS[unit];
  const limit = convertFromFeet(exitAltFt - ALERT_CLEARANCE_FT, unit);
  return { min, step, max: Math.floor(limit / step) * step };
}

/** Converts a stored value to the number that its control shows. */
export function convertToControlValue(
  field: NumericField,
  storedValue: number,
  unit: Unit,
): number {
  const scale = field === "canopyRateFps" ? 10 : 1;
  return Math.round(convertFromFeet(storedValue, unit) * scale) / scale;
}

/** Converts a control's number to the stored value: integer feet, or feet per second. */
export function convertToStoredValue(
  field: NumericField,
  controlValue: number,
  unit: Unit,
): number {
  const storedValue = convertToFeet(controlValue, unit);
  return field === "canopyRateFps" ? storedValue : Math.round(storedValue);
}
