import { useEffect } from "react";
import {
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { listAlerts } from "@/src/features/simulation/alert-crossing";
import { stepFrame } from "@/src/features/simulation/frame-step";
import { createTrajectory, getAltitudeFt, getPhase } from "@/src/features/simulation/trajectory";
import { useAppStores, useDive } from "@/src/features/stores/stores-context";
import type { JumpConfig } from "@/src/types/jump";

import { isClockRunning } from "./dive-state";

export const FAST_FORWARD_SCALE = 10;

export type DiveClock = { timeS: SharedValue<number>; altFt: DerivedValue<number> };

/**
 * Advances one dive on the UI thread. It calls into JavaScript only for an alert, a new phase or a
 * new whole second. The clock starts at 0 on mount, so the caller is keyed by the dive's id.
 */
export function useDiveClock(config: JumpConfig): DiveClock {
  const { enterPhase, fireAlert, setElapsedSeconds } = useAppStores().dive.getState();
  const isRunning = useDive(isClockRunning);
  const timeScale = useDive((state) => (state.isFastForward ? FAST_FORWARD_SCALE : 1));
  const trajectory = createTrajectory(config);
  const alerts = listAlerts(config);

  const timeS = useSharedValue(0);
  // frame.timeSincePreviousFrame is not used: it resets whenever the callback is registered again.
  const previousTimestampMs = useSharedValue<number | null>(null);

  const frameCallback = useFrameCallback(({ timestamp }) => {
    "worklet";
    const previousTimeS = timeS.get();
    const gapMs = timestamp - (previousTimestampMs.get() ?? timestamp);
    const step = stepFrame(trajectory, alerts, { previousTimeS, gapMs, timeScale });
    previousTimestampMs.set(timestamp);
    timeS.set(step.timeS);

    for (const alert of step.crossedAlerts) scheduleOnRN(fireAlert, alert);
    const phase = getPhase(trajectory, step.timeS);
    if (phase !== getPhase(trajectory, previousTimeS)) scheduleOnRN(enterPhase, phase);
    const elapsedS = Math.floor(step.timeS);
    if (elapsedS !== Math.floor(previousTimeS)) scheduleOnRN(setElapsedSeconds, elapsedS);
  }, false);

  useEffect(() => {
    previousTimestampMs.set(null);
    frameCallback.setActive(isRunning);
  }, [frameCallback, isRunning, previousTimestampMs]);

  const altFt = useDerivedValue(() => {
    "worklet";
    return getAltitudeFt(trajectory, timeS.get());
  });

  return { timeS, altFt };
}
