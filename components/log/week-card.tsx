import CalendarCheck from "lucide-react-native/icons/calendar-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { CardHeader } from "@/components/ui/card-header";
import { NumericText } from "@/components/ui/numeric-text";
import { Text } from "@/components/ui/text";
import { formatLocalDate } from "@/lib/format-date";
import { formatNumber } from "@/lib/format-number";
import type { LogOverview } from "@/src/features/log/log.store";
import { useSettings } from "@/src/features/stores/stores-context";

/** A day with this many dives fills its bar even when no other day has more. */
const MIN_FULL_BAR_COUNT = 3;

export function WeekCard({
  overview: { week, practisedDayCount, today },
}: {
  overview: LogOverview;
}): ReactElement {
  const { t } = useTranslation();
  const language = useSettings((settings) => settings.language);
  const weekCount = week.reduce((sum, day) => sum + day.diveCount, 0);
  const fullBarCount = Math.max(MIN_FULL_BAR_COUNT, ...week.map((day) => day.diveCount));

  return (
    <Card className="gap-2">
      <CardHeader
        glyph={CalendarCheck}
        title={t("log.thisWeek", { count: weekCount, value: formatNumber(weekCount, language) })}
        subtitle={t("log.daysPractised", { value: formatNumber(practisedDayCount, language) })}
      />
      <View className="flex-row gap-2">
        {week.map(({ localDate, diveCount }) => {
          const isToday = localDate === today;
          const weekday = formatLocalDate(localDate, language, "weekday");
          return (
            <View
              key={localDate}
              accessible
              aria-label={`${weekday}: ${diveCount}`}
              className="flex-1 items-center gap-1"
            >
              <NumericText fontSize={13} maxFontSizeMultiplier={1.3}>
                {diveCount || "\u00A0"}
              </NumericText>
              <View className="h-[52px] justify-end self-stretch overflow-hidden rounded-lg bg-muted">
                <View
                  className={isToday ? "rounded-lg bg-primary" : "rounded-lg bg-primary/55"}
                  style={{ height: `${(100 * diveCount) / fullBarCount}%` }}
                />
              </View>
              <Text
                variant="small"
                color={isToday ? "primary" : "muted-foreground"}
                className={isToday ? "underline" : undefined}
                maxFontSizeMultiplier={1.2}
              >
                {weekday}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
