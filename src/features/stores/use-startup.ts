import type { i18n as I18n } from "i18next";
import { useCallback, useEffect, useRef, useState } from "react";

import { initializeDatabase, type Database } from "@/src/database/database";
import { SchemaVersionError } from "@/src/database/migrations";
import type { AppServices } from "@/src/services/app-services";

import { createAppStores, type AppStores } from "./app-stores";

type StartupState =
  | { status: "loading" }
  | { status: "ready"; stores: AppStores }
  | { status: "failed"; reason: "database" | "newerSchema" };

/** Opens the database once and builds the stores from it. restartApp builds them again. */
export function useStartup(
  services: AppServices,
  i18n: I18n,
): { startup: StartupState; restartApp(): void } {
  const [startup, setStartup] = useState<StartupState>({ status: "loading" });
  const databaseRef = useRef<Database>(null);
  const restartApp = useCallback(() => setStartup({ status: "loading" }), []);

  useEffect(() => {
    if (startup.status !== "loading") return;

    async function loadStores(): Promise<AppStores> {
      const database =
        databaseRef.current ?? (await initializeDatabase(await services.openConnection()));
      databaseRef.current = database;
      const stores = await createAppStores(services, database, restartApp);
      await i18n.changeLanguage(stores.settings.getState().settings.language);
      stores.settings.subscribe(({ settings }) => {
        if (settings.language !== i18n.language) void i18n.changeLanguage(settings.language);
      });
      return stores;
    }

    loadStores().then(
      (stores) => setStartup({ status: "ready", stores }),
      (error) => {
        console.warn("Start-up failed", error);
        const reason = error instanceof SchemaVersionError ? "newerSchema" : "database";
        setStartup({ status: "failed", reason });
      },
    );
  }, [i18n, restartApp, services, startup.status]);

  return { startup, restartApp };
}
