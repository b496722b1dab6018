import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { isFlightPhase } from "@/src/features/dive/dive-state";
import { useDive } from "@/src/features/stores/stores-context";
import { PHASE_COLORS } from "@/src/theme/tokens";

export function PhaseWord({ height }: { height: number }): ReactElement {
  const { t } = useTranslation();
  const phase = useDive((state) => state.phase);
  const word = phase === "idle" || phase === "aborted" ? null : t(`phases.${phase}`);
  useAnnouncement(word);

  return (
    <View className="items-center justify-center" style={{ height }}>
      <Text
        role="heading"
        variant="display"
        color={isFlightPhase(phase) ? PHASE_COLORS[phase] : "muted-foreground"}
      >
        {word}
      </Text>
    </View>
  );
}
