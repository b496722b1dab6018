import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from "react-native-reanimated";

import { useColors } from "@/src/theme/theme-context";
import type { ColorToken } from "@/src/theme/tokens";

import { StepButton } from "./step-button";
import { useGridControl, type GridControlProps } from "./use-grid-control";

const THUMB_SIZE = 24;
/** A touch within this distance of the thumb's centre grabs the thumb without moving it. */
const GRAB_RADIUS = 22;
const SETTLE_DURATION_MS = 80;

type Props = GridControlProps & { color: ColorToken; gestureId: string };

export function Slider({ color, gestureId, ...controlProps }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { label, value, grid } = controlProps;
  const { position, dragToValue, settleAtValue, stepValue, accessibilityProps } =
    useGridControl(controlProps);
  const travel = useSharedValue(0);
  const grabOffset = useSharedValue(0);

  const thumbLeft = useDerivedValue(() => {
    "worklet";
    return interpolate(position.get(), [grid.min, grid.max], [0, travel.get()], "clamp");
  });

  const getOffsetFromThumb = (touchX: number): number => {
    "worklet";
    return touchX - thumbLeft.get() - THUMB_SIZE / 2;
  };

  const getValueAt = (touchX: number): number => {
    "worklet";
    const left = touchX - grabOffset.get() - THUMB_SIZE / 2;
    return interpolate(left, [0, travel.get()], [grid.min, grid.max]);
  };

  const pan = Gesture.Pan()
    .withTestId(gestureId)
    .activeOffsetX([-4, 4])
    .failOffsetY([-10, 10])
    .onBegin(({ x }) => {
      "worklet";
      const offset = getOffsetFromThumb(x);
      grabOffset.set(Math.abs(offset) <= GRAB_RADIUS ? offset : 0);
    })
    .onUpdate(({ x }) => {
      "worklet";
      dragToValue(getValueAt(x));
    })
    .onEnd(() => {
      "worklet";
      settleAtValue(position.get(), SETTLE_DURATION_MS);
    });

  const tap = Gesture.Tap()
    .maxDistance(10)
    .onStart(({ x }) => {
      "worklet";
      const isOnThumb = Math.abs(getOffsetFromThumb(x)) <= GRAB_RADIUS;
      if (!isOnThumb) settleAtValue(getValueAt(x), SETTLE_DURATION_MS);
    });

  const fillStyle = useAnimatedStyle(() => {
    "worklet";
    return { transform: [{ translateX: thumbLeft.get() - travel.get() - THUMB_SIZE / 2 }] };
  });
  const thumbStyle = useAnimatedStyle(() => {
    "worklet";
    return { transform: [{ translateX: thumbLeft.get() }] };
  });

  return (
    <View className="-mx-1.5 flex-row items-center">
      <StepButton
        label={t("common.decrease", { name: label })}
        glyph={Minus}
        isDisabled={value <= grid.min}
        onStep={() => stepValue(-1)}
      />
      <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
        <View
          {...accessibilityProps}
          className="h-11 flex-1 justify-center"
          onLayout={({ nativeEvent }) => travel.set(nativeEvent.layout.width - THUMB_SIZE)}
        >
          <View className="h-1.5 overflow-hidden rounded-full bg-muted">
            <Animated.View
              style={[StyleSheet.absoluteFill, { backgroundColor: colors[color] }, fillStyle]}
            />
          </View>
          <Animated.View
            style={[
              styles.thumb,
              { borderColor: colors[color], backgroundColor: colors.card },
              thumbStyle,
            ]}
          />
        </View>
      </GestureDetector>
      <StepButton
        label={t("common.increase", { name: label })}
        glyph={Plus}
        isDisabled={value >= grid.max}
        onStep={() => stepValue(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  thumb: {
    position: "absolute",
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 3,
  },
});
