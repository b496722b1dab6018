import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { useAppStores, useDive } from "@/src/features/stores/stores-context";

/** Interrupts the dive on Android back or on leaving the foreground, and closes the Dive route. */
export function useDiveLifecycle(timeS: SharedValue<number>): { finishDive(): void } {
  const navigation = useNavigation();
  const { dive, ads } = useAppStores();
  const phase = useDive((state) => state.phase);
  const [isDone, setIsDone] = useState(false);
  const shouldClose = isDone || phase === "aborted";

  function finishDive(): void {
    ads.requestInterstitial();
    setIsDone(true);
  }

  usePreventRemove(!shouldClose, () => {
    if (phase === "landed") finishDive();
    else dive.getState().pauseDive("interruption", timeS.get());
  });

  // usePreventRemove also blocks goBack, so the route closes after the render that lifts the block.
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [navigation, shouldClose]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status !== "active") dive.getState().pauseDive("interruption", timeS.get());
    });
    return () => subscription.remove();
  }, [dive, timeS]);

  return { finishDive };
}
