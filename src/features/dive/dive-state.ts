import type { Reveal } from "@/src/features/drills/reveals";
import type { DiveLog } from "@/src/types/dive-log";
import {
  FLIGHT_PHASES,
  type Alert,
  type DivePhase,
  type FlightPhase,
  type JumpConfig,
  type TapKind,
} from "@/src/types/jump";

type PauseReason = "user" | "interruption";

/** The dive's state machine. Time and altitude are shared values; see useDiveClock. */
export type DiveSnapshot = {
  phase: DivePhase;
  pauseReason: PauseReason | null;
  /** The log row of the current dive; null while `phase` is "idle". */
  dive: DiveLog | null;
  saveStatus: "saving" | "saved" | "failed";
  /** Whole seconds on the dive clock. */
  elapsedS: number;
  isFastForward: boolean;
  /** The alerts whose labels are on screen. */
  visibleAlerts: Alert[];
  reveals: Reveal[];
};

/** `timeS` is the dive clock at the moment of the event. An action out of its phase does nothing. */
type DiveActions = {
  startDive(config: JumpConfig): void;
  enterPhase(phase: FlightPhase | "landed"): void;
  setElapsedSeconds(elapsedS: number): void;
  fireAlert(alert: Alert): void;
  hideAlert(alert: Alert): void;
  pauseDive(reason: PauseReason, timeS: number): void;
  resumeDive(): void;
  abortDive(timeS: number): void;
  retrySave(): void;
  toggleFastForward(): void;
  recordTap(kind: TapKind, timeS: number): void;
  beginReveal(timeS: number): void;
  endReveal(timeS: number): void;
};

export type DiveState = DiveSnapshot & DiveActions;

export const IDLE_SNAPSHOT: DiveSnapshot = {
  phase: "idle",
  pauseReason: null,
  dive: null,
  saveStatus: "saving",
  elapsedS: 0,
  isFastForward: false,
  visibleAlerts: [],
  reveals: [],
};

export function isFlightPhase(phase: DivePhase): phase is FlightPhase {
  return FLIGHT_PHASES.some((flightPhase) => flightPhase === phase);
}

export function isInProgress({ phase }: DiveSnapshot): boolean {
  return phase === "waiting" || isFlightPhase(phase);
}

export function isClockRunning({ phase, pauseReason }: DiveSnapshot): boolean {
  return isFlightPhase(phase) && pauseReason === null;
}
