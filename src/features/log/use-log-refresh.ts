import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { AppState } from "react-native";

import { useLog } from "@/src/features/stores/stores-context";

/** Reads the log when the calling screen gains focus, and when the app returns to it. */
export function useLogRefresh(): void {
  const refreshLog = useLog((state) => state.refreshLog);

  useFocusEffect(
    useCallback(() => {
      void refreshLog();
      const subscription = AppState.addEventListener("change", (status) => {
        if (status === "active") void refreshLog();
      });
      return () => subscription.remove();
    }, [refreshLog]),
  );
}
