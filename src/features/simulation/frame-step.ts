import type { Alert } from "@/src/types/jump";

import { findCrossedAlerts } from "./alert-crossing";
import { getAltitudeFt, type Trajectory } from "./trajectory";

const TICKS_PER_SECOND = 20;
/** A longer gap between frames means that the app was suspended, so it adds no dive time. */
const MAX_FRAME_GAP_MS = 1000;

type Frame = {
  previousTimeS: number;
  /** Real time since the previous frame. */
  gapMs: number;
  /** Dive seconds per real second. */
  timeScale: number;
};

function getTickAltitudeFt(trajectory: Trajectory, timeS: number): number {
  "worklet";
  return getAltitudeFt(trajectory, Math.floor(timeS * TICKS_PER_SECOND) / TICKS_PER_SECOND);
}

/** Advances the dive by one frame and returns the alerts of every 50 ms tick within that frame. */
export function stepFrame(
  trajectory: Trajectory,
  alerts: Alert[],
  { previousTimeS, gapMs, timeScale }: Frame,
): { timeS: number; crossedAlerts: Alert[] } {
  "worklet";
  const deltaS = gapMs > 0 && gapMs <= MAX_FRAME_GAP_MS ? (gapMs * timeScale) / 1000 : 0;
  const timeS = Math.min(previousTimeS + deltaS, trajectory.landedAtS);
  // Altitude never rises, so one comparison covers all the ticks between the two times.
  const crossedAlerts = findCrossedAlerts(
    alerts,
    getTickAltitudeFt(trajectory, previousTimeS),
    getTickAltitudeFt(trajectory, timeS),
  );
  return { timeS, crossedAlerts };
}
