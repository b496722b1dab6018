import type { ReactElement } from "react";
import { View } from "react-native";

import { useColors } from "@/src/theme/theme-context";
import type { ColorToken } from "@/src/theme/tokens";

import { Icon, type Glyph } from "./icon";

/** 13% as the alpha byte of a hex colour. */
const TINT_ALPHA = "21";

type Props = { glyph: Glyph; color?: ColorToken; size?: number; glyphSize?: number };

export function IconTile({
  glyph,
  color = "primary",
  size = 44,
  glyphSize = size / 2,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View
      className="items-center justify-center rounded-tile"
      style={{ width: size, height: size, backgroundColor: colors[color] + TINT_ALPHA }}
    >
      <Icon glyph={glyph} color={color} size={glyphSize} />
    </View>
  );
}
