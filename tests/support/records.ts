import { advanceDiveRecord, createDiveRecord } from "@/src/features/dive/dive-record";
import type { Reveal } from "@/src/features/drills/reveals";
import { DEFAULT_CONFIG } from "@/src/features/setup/default-config";
import { listAlerts } from "@/src/features/simulation/alert-crossing";
import {
  createTrajectory,
  getAltitudeFt,
  getCrossingTimeS,
} from "@/src/features/simulation/trajectory";
import type { JumpConfig, TapKind } from "@/src/types/jump";

/** A Saturday, in the time zone of the test process. */
export const NOW = new Date(2027, 0, 9, 12, 0);

export function createConfig(overrides: Partial<JumpConfig> = {}): JumpConfig {
  return { ...DEFAULT_CONFIG, ...overrides };
}

type DiveOptions = {
  startedAt?: Date;
  config?: Partial<JumpConfig>;
  abortedAtS?: number;
  /** Seconds after the crossing of each tapped alert. */
  tapErrorsS?: Partial<Record<TapKind, number>>;
  reveals?: Reveal[];
};

let nextId = 1;

/** Returns the log row of a dive that was flown to the ground, or until `abortedAtS`. */
export function createDive(options: DiveOptions = {}) {
  const config = createConfig(options.config);
  const trajectory = createTrajectory(config);
  const endS = options.abortedAtS ?? trajectory.landedAtS;
  const alertsFired = listAlerts(config)
    .map((alert) => ({ ...alert, atS: getCrossingTimeS(trajectory, alert.altFt) }))
    .filter(({ atS }) => atS <= endS);
  const taps = Object.entries(options.tapErrorsS ?? {}).map(([kind, errorS]) => {
    const atS = getCrossingTimeS(trajectory, config[`${kind as TapKind}Ft`]) + errorS;
    return { kind: kind as TapKind, atS, altFt: Math.round(getAltitudeFt(trajectory, atS)) };
  });
  const record = createDiveRecord(`dive-${nextId++}`, options.startedAt ?? NOW, config);
  return advanceDiveRecord({ ...record, alertsFired, taps }, endS, options.reveals ?? []);
}

export function createProfile(name: string, config: Partial<JumpConfig> = {}, lastUsedAt = NOW) {
  const timestamp = lastUsedAt.toISOString();
  return {
    id: `profile-${nextId++}`,
    name,
    config: createConfig(config),
    createdAt: timestamp,
    lastUsedAt: timestamp,
  };
}

export function subtractHours(hourCount: number): Date {
  return new Date(NOW.getTime() - hourCount * 3_600_000);
}

/** Alerts at 7.7, 11.1, 30.3 and 43.6 s; Pull at 13.4 s, Canopy at 17.4 s, Landed at 70.3 s. */
export const SHORT_JUMP = {
  exitAltFt: 4000,
  breakoffFt: 3000,
  pullFt: 2400,
  hardDeckFt: 1200,
  canopyCheckFt: 800,
  openingFt: 2000,
  canopyRateFps: 30,
};
