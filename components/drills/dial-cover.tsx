import Eye from "lucide-react-native/icons/eye";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { DIAL_SIZE, FACE_RADIUS } from "@/components/dial/dial-geometry";
import { TouchDownButton } from "@/components/dive/touch-down-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { isRevealOpen } from "@/src/features/drills/reveals";
import { useAppStores, useDive } from "@/src/features/stores/stores-context";

type Props = { timeS: SharedValue<number>; dialSize: number };

/** Hides the dial's face until Canopy, except while it is held or the user has paused. */
export function DialCover({ timeS, dialSize }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { beginReveal, endReveal } = useAppStores().dive.getState();
  const isUnderCanopy = useDive((state) => state.phase === "canopy");
  const isRevealed = useDive(
    (state) => isRevealOpen(state.reveals) || state.pauseReason === "user",
  );
  if (isUnderCanopy) return null;

  const coverSize = ((FACE_RADIUS + 1) * 2 * dialSize) / DIAL_SIZE;
  return (
    <TouchDownButton
      label={t("drills.holdToLook")}
      gestureId="reveal"
      timeS={timeS}
      onTouchDown={beginReveal}
      onTouchUp={endReveal}
      onActivate={isRevealed ? endReveal : beginReveal}
      pressedOpacity={1}
      style={{ position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" }}
    >
      {/* The cover stays mounted, because removing the touched view would cancel the touch. */}
      <View
        testID="dial-cover"
        className="items-center justify-center gap-3 rounded-full bg-card px-8"
        style={{ width: coverSize, height: coverSize, opacity: isRevealed ? 0 : 1 }}
      >
        <IconTile glyph={Eye} size={64} />
        <Text variant="section" className="text-center">
          {t("drills.holdToLook")}
        </Text>
      </View>
    </TouchDownButton>
  );
}
