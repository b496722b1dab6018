import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { PhaseStrip } from "@/components/report/phase-strip";
import { POSITION_PICTOGRAMS } from "@/components/setup/position-pictograms";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { NumericText } from "@/components/ui/numeric-text";
import { Text } from "@/components/ui/text";
import { formatTimeOfDay } from "@/lib/format-date";
import { useFormat } from "@/src/features/settings/use-format";
import type { DiveLog } from "@/src/types/dive-log";

export function DiveRow({
  dive,
  onOpen,
}: {
  dive: DiveLog;
  onOpen(dive: DiveLog): void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAltitude, formatClock, unitSymbol } = useFormat();
  const { exitAltFt, position, practiceMode } = dive.config;
  const isAborted = dive.status === "aborted";
  const details = [
    t(`positions.${position}`),
    t(`modes.${practiceMode}`),
    formatTimeOfDay(new Date(dive.startedAt)),
  ];

  return (
    <Pressable role="button" className="active:opacity-70" onPress={() => onOpen(dive)}>
      <Card className="gap-2.5 p-3">
        <View className="flex-row items-center gap-3">
          <IconTile
            glyph={POSITION_PICTOGRAMS[position]}
            glyphSize={32}
            color={isAborted ? "muted-foreground" : "primary"}
          />
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center gap-x-2">
              <NumericText fontSize={21} unitSymbol={unitSymbol} className="grow">
                {formatAltitude(exitAltFt)}
              </NumericText>
              {isAborted && (
                <View className="rounded-full bg-muted px-2 py-0.5">
                  <Text variant="small" color="muted-foreground">
                    {t("log.aborted")}
                  </Text>
                </View>
              )}
              <NumericText fontSize={21}>{formatClock(dive.durationS)}</NumericText>
            </View>
            <Text variant="caption" color="muted-foreground">
              {details.join(" · ")}
            </Text>
          </View>
          <View className="-ml-1.5">
            <Icon glyph={ChevronRight} color="muted-foreground" size={18} />
          </View>
        </View>
        <PhaseStrip dive={dive} />
      </Card>
    </Pressable>
  );
}
