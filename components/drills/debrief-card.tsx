import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Divider } from "@/components/ui/card";
import { Statistic } from "@/components/ui/statistic";
import { Text } from "@/components/ui/text";
import { scoreTaps } from "@/src/features/drills/scoring";
import { useFormat } from "@/src/features/settings/use-format";
import type { DiveLog } from "@/src/types/dive-log";

import { TapResult } from "./tap-result";

export function DebriefCard({ dive }: { dive: DiveLog }): ReactElement {
  const { t } = useTranslation();
  const { formatSeconds } = useFormat();
  const { revealCount, maxRevealGapS } = dive;

  return (
    <Card className="gap-4">
      <Text role="heading" variant="section">
        {t("drills.yourTaps")}
      </Text>
      {scoreTaps(dive).map((score) => (
        <TapResult key={score.kind} score={score} />
      ))}
      {revealCount !== null && maxRevealGapS !== null && (
        <>
          <Divider />
          <View className="flex-row flex-wrap gap-x-8 gap-y-2">
            <Statistic label={t("drills.glances")} value={String(revealCount)} />
            <Statistic label={t("drills.longestGap")} value={formatSeconds(maxRevealGapS)} />
          </View>
        </>
      )}
    </Card>
  );
}
