import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

type Props = { title: string; note?: string; children: ReactNode };

export function Section({ title, note, children }: Props): ReactElement {
  return (
    <View className="gap-2.5 pt-1">
      <View>
        <Text role="heading" variant="section">
          {title}
        </Text>
        {note ? (
          <Text variant="caption" color="muted-foreground">
            {note}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
