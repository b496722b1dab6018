import type { Settings } from "@/src/types/settings";

const MIN_DIVE_COUNT = 3;
const MIN_INTERVAL_MS = 5 * 60_000;

type InterstitialCounters = Pick<Settings, "divesSinceInterstitial" | "lastInterstitialAt">;

export function isInterstitialDue(counters: InterstitialCounters, now: Date): boolean {
  if (counters.divesSinceInterstitial < MIN_DIVE_COUNT) return false;
  if (counters.lastInterstitialAt === null) return true;
  const elapsedMs = now.getTime() - Date.parse(counters.lastInterstitialAt);
  // elapsedMs is negative when the device clock was set back, which must not block ads.
  return elapsedMs < 0 || elapsedMs >= MIN_INTERVAL_MS;
}
