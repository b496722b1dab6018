import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { mergeClassNames } from "@/lib/class-names";

import { ListRow, type ListRowProps } from "./list-row";

const THUMB_TRAVEL = 18;

type Props = Pick<ListRowProps, "label" | "glyph" | "className"> & {
  isOn: boolean;
  onChange(isOn: boolean): void;
};

export function SwitchRow({ isOn, onChange, ...props }: Props): ReactElement {
  const thumbStyle = useAnimatedStyle(() => {
    "worklet";
    return { transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }] };
  });
  return (
    <ListRow role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} {...props}>
      <View
        className={mergeClassNames(
          "w-[46px] rounded-full p-[3px]",
          isOn ? "bg-primary" : "bg-muted-foreground/40",
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="size-[22px] rounded-full bg-white" />
        </Animated.View>
      </View>
    </ListRow>
  );
}
