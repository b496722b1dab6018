import { cva } from "class-variance-authority";
import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

import { mergeClassNames } from "@/lib/class-names";
import type { ColorToken } from "@/src/theme/tokens";

import { Icon, type Glyph } from "./icon";
import { Text } from "./text";

const getButtonClassName = cva(
  "flex-row items-center justify-center gap-2 rounded-full border active:opacity-70",
  {
    variants: {
      variant: {
        primary: "border-primary bg-primary",
        destructive: "border-destructive bg-destructive",
        outline: "border-border bg-card",
        ghost: "border-transparent",
      },
      size: { regular: "min-h-[52px] px-5 py-2", small: "min-h-11 px-4 py-1" },
    },
  },
);

const CONTENT_COLORS = {
  primary: "primary-foreground",
  destructive: "primary-foreground",
  outline: "foreground",
  ghost: "primary",
} as const;

type Props = Omit<PressableProps, "children" | "style"> & {
  label: string;
  glyph?: Glyph;
  variant?: keyof typeof CONTENT_COLORS;
  size?: "regular" | "small";
  contentColor?: ColorToken;
};

export function Button({
  label,
  glyph,
  variant = "primary",
  size = "regular",
  contentColor,
  className,
  ...props
}: Props): ReactElement {
  const color = contentColor ?? CONTENT_COLORS[variant];
  return (
    <Pressable
      role="button"
      className={mergeClassNames(
        getButtonClassName({ variant, size }),
        props.disabled && "opacity-40",
        className,
      )}
      {...props}
    >
      {glyph && <Icon glyph={glyph} color={color} size={size === "small" ? 16 : 18} />}
      <Text
        variant={size === "small" ? "strong" : "button"}
        color={color}
        maxFontSizeMultiplier={1.5}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
