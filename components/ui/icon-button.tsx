import type { ReactElement } from "react";
import { Pressable, View, type PressableProps } from "react-native";

import { mergeClassNames } from "@/lib/class-names";
import type { ColorToken } from "@/src/theme/tokens";

import { Icon, type Glyph } from "./icon";

type Props = Omit<PressableProps, "children" | "style" | "className"> & {
  label: string;
  glyph: Glyph;
  color?: ColorToken;
  isFilled?: boolean;
};

export function IconButton({
  label,
  glyph,
  color,
  isFilled = false,
  ...props
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={mergeClassNames(
        "size-11 items-center justify-center active:opacity-60",
        props.disabled && "opacity-40",
      )}
      {...props}
    >
      <View
        className={mergeClassNames(
          "size-8 items-center justify-center rounded-full",
          isFilled && "bg-muted",
        )}
      >
        <Icon glyph={glyph} color={color} size={isFilled ? 16 : 22} />
      </View>
    </Pressable>
  );
}
