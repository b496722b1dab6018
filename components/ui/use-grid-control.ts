import { useEffect } from "react";
import type { ViewProps } from "react-native";
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";

import { clampToGrid, findNextGridValue, snapToGrid, type Grid } from "@/lib/grid";

export type GridControlProps = {
  label: string;
  /** May lie between grid values or outside the grid; only the drawn position is clamped. */
  value: number;
  valueText: string;
  grid: Grid;
  onChange(value: number): void;
};

type GridControl = {
  /** The continuous value at which the control is drawn. */
  position: SharedValue<number>;
  /** Worklet. Follows the finger and reports each grid value that it passes. */
  dragToValue(value: number): void;
  /** Worklet. Ends a drag by animating to the grid value nearest to `value`. */
  settleAtValue(value: number, durationMs: number): void;
  stepValue(direction: 1 | -1): void;
  accessibilityProps: ViewProps;
};

/** The behaviour that the ruler and the sliders share. */
export function useGridControl({
  label,
  value,
  valueText,
  grid,
  onChange,
}: GridControlProps): GridControl {
  const clampedValue = clampToGrid(value, grid);
  const position = useSharedValue(clampedValue);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    scheduleOnUI(() => {
      "worklet";
      if (!isDragging.get()) position.set(withTiming(clampedValue, { duration: 150 }));
    });
  }, [clampedValue, isDragging, position]);

  useAnimatedReaction(
    () => {
      "worklet";
      return isDragging.get() ? snapToGrid(position.get(), grid) : null;
    },
    (gridValue, previousGridValue) => {
      "worklet";
      if (gridValue !== null && gridValue !== previousGridValue) scheduleOnRN(onChange, gridValue);
    },
  );

  const dragToValue = (dragValue: number): void => {
    "worklet";
    isDragging.set(true);
    position.set(clampToGrid(dragValue, grid));
  };

  const settleAtValue = (releaseValue: number, durationMs: number): void => {
    "worklet";
    const gridValue = snapToGrid(releaseValue, grid);
    const timing = { duration: durationMs, easing: Easing.out(Easing.cubic) };
    position.set(
      withTiming(gridValue, timing, (isFinished) => {
        "worklet";
        if (!isFinished) return;
        isDragging.set(false);
        // The reaction misses a grid value that is first reached on the last frame.
        scheduleOnRN(onChange, gridValue);
      }),
    );
  };

  function stepValue(direction: 1 | -1): void {
    const nextValue = findNextGridValue(value, direction, grid);
    if (nextValue !== null) onChange(nextValue);
  }

  const accessibilityProps: ViewProps = {
    accessible: true,
    accessibilityRole: "adjustable",
    "aria-label": label,
    "aria-valuetext": valueText,
    accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
    onAccessibilityAction: ({ nativeEvent }) =>
      stepValue(nativeEvent.actionName === "increment" ? 1 : -1),
  };

  return { position, dragToValue, settleAtValue, stepValue, accessibilityProps };
}
