import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { SharedValue } from "react-native-reanimated";

import { AlertDialog } from "@/components/ui/alert-dialog";
import { useAppStores, useDive } from "@/src/features/stores/stores-context";

/** It has no onDismiss, because closing it without a choice would leave the dive frozen. */
export function InterruptionDialog({ timeS }: { timeS: SharedValue<number> }): ReactElement | null {
  const { t } = useTranslation();
  const { resumeDive, abortDive } = useAppStores().dive.getState();
  const isInterrupted = useDive((state) => state.pauseReason === "interruption");
  if (!isInterrupted) return null;

  return (
    <AlertDialog
      title={t("dive.interruptedTitle")}
      description={t("dive.interruptedBody")}
      confirmAction={{ label: t("dive.resume"), onPress: resumeDive }}
      cancelAction={{ label: t("dive.abort"), onPress: () => abortDive(timeS.get()) }}
    />
  );
}
