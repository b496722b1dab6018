import type { Alert, FlightPhase, JumpConfig, TapKind } from "./jump";

/** `atS` is the exact crossing time in seconds from exit. */
export type FiredAlert = Alert & { atS: number };

export type Tap = { kind: TapKind; atS: number; altFt: number };

export type PhaseDurations = Record<FlightPhase, number>;

export type DiveLog = {
  id: string;
  startedAt: string;
  /** The device's calendar date at Start, as YYYY-MM-DD. */
  localDate: string;
  config: JumpConfig;
  status: "completed" | "aborted";
  durationS: number;
  phaseDurations: PhaseDurations;
  alertsFired: FiredAlert[];
  taps: Tap[];
  /** Null unless `config.practiceMode` is "holdToReveal". */
  revealCount: number | null;
  /** Null unless `config.practiceMode` is "holdToReveal". */
  maxRevealGapS: number | null;
};
