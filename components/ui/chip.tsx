import type { ReactElement } from "react";
import { Pressable, View, type PressableProps } from "react-native";

import { mergeClassNames } from "@/lib/class-names";

import { Icon, type Glyph } from "./icon";
import { Text } from "./text";

type Props = Pick<PressableProps, "onPress" | "disabled"> & {
  label: string;
  glyph?: Glyph;
  isSelected?: boolean;
  isLabelHidden?: boolean;
};

export function Chip({
  label,
  glyph,
  isSelected = false,
  isLabelHidden = false,
  ...props
}: Props): ReactElement {
  const color = isSelected ? "primary" : "foreground";
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      className={mergeClassNames(
        "min-h-11 justify-center active:opacity-70",
        props.disabled && "opacity-40",
      )}
      {...props}
    >
      <View
        className={mergeClassNames(
          "min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border bg-card px-3",
          isSelected ? "border-primary" : "border-border",
        )}
      >
        {glyph && <Icon glyph={glyph} color={color} size={16} />}
        {!isLabelHidden && (
          <Text variant="label" color={color} numberOfLines={1}>
            {label}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
