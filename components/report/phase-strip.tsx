import type { ReactElement } from "react";
import { View } from "react-native";

import { createTrajectory } from "@/src/features/simulation/trajectory";
import { useColors } from "@/src/theme/theme-context";
import { PHASE_COLORS, type ColorToken } from "@/src/theme/tokens";
import type { DiveLog } from "@/src/types/dive-log";
import { FLIGHT_PHASES } from "@/src/types/jump";

const MIN_SEGMENT_WIDTH = 6;

type Segment = { name: string; durationS: number; color: ColorToken };

/** One segment per flown phase, and a grey one for the part that an aborted dive did not fly. */
export function PhaseStrip({ dive }: { dive: DiveLog }): ReactElement {
  const colors = useColors();
  const segments = FLIGHT_PHASES.map((phase): Segment => ({
    name: phase,
    durationS: dive.phaseDurations[phase],
    color: PHASE_COLORS[phase],
  }));
  if (dive.status === "aborted") {
    const durationS = createTrajectory(dive.config).landedAtS - dive.durationS;
    segments.push({ name: "remainder", durationS, color: "border" });
  }

  return (
    <View aria-hidden className="h-2 flex-row gap-0.5">
      {segments
        .filter(({ durationS }) => durationS > 0)
        .map(({ name, durationS, color }) => (
          <View
            key={name}
            testID={`phase-strip-${name}`}
            className="rounded-full"
            style={{
              flexGrow: durationS,
              flexBasis: MIN_SEGMENT_WIDTH,
              backgroundColor: colors[color],
            }}
          />
        ))}
    </View>
  );
}
