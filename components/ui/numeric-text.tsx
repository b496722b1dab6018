import type { ReactElement } from "react";

import { Text, type TextProps } from "./text";

type Props = Omit<TextProps, "variant" | "style"> & {
  fontSize: number;
  /** Follows the number in smaller, muted type. */
  unitSymbol?: string;
};

export function NumericText({ fontSize, unitSymbol, children, ...props }: Props): ReactElement {
  return (
    <Text
      variant="numeric"
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.2), fontVariant: ["tabular-nums"] }}
      {...props}
    >
      {children}
      {unitSymbol ? (
        <Text
          variant="numeric"
          color="muted-foreground"
          maxFontSizeMultiplier={props.maxFontSizeMultiplier ?? 2}
          style={{ fontSize: Math.round(8 + fontSize / 4) }}
        >
          {`\u00A0${unitSymbol}`}
        </Text>
      ) : null}
    </Text>
  );
}
