import type { PhaseDurations } from "@/src/types/dive-log";
import type { BodyPosition, FlightPhase, JumpConfig } from "@/src/types/jump";

const TERMINAL_SPEED_FPS: Record<BodyPosition, number> = {
  belly: 176,
  tracking: 150,
  sitfly: 220,
  headdown: 260,
};
const EXIT_DURATION_S = 4;
const PULL_DURATION_S = 4;

/** Descent at constant acceleration. Speed and acceleration are positive downwards. */
type Motion = { startSpeedFps: number; accelerationFps2: number };

type Segment = Motion & {
  phase: FlightPhase;
  startS: number;
  durationS: number;
  startAltFt: number;
};

export type Trajectory = Record<FlightPhase, Segment> & { landedAtS: number };

function getDistanceFt(motion: Motion, elapsedS: number): number {
  "worklet";
  return motion.startSpeedFps * elapsedS + (motion.accelerationFps2 * elapsedS * elapsedS) / 2;
}

/** Inverts getDistanceFt. This form of the quadratic formula also holds at zero acceleration. */
function getDescentTimeS({ startSpeedFps, accelerationFps2 }: Motion, distanceFt: number): number {
  if (distanceFt <= 0) return 0;
  const endSpeedFps = Math.sqrt(startSpeedFps ** 2 + 2 * accelerationFps2 * distanceFt);
  return (2 * distanceFt) / (startSpeedFps + endSpeedFps);
}

function getSegmentEnd(segment: Segment): Pick<Segment, "startS" | "startAltFt" | "startSpeedFps"> {
  return {
    startS: segment.startS + segment.durationS,
    startAltFt: segment.startAltFt - getDistanceFt(segment, segment.durationS),
    startSpeedFps: segment.startSpeedFps + segment.accelerationFps2 * segment.durationS,
  };
}

export function createTrajectory(config: JumpConfig): Trajectory {
  const { exitAltFt, openingFt, canopyRateFps, position } = config;

  const ramp = {
    startSpeedFps: 0,
    accelerationFps2: TERMINAL_SPEED_FPS[position] / EXIT_DURATION_S,
  };
  const rampToOpeningS = getDescentTimeS(ramp, exitAltFt - openingFt);
  const exit: Segment = {
    phase: "exit",
    ...ramp,
    startS: 0,
    startAltFt: exitAltFt,
    durationS: Math.min(EXIT_DURATION_S, rampToOpeningS),
  };

  const exitEnd = getSegmentEnd(exit);
  const opensDuringExit = rampToOpeningS <= EXIT_DURATION_S;
  const freefall: Segment = {
    phase: "freefall",
    ...exitEnd,
    accelerationFps2: 0,
    durationS: opensDuringExit ? 0 : (exitEnd.startAltFt - openingFt) / exitEnd.startSpeedFps,
  };

  const freefallEnd = getSegmentEnd(freefall);
  const pull: Segment = {
    phase: "pull",
    ...freefallEnd,
    accelerationFps2: (canopyRateFps - freefallEnd.startSpeedFps) / PULL_DURATION_S,
    durationS: PULL_DURATION_S,
  };

  const pullEnd = getSegmentEnd(pull);
  const canopy: Segment = {
    phase: "canopy",
    ...pullEnd,
    accelerationFps2: 0,
    durationS: pullEnd.startAltFt / canopyRateFps,
  };

  return { exit, freefall, pull, canopy, landedAtS: canopy.startS + canopy.durationS };
}

function findSegment(trajectory: Trajectory, timeS: number): Segment {
  "worklet";
  if (timeS >= trajectory.canopy.startS) return trajectory.canopy;
  if (timeS >= trajectory.pull.startS) return trajectory.pull;
  if (timeS >= trajectory.freefall.startS) return trajectory.freefall;
  return trajectory.exit;
}

export function getAltitudeFt(trajectory: Trajectory, timeS: number): number {
  "worklet";
  if (timeS >= trajectory.landedAtS) return 0;
  const segment = findSegment(trajectory, timeS);
  return Math.max(0, segment.startAltFt - getDistanceFt(segment, timeS - segment.startS));
}

export function getPhase(trajectory: Trajectory, timeS: number): FlightPhase | "landed" {
  "worklet";
  return timeS >= trajectory.landedAtS ? "landed" : findSegment(trajectory, timeS).phase;
}

export function getCrossingTimeS(trajectory: Trajectory, altFt: number): number {
  const { exit, freefall, pull, canopy } = trajectory;
  const segment = [canopy, pull, freefall].find(({ startAltFt }) => altFt <= startAltFt) ?? exit;
  return segment.startS + getDescentTimeS(segment, segment.startAltFt - altFt);
}

/** Returns the time spent in each phase between exit and `timeS`. */
export function getPhaseDurations(trajectory: Trajectory, timeS: number): PhaseDurations {
  function getElapsedS({ startS, durationS }: Segment): number {
    return Math.min(Math.max(timeS - startS, 0), durationS);
  }
  return {
    exit: getElapsedS(trajectory.exit),
    freefall: getElapsedS(trajectory.freefall),
    pull: getElapsedS(trajectory.pull),
    canopy: getElapsedS(trajectory.canopy),
  };
}
