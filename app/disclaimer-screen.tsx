import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DisclaimerContent } from "@/components/disclaimer/disclaimer-content";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { useAppStores } from "@/src/features/stores/stores-context";

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation();
  const { services, settings } = useAppStores();

  function acceptDisclaimer(): void {
    settings
      .getState()
      .updateSettings({ disclaimerAcceptedAt: services.getCurrentTime().toISOString() });
  }

  return (
    <Screen>
      <DisclaimerContent />
      <Button label={t("disclaimer.accept")} className="mx-6 mt-2" onPress={acceptDisclaimer} />
    </Screen>
  );
}
