import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "./text";

export function ScreenTitle({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-0.5">
      <Text aria-hidden variant="eyebrow" color="primary">
        {t("common.appName")}
      </Text>
      <Text role="heading" variant="title">
        {title}
      </Text>
    </View>
  );
}
