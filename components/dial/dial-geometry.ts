import type { Unit } from "@/src/types/jump";

/** The dial is drawn in a square of this size, with its hub at the origin. */
export const DIAL_SIZE = 200;
export const DIAL_VIEW_BOX = "-100 -100 200 200";
export const FACE_RADIUS = 90;
export const TICK_RING_RADIUS = 64;
export const NUMERAL_RADIUS = 77.5;
export const MARKER_RADIUS = 95.5;
/** Points at 0. */
export const NEEDLE_PATH = "M-0.5 -69 L0.5 -69 L3.2 -6 L3.6 18 L-3.6 18 L-3.2 -6 Z";

type TickStyle = { interval: number; length: number; width: number };

/** Every value is in the scale's unit. */
type DialScale = {
  revolution: number;
  /** Largest interval first. */
  tickStyles: TickStyle[];
  lowSectorEnd: number;
  cautionSectorEnd: number;
  /** The interval of the small numerals between the thousands, if the scale has them. */
  minorNumeralInterval?: number;
};

export const DIAL_SCALES: Record<Unit, DialScale> = {
  ft: {
    revolution: 12_000,
    tickStyles: [
      { interval: 1000, length: 11, width: 2.6 },
      { interval: 500, length: 7, width: 1.4 },
      { interval: 250, length: 4, width: 0.9 },
    ],
    lowSectorEnd: 2500,
    cautionSectorEnd: 3000,
  },
  m: {
    revolution: 4000,
    tickStyles: [
      { interval: 1000, length: 11, width: 2.6 },
      { interval: 200, length: 7, width: 1.4 },
    ],
    lowSectorEnd: 800,
    cautionSectorEnd: 1000,
    minorNumeralInterval: 200,
  },
};

/** Returns the clockwise angle of `value` from the top of the dial. */
export function getAngleDeg(value: number, scale: DialScale): number {
  "worklet";
  return ((value % scale.revolution) / scale.revolution) * 360;
}

export function getPoint(
  value: number,
  radius: number,
  scale: DialScale,
): { x: number; y: number } {
  const angleRad = (getAngleDeg(value, scale) * Math.PI) / 180;
  return { x: radius * Math.sin(angleRad), y: -radius * Math.cos(angleRad) };
}

function formatPoint(value: number, radius: number, scale: DialScale): string {
  const { x, y } = getPoint(value, radius, scale);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Returns the multiples of `interval` within one revolution. */
export function listScaleValues(interval: number, scale: DialScale): number[] {
  return Array.from({ length: scale.revolution / interval }, (_, index) => index * interval);
}

export function createTickPath({ interval, length }: TickStyle, scale: DialScale): string {
  return listScaleValues(interval, scale)
    .map((value) => {
      const outerPoint = formatPoint(value, TICK_RING_RADIUS, scale);
      return `M${outerPoint} L${formatPoint(value, TICK_RING_RADIUS - length, scale)}`;
    })
    .join(" ");
}

export function createSectorPath(startValue: number, endValue: number, scale: DialScale): string {
  const startPoint = formatPoint(startValue, TICK_RING_RADIUS, scale);
  const endPoint = formatPoint(endValue, TICK_RING_RADIUS, scale);
  return `M0 0 L${startPoint} A${TICK_RING_RADIUS} ${TICK_RING_RADIUS} 0 0 1 ${endPoint} Z`;
}
