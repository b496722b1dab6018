import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, type DerivedValue } from "react-native-reanimated";

import { NumericText } from "@/components/ui/numeric-text";
import { formatNumber } from "@/lib/format-number";
import { convertFromFeet } from "@/lib/units";
import { useFormat } from "@/src/features/settings/use-format";

import { DIAL_SCALES } from "./dial-geometry";

type Props = { altFt: DerivedValue<number>; revolutionCount: number; dialSize: number };

/** Shows what to add to the needle's reading while the altitude is `revolutionCount` turns up. */
export function RevolutionBadge({ altFt, revolutionCount, dialSize }: Props): ReactElement {
  const { unit, language } = useFormat();
  const { revolution } = DIAL_SCALES[unit];
  const visibilityStyle = useAnimatedStyle(() => {
    "worklet";
    const currentCount = Math.floor(Math.round(convertFromFeet(altFt.get(), unit)) / revolution);
    return { opacity: currentCount === revolutionCount ? 1 : 0 };
  });

  return (
    <Animated.View
      testID={`revolution-badge-${revolutionCount}`}
      style={[{ position: "absolute", right: "53%", bottom: "57.5%" }, visibilityStyle]}
    >
      <View className="rounded-md bg-dial-marking px-1.5 py-0.5">
        <NumericText fontSize={dialSize * 0.042} color="dial-face" maxFontSizeMultiplier={1}>
          {`+${formatNumber(revolution * revolutionCount, language)}`}
        </NumericText>
      </View>
    </Animated.View>
  );
}
