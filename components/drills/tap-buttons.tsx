import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { TouchDownButton } from "@/components/dive/touch-down-button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useDive } from "@/src/features/stores/stores-context";
import { useColors } from "@/src/theme/theme-context";
import { ALERT_COLORS } from "@/src/theme/tokens";
import { TAP_KINDS, type TapKind } from "@/src/types/jump";

function TapButton({ kind, timeS }: { kind: TapKind; timeS: SharedValue<number> }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const recordTap = useDive((state) => state.recordTap);
  const isTapped = useDive((state) => state.dive?.taps.some((tap) => tap.kind === kind) ?? false);
  const label = t(`drills.buttons.${kind}`);
  const color = ALERT_COLORS[kind];

  return (
    <TouchDownButton
      label={label}
      gestureId={`tap-${kind}`}
      timeS={timeS}
      isDisabled={isTapped}
      onTouchDown={(touchTimeS) => recordTap(kind, touchTimeS)}
      style={{ flex: 1 }}
    >
      <View
        className="flex-1 items-center justify-center gap-1 rounded-[28px] border-2"
        style={{ borderColor: colors[color], backgroundColor: colors[isTapped ? "card" : color] }}
      >
        {isTapped && <Icon glyph={Check} color={color} size={24} />}
        <Text
          variant="button"
          color={isTapped ? color : "primary-foreground"}
          maxFontSizeMultiplier={1}
          className="text-[24px] leading-[30px]"
        >
          {label}
        </Text>
      </View>
    </TouchDownButton>
  );
}

export function TapButtons({
  timeS,
  height,
}: {
  timeS: SharedValue<number>;
  height: number;
}): ReactElement {
  return (
    <View className="flex-row gap-3" style={{ height }}>
      {TAP_KINDS.map((kind) => (
        <TapButton key={kind} kind={kind} timeS={timeS} />
      ))}
    </View>
  );
}
