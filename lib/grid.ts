/** The values min, min + step, ..., max. Both limits are multiples of `step`. */
export type Grid = { min: number; max: number; step: number };

export function clampToGrid(value: number, grid: Grid): number {
  "worklet";
  return Math.min(Math.max(value, grid.min), grid.max);
}

export function snapToGrid(value: number, grid: Grid): number {
  "worklet";
  return clampToGrid(Math.round(value / grid.step) * grid.step, grid);
}

/** Returns the nearest grid value beyond `value` in `direction`, or null if there is none. */
export function findNextGridValue(value: number, direction: 1 | -1, grid: Grid): number | null {
  const stepIndex = direction > 0 ? Math.floor(value / grid.step) : Math.ceil(value / grid.step);
  const nextValue = clampToGrid((stepIndex + direction) * grid.step, grid);
  return Math.sign(nextValue - value) === direction ? nextValue : null;
}
