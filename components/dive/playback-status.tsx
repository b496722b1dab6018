import FastForward from "lucide-react-native/icons/fast-forward";
import Pause from "lucide-react-native/icons/pause";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { FAST_FORWARD_SCALE } from "@/src/features/dive/use-dive-clock";
import { useDive } from "@/src/features/stores/stores-context";

/** Says that the dive is paused or, under canopy, offers fast-forward. */
export function PlaybackStatus(): ReactElement | null {
  const { t } = useTranslation();
  const isPaused = useDive((state) => state.pauseReason === "user");
  const isUnderCanopy = useDive((state) => state.phase === "canopy");
  const isFastForward = useDive((state) => state.isFastForward);
  const toggleFastForward = useDive((state) => state.toggleFastForward);
  useAnnouncement(isPaused ? t("dive.paused") : null);

  if (isPaused) {
    return (
      <View className="h-[52px] flex-row items-center justify-center gap-2 rounded-full bg-muted">
        <Icon glyph={Pause} size={18} color="muted-foreground" />
        <Text variant="button" color="muted-foreground" maxFontSizeMultiplier={1.5}>
          {t("dive.paused")}
        </Text>
      </View>
    );
  }
  if (!isUnderCanopy) return null;
  return (
    <Button
      label={t(isFastForward ? "dive.fastForwardOn" : "dive.fastForward", {
        scale: FAST_FORWARD_SCALE,
      })}
      glyph={FastForward}
      variant={isFastForward ? "primary" : "outline"}
      onPress={toggleFastForward}
    />
  );
}
