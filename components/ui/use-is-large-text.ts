import { useWindowDimensions } from "react-native";

const MAX_REGULAR_FONT_SCALE = 1.1;

/** Returns whether the system text size needs the layouts that give text more room. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
