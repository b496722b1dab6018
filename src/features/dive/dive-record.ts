import { getLocalDate } from "@/lib/local-date";
import { summarizeReveals, type Reveal } from "@/src/features/drills/reveals";
import { createTrajectory, getPhaseDurations } from "@/src/features/simulation/trajectory";
import type { DiveLog } from "@/src/types/dive-log";
import type { JumpConfig } from "@/src/types/jump";

/** Returns `dive` as it stands at `timeS`. It stays "aborted" until `timeS` reaches the landing. */
export function advanceDiveRecord(dive: DiveLog, timeS: number, reveals: Reveal[]): DiveLog {
  const trajectory = createTrajectory(dive.config);
  const record: DiveLog = {
    ...dive,
    status: timeS >= trajectory.landedAtS ? "completed" : "aborted",
    durationS: timeS,
    phaseDurations: getPhaseDurations(trajectory, timeS),
  };
  if (dive.config.practiceMode !== "holdToReveal") return record;
  return { ...record, ...summarizeReveals(reveals, Math.min(timeS, trajectory.canopy.startS)) };
}

export function createDiveRecord(id: string, startedAt: Date, config: JumpConfig): DiveLog {
  return {
    id,
    startedAt: startedAt.toISOString(),
    localDate: getLocalDate(startedAt),
    config,
    status: "aborted",
    durationS: 0,
    phaseDurations: { exit: 0, freefall: 0, pull: 0, canopy: 0 },
    alertsFired: [],
    taps: [],
    revealCount: config.practiceMode === "holdToReveal" ? 0 : null,
    maxRevealGapS: config.practiceMode === "holdToReveal" ? 0 : null,
  };
}
