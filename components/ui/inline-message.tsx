import type { ReactElement } from "react";
import { View } from "react-native";

import type { Severity } from "@/src/types/severity";

import { Icon } from "./icon";
import { SEVERITY_STYLES } from "./severity";
import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

export function InlineMessage({
  severity,
  message,
}: {
  severity: Severity;
  message: string;
}): ReactElement {
  const { glyph, color } = SEVERITY_STYLES[severity];
  useAnnouncement(message);
  return (
    <View className="shrink flex-row gap-1.5">
      <View className="pt-px">
        <Icon glyph={glyph} color={color} size={16} />
      </View>
      <Text variant="caption" color={color} className="shrink">
        {message}
      </Text>
    </View>
  );
}
