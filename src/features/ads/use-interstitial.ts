import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useAppStores } from "@/src/features/stores/stores-context";

/** iOS cannot present an ad while the Dive modal is still animating out. */
const DIVE_DISMISSAL_MS = 500;

/** While the calling screen is focused, shows the interstitial that Done requested and preloads one. */
export function useInterstitial(): void {
  const { ads } = useAppStores();

  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      const isRequested = ads.takeInterstitialRequest();
      const timer = setTimeout(async () => {
        if (isRequested) await ads.showInterstitialIfDue(controller.signal);
        await ads.preloadInterstitial(controller.signal);
      }, DIVE_DISMISSAL_MS);
      return () => {
        controller.abort();
        clearTimeout(timer);
      };
    }, [ads]),
  );
}
