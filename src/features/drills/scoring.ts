import { createTrajectory, getCrossingTimeS } from "@/src/features/simulation/trajectory";
import type { DiveLog } from "@/src/types/dive-log";
import { TAP_KINDS, type AlertKind, type JumpConfig, type TapKind } from "@/src/types/jump";

export type TapError = {
  altFt: number;
  /** Positive when the tap was above the target. */
  errorFt: number;
  /** Positive when the tap was after the crossing. */
  errorS: number;
};

export type TapScore = { kind: TapKind; targetFt: number } & (
  ({ outcome: "tapped" } & TapError) | { outcome: "missed" | "notReached" }
);

export type TrendPoint = { diveId: string; meanAbsoluteErrorS: number; hasMiss: boolean };

export function isDrill(config: JumpConfig): boolean {
  return config.practiceMode !== "guided";
}

/** A silenced alert is recorded, but has no tone, vibration, label or announcement. */
export function isAlertSilenced(config: JumpConfig, kind: AlertKind): boolean {
  return isDrill(config) && TAP_KINDS.some((tapKind) => tapKind === kind);
}

export function scoreTaps({ config, taps, durationS }: DiveLog): TapScore[] {
  const trajectory = createTrajectory(config);
  return TAP_KINDS.map((kind) => {
    const targetFt = config[`${kind}Ft`];
    const crossingTimeS = getCrossingTimeS(trajectory, targetFt);
    const tap = taps.find((candidate) => candidate.kind === kind);
    if (!tap) {
      return { kind, targetFt, outcome: durationS < crossingTimeS ? "notReached" : "missed" };
    }
    return {
      kind,
      targetFt,
      outcome: "tapped",
      altFt: tap.altFt,
      errorFt: tap.altFt - targetFt,
      errorS: tap.atS - crossingTimeS,
    };
  });
}

/** `dive` is a completed drill with at least one tap. */
export function createTrendPoint(dive: DiveLog): TrendPoint {
  const scores = scoreTaps(dive);
  const tappedScores = scores.filter((score) => score.outcome === "tapped");
  const totalErrorS = tappedScores.reduce((sum, { errorS }) => sum + Math.abs(errorS), 0);
  return {
    diveId: dive.id,
    meanAbsoluteErrorS: totalErrorS / tappedScores.length,
    hasMiss: tappedScores.length < scores.length,
  };
}
