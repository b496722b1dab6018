import type { SqlConnection } from "@/src/database/connection";
import type { AlertKind } from "@/src/types/jump";

import type { AdProvider } from "./ad-provider";

export type TonePlayer = {
  /** Plays the tone of `kind` from its start and cuts off any other tone. */
  playTone(kind: AlertKind): Promise<void>;
  stopTones(): Promise<void>;
};

export type Haptics = {
  playImpact(): Promise<void>;
  playTick(): Promise<void>;
};

/** Everything that differs between the release, development and tests. */
export type AppServices = {
  openConnection(): Promise<SqlConnection>;
  adProvider: AdProvider;
  tonePlayer: TonePlayer;
  haptics: Haptics;
  isOnline(): Promise<boolean>;
  /** Resolves to the media volume, from 0 to 1. */
  getSystemVolume(): Promise<number>;
  /** Returns ISO 639 codes in the user's order of preference. */
  getDeviceLanguageCodes(): (string | null)[];
  getCurrentTime(): Date;
  createId(): string;
  /** Returns a uniform random number in [0, 1). */
  getRandomFraction(): number;
};
