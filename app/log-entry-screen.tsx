import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { DebriefCard } from "@/components/drills/debrief-card";
import { ConfigCard } from "@/components/log/config-card";
import { PhasesCard } from "@/components/log/phases-card";
import { BackHeader } from "@/components/navigation/back-header";
import { AlertList } from "@/components/report/alert-list";
import { DiveOverview } from "@/components/report/dive-overview";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DeleteDialog } from "@/components/ui/delete-dialog";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { formatTimeOfDay } from "@/lib/format-date";
import { getLocalDate } from "@/lib/local-date";
import { isDrill } from "@/src/features/drills/scoring";
import { useFormat } from "@/src/features/settings/use-format";
import { useAppStores } from "@/src/features/stores/stores-context";
import type { RootScreenProps } from "@/src/types/routes";

export function LogEntryScreen({ navigation, route }: RootScreenProps<"LogEntry">): ReactElement {
  const { dive } = route.params;
  const { t } = useTranslation();
  const { services, log, settings } = useAppStores();
  const { formatDay } = useFormat();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const day = formatDay(dive.localDate, getLocalDate(services.getCurrentTime()));

  async function deleteEntry(): Promise<void> {
    if (await log.getState().removeDive(dive.id)) navigation.goBack();
  }

  function loadConfig(): void {
    settings.getState().updateConfig(dive.config);
    navigation.popTo("Tabs", { screen: "Setup" });
  }

  return (
    <Screen>
      <BackHeader title={`${day}, ${formatTimeOfDay(new Date(dive.startedAt))}`}>
        <IconButton
          label={t("log.deleteEntry")}
          glyph={Trash}
          color="destructive"
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </BackHeader>
      <ScrollView contentContainerClassName="gap-3 px-4 pb-3">
        {isDrill(dive.config) && <DebriefCard dive={dive} />}
        <Card>
          <DiveOverview dive={dive} />
        </Card>
        <Section title={t("report.phases")}>
          <PhasesCard dive={dive} />
        </Section>
        <Section title={t("setup.alerts")}>
          <Card>
            <AlertList dive={dive} />
          </Card>
        </Section>
        <Section title={t("tabs.Setup")}>
          <ConfigCard config={dive.config} />
        </Section>
      </ScrollView>
      <Button
        label={t("log.useSetup")}
        variant="outline"
        className="mx-4 mt-2"
        onPress={loadConfig}
      />
      {isDeleteDialogOpen && (
        <DeleteDialog
          title={t("log.deleteTitle")}
          description={t("log.deleteBody")}
          onDelete={deleteEntry}
          onClose={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
