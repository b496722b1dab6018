import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { RowGroup } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

export function SettingsGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-2">
      <Text role="heading" variant="eyebrow" color="muted-foreground" className="px-2">
        {title}
      </Text>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
