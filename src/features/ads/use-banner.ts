import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState, type ComponentType } from "react";

import { useAppStores, useSettings } from "@/src/features/stores/stores-context";
import type { TabName } from "@/src/types/routes";

/** Passes the consent to the provider, and loads the banner of `screen` while the tabs are focused. */
export function useBanner(screen: TabName): { Banner: ComponentType | null } {
  const { ads } = useAppStores();
  const adConsent = useSettings((settings) => settings.adConsent);
  const [result, setResult] = useState<{ Banner: ComponentType | null }>({ Banner: null });

  useEffect(() => ads.applyConsent(adConsent), [ads, adConsent]);

  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      void ads.loadBanner(screen, controller.signal).then((Banner) => {
        if (!controller.signal.aborted) setResult({ Banner });
      });
      return () => controller.abort();
    }, [ads, screen]),
  );

  // The tabs stay mounted under other routes, where a mounted banner could refresh itself.
  useFocusEffect(useCallback(() => () => setResult({ Banner: null }), []));

  return result;
}
