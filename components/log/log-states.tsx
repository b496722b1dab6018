import CircleAlert from "lucide-react-native/icons/circle-alert";
import NotebookText from "lucide-react-native/icons/notebook-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";

export function LogSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("log.loading")} className="gap-3">
      <View className="h-44 rounded-card bg-muted" />
      <View className="h-4 w-20 rounded-full bg-muted" />
      <View className="h-[88px] rounded-card bg-muted" />
      <View className="h-[88px] rounded-card bg-muted" />
    </View>
  );
}

export function EmptyLog({ onOpenSetup }: { onOpenSetup(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState glyph={NotebookText} title={t("log.empty")}>
      <Button label={t("log.goToSetup")} variant="outline" onPress={onOpenSetup} />
    </EmptyState>
  );
}

export function LogReadFailure({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      glyph={CircleAlert}
      color="destructive"
      title={t("log.readFailedTitle")}
      body={t("log.readFailedBody")}
    >
      <Button label={t("common.retry")} variant="outline" onPress={onRetry} />
    </EmptyState>
  );
}
