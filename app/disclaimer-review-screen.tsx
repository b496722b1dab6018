import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DisclaimerContent } from "@/components/disclaimer/disclaimer-content";
import { BackHeader } from "@/components/navigation/back-header";
import { Screen } from "@/components/ui/screen";

export function DisclaimerReviewScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <BackHeader title={t("settings.disclaimer")} />
      <DisclaimerContent />
    </Screen>
  );
}
