import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ColorDot } from "@/components/ui/color-dot";
import { NumericText } from "@/components/ui/numeric-text";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/src/features/settings/use-format";
import { listAlerts } from "@/src/features/simulation/alert-crossing";
import { ALERT_COLORS } from "@/src/theme/tokens";
import type { DiveLog } from "@/src/types/dive-log";

/** Lists the four alerts with their altitudes and crossing times. */
export function AlertList({ dive }: { dive: DiveLog }): ReactElement {
  const { t } = useTranslation();
  const { formatAltitude, formatClock, unitSymbol } = useFormat();

  return (
    <View className="gap-2.5">
      {listAlerts(dive.config).map(({ kind, altFt }) => {
        const firedAlert = dive.alertsFired.find((alert) => alert.kind === kind);
        return (
          <View key={kind} accessible className="flex-row flex-wrap items-center gap-x-2">
            <View className="max-w-full grow flex-row items-center gap-2">
              <ColorDot color={ALERT_COLORS[kind]} />
              <Text className="shrink text-[14px]" maxFontSizeMultiplier={1.8}>
                {t(`alerts.${kind}`)}
              </Text>
            </View>
            <View className="ml-auto flex-row items-baseline gap-2">
              <NumericText fontSize={17} unitSymbol={unitSymbol}>
                {formatAltitude(altFt)}
              </NumericText>
              <NumericText
                fontSize={17}
                color="muted-foreground"
                className="min-w-12 text-right"
                aria-label={firedAlert ? undefined : t("drills.notReached")}
              >
                {firedAlert ? formatClock(firedAlert.atS, 1) : "–"}
              </NumericText>
            </View>
          </View>
        );
      })}
    </View>
  );
}
