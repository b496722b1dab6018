import type { ReactElement, ReactNode } from "react";
import type { ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

type Props = {
  label: string;
  /** Names the gesture for tests. */
  gestureId: string;
  timeS: SharedValue<number>;
  /** Receives the dive clock at touch-down. */
  onTouchDown(timeS: number): void;
  onTouchUp?(timeS: number): void;
  /** Replaces onTouchDown for a screen reader's double tap, which has no touch-up. */
  onActivate?(timeS: number): void;
  isDisabled?: boolean;
  pressedOpacity?: number;
  style?: ViewStyle;
  children: ReactNode;
};

/**
 * A button that reads the dive clock on the UI thread and works while another one is held. Pressable
 * can do neither: React Native has a single touch responder.
 */
export function TouchDownButton({
  label,
  gestureId,
  timeS,
  onTouchDown,
  onTouchUp,
  onActivate,
  isDisabled = false,
  pressedOpacity = 0.7,
  style,
  children,
}: Props): ReactElement {
  const isPressed = useSharedValue(false);

  // Gestures on different views with different fingers run simultaneously. The distance limit lets a
  // holding finger drift.
  const hold = Gesture.LongPress()
    .withTestId(gestureId)
    .enabled(!isDisabled)
    .minDuration(0)
    .maxDistance(10_000)
    .shouldCancelWhenOutside(false)
    .onBegin(() => {
      "worklet";
      isPressed.set(true);
      scheduleOnRN(onTouchDown, timeS.get());
    })
    .onFinalize(() => {
      "worklet";
      isPressed.set(false);
      if (onTouchUp) scheduleOnRN(onTouchUp, timeS.get());
    });

  function activateButton(): void {
    (onActivate ?? onTouchDown)(timeS.get());
  }

  const pressedStyle = useAnimatedStyle(() => {
    "worklet";
    return { opacity: isPressed.get() ? pressedOpacity : 1 };
  });

  return (
    <GestureDetector gesture={hold}>
      <Animated.View
        accessible
        role="button"
        aria-label={label}
        aria-disabled={isDisabled}
        // A double tap arrives as the action under TalkBack, and as the tap under VoiceOver.
        accessibilityActions={[{ name: "activate", label }]}
        onAccessibilityAction={activateButton}
        onAccessibilityTap={activateButton}
        style={[{ pointerEvents: "box-only" }, style, pressedStyle]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
