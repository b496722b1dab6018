import "@/global.css";

import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { StoresContext } from "@/src/features/stores/stores-context";
import { useStartup } from "@/src/features/stores/use-startup";
import { createI18n, selectLanguage } from "@/src/i18n/i18n";
import type { AppServices } from "@/src/services/app-services";
import { FONT_ASSETS } from "@/src/theme/fonts";

import { AppShell } from "./app-shell";
import { FailureScreen } from "./failure-screen";

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactElement {
  const [i18n] = useState(() => createI18n(selectLanguage(services.getDeviceLanguageCodes())));
  const { startup, restartApp } = useStartup(services, i18n);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const hasStarted = (areFontsLoaded || fontError !== null) && startup.status !== "loading";

  useEffect(() => {
    if (hasStarted) SplashScreen.hide();
  }, [hasStarted]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          {hasStarted && startup.status === "failed" && (
            <FailureScreen reason={startup.reason} onRetry={restartApp} />
          )}
          {hasStarted && startup.status === "ready" && (
            <ErrorBoundary fallback={<FailureScreen reason="unexpected" onRetry={restartApp} />}>
              <StoresContext value={startup.stores}>
                <AppShell />
              </StoresContext>
            </ErrorBoundary>
          )}
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
