import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { StaticDial } from "@/components/dial/dial";
import { Card } from "@/components/ui/card";
import { NumericText } from "@/components/ui/numeric-text";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/src/features/settings/use-format";
import { findViolatedRule } from "@/src/features/setup/validation";
import { createTrajectory } from "@/src/features/simulation/trajectory";
import { useConfig } from "@/src/features/stores/stores-context";

const MIN_WIDE_WIDTH = 385;

export function ExitCard(): ReactElement {
  const { t } = useTranslation();
  const { formatAltitude, formatClock, unitSymbol } = useFormat();
  const isWide = useWindowDimensions().width >= MIN_WIDE_WIDTH;
  const exitAltFt = useConfig((config) => config.exitAltFt);
  const durationS = useConfig((config) =>
    findViolatedRule(config, "openingFt") ? null : createTrajectory(config).landedAtS,
  );

  return (
    <Card className="flex-row items-center gap-1 pr-3">
      <View accessible className="flex-1">
        <Text variant="caption" color="muted-foreground" maxFontSizeMultiplier={1.3}>
          {t("setup.exitAltitude")}
        </Text>
        <NumericText fontSize={isWide ? 48 : 41} unitSymbol={unitSymbol} maxFontSizeMultiplier={1}>
          {formatAltitude(exitAltFt)}
        </NumericText>
        <Text variant="caption" color="muted-foreground" maxFontSizeMultiplier={1.3}>
          {t("setup.timeToGround", { duration: durationS === null ? "–" : formatClock(durationS) })}
        </Text>
      </View>
      <StaticDial altFt={exitAltFt} size={isWide ? 102 : 90} />
    </Card>
  );
}
