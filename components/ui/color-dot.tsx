import type { ReactElement } from "react";
import { View } from "react-native";

import { useColors } from "@/src/theme/theme-context";
import type { ColorToken } from "@/src/theme/tokens";

export function ColorDot({ color }: { color: ColorToken }): ReactElement {
  const colors = useColors();
  return <View className="size-2.5 rounded-full" style={{ backgroundColor: colors[color] }} />;
}
