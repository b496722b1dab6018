import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { mergeClassNames } from "@/lib/class-names";

import { Icon, type Glyph } from "./icon";
import { Text } from "./text";
import { useIsLargeText } from "./use-is-large-text";

type Option<Value> = { value: Value; label: string; glyph?: Glyph };

type Props<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Sizes the control to its labels. On a phone, options that can grow take their parent's width. */
  isInline?: boolean;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isInline = false,
}: Props<Value>): ReactElement {
  const isWrapped = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClassNames(
        "flex-row rounded-[14px] bg-muted",
        isWrapped && "w-full flex-wrap",
      )}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "primary-foreground" : "muted-foreground";
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={mergeClassNames(
              "min-h-11 min-w-11 shrink p-[3px] active:opacity-70",
              !isInline && "grow",
              option.glyph && "min-w-[22%]",
              isWrapped && "min-w-[50%] grow",
            )}
          >
            <View
              className={mergeClassNames(
                "grow items-center justify-center rounded-[11px] py-1.5",
                option.glyph ? "justify-start px-0.5" : "px-2.5",
                isSelected && "bg-primary",
              )}
            >
              {option.glyph && <Icon glyph={option.glyph} color={color} size={36} />}
              <Text
                variant={option.glyph ? "small" : "label"}
                color={color}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
