import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { SEVERITY_STYLES } from "@/components/ui/severity";
import { Text } from "@/components/ui/text";
import { useDive } from "@/src/features/stores/stores-context";

export function SaveStatus(): ReactElement {
  const { t } = useTranslation();
  const saveStatus = useDive((state) => state.saveStatus);
  const retrySave = useDive((state) => state.retrySave);
  const label = t(`dive.saveStatus.${saveStatus}`);

  if (saveStatus === "saving")
    return (
      <Text variant="strong" color="muted-foreground">
        {label}
      </Text>
    );

  const { glyph, color } = SEVERITY_STYLES[saveStatus === "saved" ? "success" : "error"];
  return (
    <View className="items-start gap-2">
      <View className="flex-row items-center gap-1.5">
        <Icon glyph={glyph} color={color} size={17} />
        <Text variant="strong" color={color} maxFontSizeMultiplier={1.5} className="shrink">
          {label}
        </Text>
      </View>
      {saveStatus === "failed" && (
        <Button label={t("common.retry")} variant="outline" size="small" onPress={retrySave} />
      )}
    </View>
  );
}
