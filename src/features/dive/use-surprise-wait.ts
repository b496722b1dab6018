import { useEffect } from "react";

import { useAppStores, useDive } from "@/src/features/stores/stores-context";

const MIN_DELAY_MS = 3000;
const MAX_DELAY_MS = 30_000;

/** Ends the "waiting" phase after a random delay, which is drawn again after each pause. */
export function useSurpriseWait(): void {
  const { services, dive } = useAppStores();
  const isWaiting = useDive((state) => state.phase === "waiting" && state.pauseReason === null);

  useEffect(() => {
    if (!isWaiting) return;
    const delayMs = MIN_DELAY_MS + services.getRandomFraction() * (MAX_DELAY_MS - MIN_DELAY_MS);
    const timer = setTimeout(() => dive.getState().enterPhase("exit"), delayMs);
    return () => clearTimeout(timer);
  }, [dive, isWaiting, services]);
}
