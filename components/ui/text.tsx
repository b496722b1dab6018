import { cva, type VariantProps } from "class-variance-authority";
import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { mergeClassNames } from "@/lib/class-names";
import { useColors } from "@/src/theme/theme-context";
import type { ColorToken } from "@/src/theme/tokens";

const getTextClassName = cva("", {
  variants: {
    variant: {
      display: "font-inter-bold text-[42px] leading-[52px] tracking-[-0.8px]",
      title: "font-inter-bold text-[28px] leading-[34px] tracking-[-0.4px]",
      section: "font-inter-bold text-[18px] leading-[24px]",
      button: "font-inter-semibold text-[16px] leading-[22px]",
      strong: "font-inter-semibold text-[15px] leading-[20px]",
      row: "font-inter-medium text-[15px] leading-[20px]",
      body: "font-inter text-[15px] leading-[22px]",
      label: "font-inter-semibold text-[13px] leading-[18px]",
      caption: "font-inter text-[13px] leading-[18px]",
      small: "font-inter-semibold text-[11px] leading-[15px]",
      eyebrow: "font-inter-semibold text-[12px] uppercase leading-[16px] tracking-[1.2px]",
      numeric: "font-numeric",
    },
  },
});

/** Headings are large already, and a single word must still fit a line at 200% text size. */
const MAX_FONT_SCALES: Partial<Record<string, number>> = { display: 1, title: 1.3, section: 1.7 };

export type TextProps = NativeTextProps &
  VariantProps<typeof getTextClassName> & { color?: ColorToken };

export function Text({
  variant = "row",
  color = "foreground",
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      className={mergeClassNames(getTextClassName({ variant }), className)}
      style={[{ color: colors[color] }, style]}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant ?? ""] ?? 2}
      {...props}
    />
  );
}
