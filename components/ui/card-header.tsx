import type { ReactElement } from "react";
import { View } from "react-native";

import type { Glyph } from "./icon";
import { IconTile } from "./icon-tile";
import { Text } from "./text";

type Props = { glyph: Glyph; title: string; subtitle: string };

export function CardHeader({ glyph, title, subtitle }: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile glyph={glyph} />
      <View className="flex-1">
        <Text role="heading" variant="section" className="text-[17px] leading-[22px]">
          {title}
        </Text>
        <Text variant="caption" color="muted-foreground">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}
