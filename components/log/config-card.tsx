import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/src/features/settings/use-format";
import type { JumpConfig } from "@/src/types/jump";

/** Lists a dive's setup. The alert altitudes are in AlertList. */
export function ConfigCard({ config }: { config: JumpConfig }): ReactElement {
  const { t } = useTranslation();
  const { formatAltitudeWithUnit, formatRate, rateSymbol } = useFormat();
  const rows = [
    [t("setup.exitAltitude"), formatAltitudeWithUnit(config.exitAltFt)],
    [t("setup.bodyPosition"), t(`positions.${config.position}`)],
    [t("setup.openingAltitude"), formatAltitudeWithUnit(config.openingFt)],
    [t("setup.descentRate"), `${formatRate(config.canopyRateFps)}\u00A0${rateSymbol}`],
    [t("setup.practiceMode"), t(`modes.${config.practiceMode}`)],
    [t("setup.surprise"), t(config.surprise ? "common.on" : "common.off")],
  ];

  return (
    <Card className="gap-2.5">
      {rows.map(([label, value]) => (
        <View key={label} accessible className="flex-row flex-wrap justify-between gap-x-3">
          <Text color="muted-foreground">{label}</Text>
          <Text variant="strong">{value}</Text>
        </View>
      ))}
    </Card>
  );
}
