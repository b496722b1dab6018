import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, type DerivedValue } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";

import { convertFromFeet } from "@/lib/units";
import { useColors } from "@/src/theme/theme-context";
import type { Unit } from "@/src/types/jump";

import { DIAL_SCALES, DIAL_VIEW_BOX, getAngleDeg, NEEDLE_PATH } from "./dial-geometry";

type Props = { altFt: DerivedValue<number>; unit: Unit; size: number };

export function DialNeedle({ altFt, unit, size }: Props): ReactElement {
  const colors = useColors();
  const scale = DIAL_SCALES[unit];
  const rotationStyle = useAnimatedStyle(() => {
    "worklet";
    return {
      transform: [{ rotate: `${getAngleDeg(convertFromFeet(altFt.get(), unit), scale)}deg` }],
    };
  });

  return (
    <Animated.View testID="dial-needle" style={[StyleSheet.absoluteFill, rotationStyle]}>
      <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
        {/* The outline separates the needle from the ticks and sectors under it. */}
        <Path
          d={NEEDLE_PATH}
          stroke={colors["dial-face"]}
          strokeWidth={1.6}
          strokeLinejoin="round"
        />
        <Circle r={8.4} fill={colors["dial-face"]} />
        <Path d={NEEDLE_PATH} fill={colors["dial-marking"]} />
        <Circle r={7.6} fill={colors["dial-marking"]} />
        <Circle r={2.4} fill={colors["dial-face"]} />
      </Svg>
    </Animated.View>
  );
}
