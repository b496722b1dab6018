import type { ComponentType, ReactElement } from "react";
import { View } from "react-native";

import { useColors } from "@/src/theme/theme-context";
import type { ColorToken } from "@/src/theme/tokens";

/** A Lucide icon, or one of our pictograms. */
export type Glyph = ComponentType<{ size: number; color: string }>;

type Props = { glyph: Glyph; size?: number; color?: ColorToken };

export function Icon({
  glyph: GlyphComponent,
  size = 20,
  color = "foreground",
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <GlyphComponent size={size} color={colors[color]} />
    </View>
  );
}
