import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Icon } from "@/components/ui/icon";
import { NumericText } from "@/components/ui/numeric-text";
import { useGridControl } from "@/components/ui/use-grid-control";
import { useFormat } from "@/src/features/settings/use-format";
import { EXIT_GRIDS } from "@/src/features/setup/control-values";
import { useNumericField } from "@/src/features/setup/use-numeric-field";
import { useAppStores } from "@/src/features/stores/stores-context";

import { getTapeY, RULER_WIDTH, RulerTape, STEP_HEIGHT } from "./ruler-tape";

/** A fling travels as far as the finger's velocity would carry the tape in this time. */
const FLING_PROJECTION_S = 0.2;
const MIN_FLING_VELOCITY = 250;
const FLING_DURATION_MS = 550;
const SNAP_DURATION_MS = 120;

/** A tape that moves under a fixed pointer. A tap above or below the pointer moves it one step. */
export function ExitRuler(): ReactElement {
  const { t } = useTranslation();
  const { alertPlayer } = useAppStores();
  const { unit, formatAltitude, formatAltitudeWithUnit } = useFormat();
  const { storedValue, value, setValue } = useNumericField("exitAltFt");
  const grid = EXIT_GRIDS[unit];
  const valuePerPoint = grid.step / STEP_HEIGHT;
  const height = useSharedValue(0);

  function changeValue(nextValue: number): void {
    if (setValue(nextValue)) alertPlayer.playHaptic("playTick");
  }

  const { position, dragToValue, settleAtValue, stepValue, accessibilityProps } = useGridControl({
    label: t("setup.exitAltitude"),
    value,
    valueText: formatAltitudeWithUnit(storedValue),
    grid,
    onChange: changeValue,
  });

  // Android's back gesture owns horizontal swipes from this edge.
  const pan = Gesture.Pan()
    .withTestId("exit-ruler")
    .activeOffsetY([-3, 3])
    .onChange(({ changeY }) => {
      "worklet";
      dragToValue(position.get() + changeY * valuePerPoint);
    })
    .onEnd(({ velocityY }) => {
      "worklet";
      if (Math.abs(velocityY) < MIN_FLING_VELOCITY) settleAtValue(position.get(), SNAP_DURATION_MS);
      else
        settleAtValue(
          position.get() + velocityY * FLING_PROJECTION_S * valuePerPoint,
          FLING_DURATION_MS,
        );
    });

  const tap = Gesture.Tap().onStart(({ y }) => {
    "worklet";
    scheduleOnRN(stepValue, y < height.get() / 2 ? 1 : -1);
  });

  const tapeStyle = useAnimatedStyle(() => {
    "worklet";
    return { transform: [{ translateY: -getTapeY(position.get(), grid) }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        {...accessibilityProps}
        className="mb-2 justify-center overflow-hidden rounded-l-card border-y border-l border-border bg-card"
        style={{ width: RULER_WIDTH }}
        onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
      >
        <Animated.View
          aria-hidden
          style={[
            {
              position: "absolute",
              top: "50%",
              left: 0,
              height: getTapeY(grid.min, grid),
              width: RULER_WIDTH,
            },
            tapeStyle,
          ]}
        >
          <RulerTape grid={grid} />
        </Animated.View>
        <View aria-hidden className="flex-row items-center pl-1">
          <View className="w-[52px] items-center rounded-tile bg-primary py-0.5">
            <Icon glyph={ChevronUp} size={16} color="primary-foreground" />
            <NumericText fontSize={15} color="primary-foreground" maxFontSizeMultiplier={1}>
              {formatAltitude(storedValue)}
            </NumericText>
            <Icon glyph={ChevronDown} size={16} color="primary-foreground" />
          </View>
          <View className="h-[3px] flex-1 bg-primary" />
        </View>
      </View>
    </GestureDetector>
  );
}
