import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Statistic } from "@/components/ui/statistic";
import { useFormat } from "@/src/features/settings/use-format";
import type { DiveLog } from "@/src/types/dive-log";

import { AltitudeChart } from "./altitude-chart";
import { ChartLegend } from "./chart";

/** The headline figures of a dive above its altitude chart. */
export function DiveOverview({ dive }: { dive: DiveLog }): ReactElement {
  const { t } = useTranslation();
  const { formatAltitude, formatClock, unitSymbol } = useFormat();
  const { exit, freefall, pull } = dive.phaseDurations;

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        <Statistic
          label={t("report.exit")}
          value={formatAltitude(dive.config.exitAltFt)}
          unitSymbol={unitSymbol}
        />
        {pull > 0 && (
          <Statistic label={t("report.openingAt")} value={formatClock(exit + freefall)} />
        )}
        <Statistic
          label={t(dive.status === "completed" ? "report.exitToGround" : "report.abortedAt")}
          value={formatClock(dive.durationS)}
        />
      </View>
      <AltitudeChart dive={dive} />
      {dive.taps.length > 0 && (
        <ChartLegend color="muted-foreground" label={t("report.chartTap")} />
      )}
    </View>
  );
}
