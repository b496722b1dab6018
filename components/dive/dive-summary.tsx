import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { StaticDial } from "@/components/dial/dial";
import { DebriefCard } from "@/components/drills/debrief-card";
import { AlertList } from "@/components/report/alert-list";
import { DiveOverview } from "@/components/report/dive-overview";
import { PhaseStrip } from "@/components/report/phase-strip";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { isDrill } from "@/src/features/drills/scoring";
import { useDive } from "@/src/features/stores/stores-context";

import { SaveStatus } from "./save-status";

export function DiveSummary({ onDone }: { onDone(): void }): ReactElement | null {
  const { t } = useTranslation();
  const dive = useDive((state) => state.dive);
  const startDive = useDive((state) => state.startDive);
  useAnnouncement(t("phases.landed"));
  if (!dive) return null;

  return (
    <Animated.View entering={FadeIn.duration(200)} style={{ flex: 1 }}>
      <ScrollView contentContainerClassName="gap-3 px-4 pb-3">
        <View className="flex-row items-center gap-4">
          <StaticDial altFt={0} size={108} />
          <View className="flex-1">
            <Text role="heading" variant="display" className="text-[38px] leading-[46px]">
              {t("phases.landed")}
            </Text>
            <SaveStatus />
          </View>
        </View>
        {isDrill(dive.config) && <DebriefCard dive={dive} />}
        <Card className="gap-3">
          <DiveOverview dive={dive} />
          <PhaseStrip dive={dive} />
          <AlertList dive={dive} />
        </Card>
      </ScrollView>
      <View className="flex-row gap-2 px-4 pt-2">
        <Button label={t("dive.done")} variant="outline" className="flex-1 px-2" onPress={onDone} />
        <Button
          label={t("dive.again")}
          glyph={RotateCcw}
          className="flex-1 px-2"
          onPress={() => startDive(dive.config)}
        />
      </View>
    </Animated.View>
  );
}
