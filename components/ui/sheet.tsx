import * as DialogPrimitive from "@rn-primitives/dialog";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { IconButton } from "./icon-button";
import { OverlayLayer, useOverlayHost } from "./overlay-host";
import { useScreenInsets } from "./screen";
import { Text } from "./text";

const DISMISS_DISTANCE = 80;
const MAX_HEIGHT_RATIO = 0.85;
const TRANSITION = { duration: 200 };

type Props = { title: string; onClose(): void; children: ReactNode };

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { portalProps } = useOverlayHost();
  const { bottom } = useScreenInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const offsetY = useSharedValue(0);

  const pan = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => {
      "worklet";
      offsetY.set(Math.max(translationY, 0));
    })
    .onEnd(({ translationY }) => {
      "worklet";
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else offsetY.set(withTiming(0, TRANSITION));
    });

  const dragStyle = useAnimatedStyle(() => {
    "worklet";
    return { transform: [{ translateY: offsetY.get() }] };
  });

  return (
    <DialogPrimitive.Root open onOpenChange={onClose} style={styles.root}>
      <DialogPrimitive.Portal {...portalProps}>
        <OverlayLayer>
          <Pressable aria-hidden className="flex-1" onPress={onClose} />
          {/* By default Content claims every touch, which stops a list inside it from scrolling. */}
          <DialogPrimitive.Content onStartShouldSetResponder={undefined}>
            <Animated.View entering={SlideInDown.duration(TRANSITION.duration)}>
              <Animated.View style={dragStyle}>
                <View
                  className="rounded-t-panel border border-b-0 border-border bg-background px-4"
                  style={{ maxHeight, paddingBottom: bottom }}
                >
                  <GestureDetector gesture={pan}>
                    <View collapsable={false} className="pb-2 pt-2">
                      <View className="h-1 w-10 self-center rounded-full bg-border" />
                      <View className="-mr-1.5 flex-row items-center justify-between pt-1">
                        <DialogPrimitive.Title asChild>
                          <Text variant="section" className="flex-1 text-[22px] leading-[28px]">
                            {title}
                          </Text>
                        </DialogPrimitive.Title>
                        <IconButton
                          label={t("common.close")}
                          glyph={X}
                          isFilled
                          onPress={onClose}
                        />
                      </View>
                    </View>
                  </GestureDetector>
                  {children}
                </View>
              </Animated.View>
            </Animated.View>
          </DialogPrimitive.Content>
        </OverlayLayer>
      </DialogPrimitive.Portal>
    </DialogPrimitive.Root>
  );
}

const styles = StyleSheet.create({ root: { position: "absolute" } });
