import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ColorDot } from "@/components/ui/color-dot";
import { NumericText } from "@/components/ui/numeric-text";
import { Text } from "@/components/ui/text";
import type { TapError, TapScore } from "@/src/features/drills/scoring";
import { useFormat } from "@/src/features/settings/use-format";
import { useColors } from "@/src/theme/theme-context";
import { ALERT_COLORS, type ColorToken } from "@/src/theme/tokens";

/** The timing error at either end of the scale. */
const SCALE_LIMIT_S = 3;

/** Early is left of the centre mark, and late is right of it. */
function ErrorScale({ errorS, color }: { errorS: number; color: ColorToken }): ReactElement {
  const colors = useColors();
  const ratio = Math.min(Math.max(errorS / SCALE_LIMIT_S, -1), 1);
  return (
    <View className="h-5 justify-center">
      <View className="h-2 rounded-full bg-muted" />
      <View className="absolute h-4 w-0.5 self-center rounded-full bg-muted-foreground" />
      <View
        className="absolute -ml-1.5 size-3 rotate-45 rounded-sm"
        style={{ left: `${50 + ratio * 47}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}

function ErrorText({ errorFt, errorS }: TapError): ReactElement {
  const { t } = useTranslation();
  const { formatAltitude, formatAltitudeWithUnit, formatSeconds } = useFormat();
  const distance = formatAltitudeWithUnit(Math.abs(errorFt));
  const time = formatSeconds(Math.abs(errorS));
  const altitudeText =
    formatAltitude(Math.abs(errorFt)) === "0"
      ? t("drills.exactAltitude")
      : t(errorFt > 0 ? "drills.high" : "drills.low", { distance });
  const timeText =
    time === formatSeconds(0)
      ? t("drills.exactTime")
      : t(errorS > 0 ? "drills.late" : "drills.early", { time });
  return <Text variant="caption" color="muted-foreground">{`${altitudeText} · ${timeText}`}</Text>;
}

export function TapResult({ score }: { score: TapScore }): ReactElement {
  const { t } = useTranslation();
  const { formatAltitude, formatAltitudeWithUnit, unitSymbol } = useFormat();
  const color = ALERT_COLORS[score.kind];

  return (
    <View accessible className="gap-1">
      <View className="flex-row items-center gap-2">
        <ColorDot color={color} />
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant="strong" maxFontSizeMultiplier={1.5}>
            {t(`alerts.${score.kind}`)}
          </Text>
          <Text variant="caption" color="muted-foreground" maxFontSizeMultiplier={1.5}>
            {t("drills.target", { altitude: formatAltitudeWithUnit(score.targetFt) })}
          </Text>
        </View>
        {score.outcome === "tapped" ? (
          <NumericText fontSize={22} unitSymbol={unitSymbol} maxFontSizeMultiplier={1.5}>
            {formatAltitude(score.altFt)}
          </NumericText>
        ) : (
          <Text variant="strong" color="muted-foreground" maxFontSizeMultiplier={1.5}>
            {t(`drills.${score.outcome}`)}
          </Text>
        )}
      </View>
      {score.outcome === "tapped" && (
        <>
          <ErrorScale errorS={score.errorS} color={color} />
          <ErrorText {...score} />
        </>
      )}
    </View>
  );
}
