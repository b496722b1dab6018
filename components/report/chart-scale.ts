/** A chart is drawn at this width and scaled to its card. */
export const CHART_WIDTH = 326;
const MARGIN = { top: 10, right: 12, bottom: 20, left: 42 };

export type Plot = {
  height: number;
  left: number;
  right: number;
  getX(value: number): number;
  getY(value: number): number;
};

/** Maps 0 to `maxX` and 0 to `maxY` onto the area inside the axis labels. */
export function createPlot(maxX: number, maxY: number, height: number): Plot {
  const right = CHART_WIDTH - MARGIN.right;
  const bottom = height - MARGIN.bottom;
  return {
    height,
    left: MARGIN.left,
    right,
    getX: (value) => MARGIN.left + (value / maxX) * (right - MARGIN.left),
    getY: (value) => bottom - (value / maxY) * (bottom - MARGIN.top),
  };
}

/** Uses the first of the ascending `steps` that covers `maxValue` in `maxIntervalCount` intervals. */
export function createAxis(
  maxValue: number,
  steps: number[],
  maxIntervalCount: number,
): { max: number; ticks: number[] } {
  const step = steps.find((candidate) => candidate * maxIntervalCount >= maxValue) ?? maxValue;
  const intervalCount = Math.max(Math.ceil(maxValue / step), 1);
  return {
    max: intervalCount * step,
    ticks: Array.from({ length: intervalCount + 1 }, (_, index) => index * step),
  };
}
