import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets, type EdgeInsets } from "react-native-safe-area-context";

/** Returns the safe area's insets plus the screen's vertical margins. */
export function useScreenInsets(): Pick<EdgeInsets, "top" | "bottom"> {
  const { top, bottom } = useSafeAreaInsets();
  return { top: top + 8, bottom: Math.max(bottom, 4) + 8 };
}

type Props = {
  /** The tab bar covers the bottom inset. */
  isTab?: boolean;
  children: ReactNode;
};

export function Screen({ isTab = false, children }: Props): ReactElement {
  const { top, bottom } = useScreenInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingBottom: isTab ? 0 : bottom }}
    >
      {children}
    </View>
  );
}
