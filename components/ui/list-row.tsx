import type { ReactElement, ReactNode } from "react";
import { Pressable, View, type PressableProps } from "react-native";

import { mergeClassNames } from "@/lib/class-names";
import type { ColorToken } from "@/src/theme/tokens";

import { Icon, type Glyph } from "./icon";
import { Text } from "./text";
import { useIsLargeText } from "./use-is-large-text";

export type ListRowProps = Omit<PressableProps, "children" | "style"> & {
  label: string;
  glyph?: Glyph;
  color?: ColorToken;
  /** Sits at the end of the row. */
  children?: ReactNode;
};

/** A row that is one control as a whole. */
export function ListRow({
  label,
  glyph,
  color,
  className,
  children,
  ...props
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role="button"
      className={mergeClassNames(
        "min-h-14 flex-row items-center gap-3 px-4 py-1.5 active:opacity-70",
        className,
      )}
      {...props}
    >
      {glyph && !isLargeText && <Icon glyph={glyph} color={color} />}
      <View className="flex-1">
        <Text color={color}>{label}</Text>
      </View>
      {children}
    </Pressable>
  );
}
