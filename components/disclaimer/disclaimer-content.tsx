import GraduationCap from "lucide-react-native/icons/graduation-cap";
import RadioTower from "lucide-react-native/icons/radio-tower";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { StaticDial } from "@/components/dial/dial";
import { IconTile } from "@/components/ui/icon-tile";
import { ScreenTitle } from "@/components/ui/screen-title";
import { Text } from "@/components/ui/text";

const WARNINGS = [
  { key: "realJump", glyph: TriangleAlert, color: "destructive" },
  { key: "sensors", glyph: RadioTower, color: "primary" },
  { key: "advice", glyph: GraduationCap, color: "success" },
] as const;

const ILLUSTRATION_ALT_FT = 9500;
const MIN_TALL_HEIGHT = 720;

export function DisclaimerContent(): ReactElement {
  const { t } = useTranslation();
  const isTall = useWindowDimensions().height >= MIN_TALL_HEIGHT;

  return (
    <ScrollView contentContainerClassName="grow justify-center gap-5 px-6 py-2">
      <View aria-hidden className="items-center">
        <StaticDial altFt={ILLUSTRATION_ALT_FT} size={isTall ? 232 : 128} />
      </View>
      <ScreenTitle title={t("disclaimer.title")} />
      {WARNINGS.map(({ key, glyph, color }) => (
        <View key={key} accessible className="flex-row gap-3.5">
          <IconTile glyph={glyph} color={color} />
          <View className="flex-1">
            <Text variant="button">{t(`disclaimer.${key}.title`)}</Text>
            <Text variant="body" color="muted-foreground" className="text-[14px] leading-[20px]">
              {t(`disclaimer.${key}.body`)}
            </Text>
          </View>
        </View>
      ))}
    </ScrollView>
  );
}
