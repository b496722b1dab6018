import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PhaseStrip } from "@/components/report/phase-strip";
import { Card } from "@/components/ui/card";
import { Statistic } from "@/components/ui/statistic";
import { useFormat } from "@/src/features/settings/use-format";
import { PHASE_COLORS } from "@/src/theme/tokens";
import type { DiveLog } from "@/src/types/dive-log";
import { FLIGHT_PHASES } from "@/src/types/jump";

export function PhasesCard({ dive }: { dive: DiveLog }): ReactElement {
  const { t } = useTranslation();
  const { formatClock } = useFormat();
  return (
    <Card className="gap-3">
      <PhaseStrip dive={dive} />
      <View className="flex-row flex-wrap justify-between gap-x-2.5 gap-y-2">
        {FLIGHT_PHASES.map((phase) => (
          <Statistic
            key={phase}
            label={t(`phases.${phase}`)}
            labelColor={PHASE_COLORS[phase]}
            value={formatClock(dive.phaseDurations[phase])}
          />
        ))}
      </View>
    </Card>
  );
}
