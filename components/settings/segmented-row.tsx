import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

import { Icon, type Glyph } from "@/components/ui/icon";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/use-is-large-text";

type Props<Value extends string> = ComponentProps<typeof SegmentedControl<Value>> & {
  glyph: Glyph;
};

export function SegmentedRow<Value extends string>({
  glyph,
  ...controlProps
}: Props<Value>): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className="min-h-14 flex-row flex-wrap items-center justify-between gap-2 py-1.5 pl-4 pr-2">
      <View className="flex-row items-center gap-3">
        {!isLargeText && <Icon glyph={glyph} />}
        <Text>{controlProps.label}</Text>
      </View>
      <SegmentedControl isInline {...controlProps} />
    </View>
  );
}
