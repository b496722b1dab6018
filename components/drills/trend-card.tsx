import Target from "lucide-react-native/icons/target";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Polyline } from "react-native-svg";

import { ChartFrame, ChartLegend, DiamondMarker, DotMarker } from "@/components/report/chart";
import { createAxis, createPlot } from "@/components/report/chart-scale";
import { Card } from "@/components/ui/card";
import { CardHeader } from "@/components/ui/card-header";
import { NumericText } from "@/components/ui/numeric-text";
import { Text } from "@/components/ui/text";
import type { TrendPoint } from "@/src/features/drills/scoring";
import { useFormat } from "@/src/features/settings/use-format";
import { useColors } from "@/src/theme/theme-context";

const MIN_POINT_COUNT = 2;
const CHART_HEIGHT = 116;
const ERROR_STEPS_S = [0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500];

export function TrendCard({ points }: { points: TrendPoint[] }): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatSeconds } = useFormat();
  const latestPoint = points.at(-1);
  if (!latestPoint || points.length < MIN_POINT_COUNT) return null;

  const errorsS = points.map((point) => point.meanAbsoluteErrorS);
  const errorAxis = createAxis(Math.max(...errorsS), ERROR_STEPS_S, 3);
  const plot = createPlot(points.length - 1, errorAxis.max, CHART_HEIGHT);
  const descriptions = points.map(({ meanAbsoluteErrorS, hasMiss }) =>
    hasMiss
      ? `${formatSeconds(meanAbsoluteErrorS)} (${t("drills.trendMiss")})`
      : formatSeconds(meanAbsoluteErrorS),
  );

  return (
    <Card className="gap-3">
      <CardHeader
        glyph={Target}
        title={t("drills.trendTitle")}
        subtitle={t("drills.trendBody", { drillCount: points.length })}
      />
      <ChartFrame
        label={t("drills.trendChart", { values: descriptions.join("; ") })}
        plot={plot}
        xLabels={[
          { value: 0, text: "1" },
          { value: points.length - 1, text: String(points.length) },
        ]}
        yLabels={errorAxis.ticks.map((value) => ({ value, text: formatSeconds(value) }))}
      >
        <Polyline
          points={errorsS
            .map((errorS, index) => `${plot.getX(index)},${plot.getY(errorS)}`)
            .join(" ")}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {points.map(({ diveId, meanAbsoluteErrorS, hasMiss }, index) => {
          const x = plot.getX(index);
          const y = plot.getY(meanAbsoluteErrorS);
          return hasMiss ? (
            <DiamondMarker key={diveId} x={x} y={y} color="warning" />
          ) : (
            <DotMarker key={diveId} x={x} y={y} radius={4} color="primary" />
          );
        })}
      </ChartFrame>
      <View className="flex-row flex-wrap items-center justify-between gap-x-4">
        <View accessible className="flex-row items-baseline gap-1.5">
          <Text variant="caption" color="muted-foreground">
            {t("drills.trendLatest")}
          </Text>
          <NumericText fontSize={18}>{formatSeconds(latestPoint.meanAbsoluteErrorS)}</NumericText>
        </View>
        {points.some((point) => point.hasMiss) && (
          <ChartLegend color="warning" label={t("drills.trendMiss")} />
        )}
      </View>
    </Card>
  );
}
