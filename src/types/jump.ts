export const UNITS = ["ft", "m"] as const;
export type Unit = (typeof UNITS)[number];

export const BODY_POSITIONS = ["belly", "tracking", "sitfly", "headdown"] as const;
export type BodyPosition = (typeof BODY_POSITIONS)[number];

/** Alerts at equal altitudes fire in this order. */
export const ALERT_KINDS = ["breakoff", "pull", "hardDeck", "canopyCheck"] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** The alerts that a drill silences and asks the user to tap instead. */
export const TAP_KINDS = ["breakoff", "pull"] as const;
export type TapKind = (typeof TAP_KINDS)[number];

export const FLIGHT_PHASES = ["exit", "freefall", "pull", "canopy"] as const;
export type FlightPhase = (typeof FLIGHT_PHASES)[number];

export type DivePhase = "idle" | "waiting" | FlightPhase | "landed" | "aborted";

export const PRACTICE_MODES = ["guided", "dialOnly", "holdToReveal"] as const;
export type PracticeMode = (typeof PRACTICE_MODES)[number];

/** Altitudes are integer feet. */
export type JumpConfig = {
  exitAltFt: number;
  position: BodyPosition;
  breakoffFt: number;
  pullFt: number;
  hardDeckFt: number;
  canopyCheckFt: number;
  openingFt: number;
  canopyRateFps: number;
  surprise: boolean;
  practiceMode: PracticeMode;
};

export type Alert = { kind: AlertKind; altFt: number };
