import { useEffect, type ReactElement } from "react";
import { AppState } from "react-native";

import { RootToastHost } from "@/components/notices/toast-host";
import { OverlayHost } from "@/components/ui/overlay-host";
import { ThemeProvider } from "@/components/ui/theme-provider";
import { useAppStores, useSettings } from "@/src/features/stores/stores-context";

import { RootNavigator } from "./root-navigator";

/** The app once its stores are loaded. */
export function AppShell(): ReactElement {
  const { alertPlayer } = useAppStores();
  const theme = useSettings((settings) => settings.theme);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status !== "active") alertPlayer.stopAlerts();
    });
    return () => subscription.remove();
  }, [alertPlayer]);

  return (
    <ThemeProvider preference={theme}>
      <OverlayHost>
        <RootNavigator />
      </OverlayHost>
      <RootToastHost />
    </ThemeProvider>
  );
}
