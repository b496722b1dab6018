import type { NoticesStore } from "@/src/features/notices/notices.store";
import type { AppServices } from "@/src/services/app-services";

/** Returns a function that shows the warning the first time it reads a system volume of 0. */
export function createVolumeCheck(
  services: AppServices,
  notices: NoticesStore,
): () => Promise<void> {
  let hasWarned = false;

  return async function checkVolume() {
    if (hasWarned) return;
    try {
      hasWarned = (await services.getSystemVolume()) === 0;
      if (hasWarned) notices.getState().showNotice("volumeZero", "warning");
    } catch (error) {
      console.warn("getSystemVolume failed", error);
    }
  };
}
