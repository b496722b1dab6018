import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorToken } from "@/src/theme/tokens";

import { NumericText } from "./numeric-text";
import { Text } from "./text";

type Props = { label: string; labelColor?: ColorToken; value: string; unitSymbol?: string };

export function Statistic({
  label,
  labelColor = "muted-foreground",
  value,
  unitSymbol,
}: Props): ReactElement {
  return (
    <View accessible className="max-w-full gap-0.5">
      <Text variant="caption" color={labelColor}>
        {label}
      </Text>
      <NumericText fontSize={24} unitSymbol={unitSymbol}>
        {value}
      </NumericText>
    </View>
  );
}
