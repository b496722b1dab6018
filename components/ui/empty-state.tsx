import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { ColorToken } from "@/src/theme/tokens";

import type { Glyph } from "./icon";
import { IconTile } from "./icon-tile";
import { Text } from "./text";

type Props = {
  glyph: Glyph;
  color?: ColorToken;
  title: string;
  body?: string;
  children?: ReactNode;
};

export function EmptyState({ glyph, color, title, body, children }: Props): ReactElement {
  return (
    <View className="grow items-center justify-center gap-4 px-4 py-6">
      <IconTile glyph={glyph} color={color} size={64} />
      <View className="max-w-[270px] gap-2">
        <Text variant="section" className="text-center">
          {title}
        </Text>
        {body ? (
          <Text variant="body" color="muted-foreground" className="text-center">
            {body}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
