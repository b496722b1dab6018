import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { NumericText } from "@/components/ui/numeric-text";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/src/features/settings/use-format";
import { useAppStores, useDive } from "@/src/features/stores/stores-context";

import { TouchDownButton } from "./touch-down-button";

function ElapsedTime(): ReactElement {
  const { t } = useTranslation();
  const duration = useFormat().formatClock(useDive((state) => state.elapsedS));
  return (
    <NumericText
      fontSize={26}
      maxFontSizeMultiplier={1}
      aria-label={t("dive.elapsed", { duration })}
    >
      {duration}
    </NumericText>
  );
}

function PauseButton({ timeS }: { timeS: SharedValue<number> }): ReactElement {
  const { t } = useTranslation();
  const { dive } = useAppStores();
  const isPaused = useDive((state) => state.pauseReason === "user");

  // It reads the store, not isPaused: the gesture receives a new callback only after a delay.
  function togglePause(touchTimeS: number): void {
    const { pauseReason, pauseDive, resumeDive } = dive.getState();
    if (pauseReason === "user") resumeDive();
    else pauseDive("user", touchTimeS);
  }

  return (
    <TouchDownButton
      label={t(isPaused ? "dive.resume" : "dive.pause")}
      gestureId="pause"
      timeS={timeS}
      onTouchDown={togglePause}
      // The target keeps its width, so it is still under the finger when Resume turns into Pause.
      style={{ minWidth: 112, alignItems: "flex-end" }}
    >
      {isPaused ? (
        <View className="h-11 flex-row items-center gap-1.5 rounded-full bg-primary px-4">
          <Icon glyph={Play} size={16} color="primary-foreground" />
          <Text variant="strong" color="primary-foreground" maxFontSizeMultiplier={1}>
            {t("dive.resume")}
          </Text>
        </View>
      ) : (
        <View className="size-11 items-center justify-center rounded-full border border-border bg-card">
          <Icon glyph={Pause} size={18} />
        </View>
      )}
    </TouchDownButton>
  );
}

type Props = { timeS: SharedValue<number>; isTimeVisible: boolean };

export function DiveToolbar({ timeS, isTimeVisible }: Props): ReactElement {
  const { t } = useTranslation();
  const abortDive = useDive((state) => state.abortDive);

  return (
    <View className="h-11 flex-row items-center">
      <View className="flex-1 items-start">
        <Button
          label={t("dive.stop")}
          glyph={Square}
          variant="outline"
          size="small"
          contentColor="destructive"
          onPress={() => abortDive(timeS.get())}
        />
      </View>
      {isTimeVisible && <ElapsedTime />}
      <View className="flex-1 items-end">
        <PauseButton timeS={timeS} />
      </View>
    </View>
  );
}
