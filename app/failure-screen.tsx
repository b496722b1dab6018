import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { ThemeProvider } from "@/components/ui/theme-provider";
import type { Translation } from "@/src/i18n/translation";

type Props = { reason: keyof Translation["failures"]; onRetry(): void };

/** It uses no store, so that it works when the stores cannot be loaded. */
export function FailureScreen({ reason, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ThemeProvider preference="system">
      <Screen>
        <ScrollView contentContainerClassName="grow">
          <EmptyState
            glyph={TriangleAlert}
            color="destructive"
            title={t(`failures.${reason}.title`)}
            body={t(`failures.${reason}.body`)}
          />
        </ScrollView>
        <Button label={t(`failures.${reason}.action`)} className="mx-6 mt-2" onPress={onRetry} />
      </Screen>
    </ThemeProvider>
  );
}
