import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";

/** `children` are the actions at the end of the header. */
export function BackHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-1 px-1.5 pb-2">
      <IconButton label={t("common.back")} glyph={ArrowLeft} onPress={() => navigation.goBack()} />
      <Text role="heading" variant="section" className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
