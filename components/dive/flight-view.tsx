import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Dial } from "@/components/dial/dial";
import { DialCover } from "@/components/drills/dial-cover";
import { TapButtons } from "@/components/drills/tap-buttons";
import type { DiveClock } from "@/src/features/dive/use-dive-clock";
import { isDrill } from "@/src/features/drills/scoring";
import { listAlerts } from "@/src/features/simulation/alert-crossing";
import type { JumpConfig } from "@/src/types/jump";

import { AlertLabels } from "./alert-labels";
import { AltitudeReadout } from "./altitude-readout";
import { DiveToolbar } from "./dive-toolbar";
import { InterruptionDialog } from "./interruption-dialog";
import { PhaseWord } from "./phase-word";
import { PlaybackStatus } from "./playback-status";
import { useFlightLayout } from "./use-flight-layout";

type Props = { config: JumpConfig; clock: DiveClock };

/** The Dive screen from Start until Landed. */
export function FlightView({ config, clock: { timeS, altFt } }: Props): ReactElement {
  const { phaseHeight, dialSize, panelHeight } = useFlightLayout();
  const isGuided = !isDrill(config);
  useKeepAwake("dive", { suppressDeactivateWarnings: true });

  return (
    <View className="flex-1 px-4">
      <DiveToolbar timeS={timeS} isTimeVisible={isGuided} />
      <PhaseWord height={phaseHeight} />
      <View className="self-center">
        <Dial altFt={altFt} size={dialSize} markers={isGuided ? listAlerts(config) : undefined} />
        {config.practiceMode === "holdToReveal" && <DialCover timeS={timeS} dialSize={dialSize} />}
      </View>
      {isGuided && <AltitudeReadout config={config} altFt={altFt} height={panelHeight} />}
      <View
        className={isGuided ? "flex-1 justify-end gap-1 pt-1" : "flex-1 justify-end gap-1 py-2"}
      >
        <AlertLabels />
        <PlaybackStatus />
      </View>
      {!isGuided && <TapButtons timeS={timeS} height={panelHeight} />}
      <InterruptionDialog timeS={timeS} />
    </View>
  );
}
