import ChevronRight from "lucide-react-native/icons/chevron-right";
import Megaphone from "lucide-react-native/icons/megaphone";
import Play from "lucide-react-native/icons/play";
import Ruler from "lucide-react-native/icons/ruler";
import SunMoon from "lucide-react-native/icons/sun-moon";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Vibrate from "lucide-react-native/icons/vibrate";
import Volume2 from "lucide-react-native/icons/volume-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import appConfig from "@/app.json";
import { DeleteAllRow } from "@/components/settings/delete-all-row";
import { LanguageRow } from "@/components/settings/language-row";
import { SegmentedRow } from "@/components/settings/segmented-row";
import { SettingsGroup } from "@/components/settings/settings-group";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ScreenTitle } from "@/components/ui/screen-title";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { useAppStores, useSettings } from "@/src/features/stores/stores-context";
import { UNITS } from "@/src/types/jump";
import type { TabScreenProps } from "@/src/types/routes";
import { THEME_PREFERENCES } from "@/src/types/settings";

export function SettingsScreen({ navigation }: TabScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation();
  const { settings, alertPlayer } = useAppStores();
  const { updateSettings } = settings.getState();
  const currentUnit = useSettings((state) => state.unit);
  const currentTheme = useSettings((state) => state.theme);
  const isVibrationOn = useSettings((state) => state.vibration);
  const isTrackingAllowed = useSettings((state) => state.adConsent === "granted");

  return (
    <Screen isTab>
      <ScrollView contentContainerClassName="gap-4 px-4 pb-3">
        <ScreenTitle title={t("tabs.Settings")} />
        <SettingsGroup title={t("settings.display")}>
          <SegmentedRow
            label={t("settings.units")}
            glyph={Ruler}
            options={UNITS.map((value) => ({ value, label: t(`units.name.${value}`) }))}
            value={currentUnit}
            onChange={(unit) => updateSettings({ unit })}
          />
          <SegmentedRow
            label={t("settings.theme")}
            glyph={SunMoon}
            options={THEME_PREFERENCES.map((value) => ({
              value,
              label: t(`settings.themes.${value}`),
            }))}
            value={currentTheme}
            onChange={(theme) => updateSettings({ theme })}
          />
          <LanguageRow />
        </SettingsGroup>
        <SettingsGroup title={t("setup.alerts")}>
          <SwitchRow
            label={t("settings.vibration")}
            glyph={Vibrate}
            isOn={isVibrationOn}
            onChange={(vibration) => updateSettings({ vibration })}
          />
          <ListRow
            label={t("settings.previewVolume")}
            glyph={Volume2}
            onPress={() => alertPlayer.previewAlert("breakoff")}
          >
            <IconTile glyph={Play} size={36} />
          </ListRow>
        </SettingsGroup>
        <SettingsGroup title={t("settings.privacy")}>
          <SwitchRow
            label={t("settings.adTracking")}
            glyph={Megaphone}
            isOn={isTrackingAllowed}
            onChange={(isOn) => updateSettings({ adConsent: isOn ? "granted" : "denied" })}
          />
          <ListRow
            label={t("settings.disclaimer")}
            glyph={TriangleAlert}
            onPress={() => navigation.navigate("DisclaimerReview")}
          >
            <Icon glyph={ChevronRight} color="muted-foreground" size={18} />
          </ListRow>
          <DeleteAllRow />
        </SettingsGroup>
        <Text variant="caption" color="muted-foreground" className="px-2">
          {t("settings.privacyNote")}
        </Text>
        <Text variant="caption" color="muted-foreground" className="text-center">
          {t("settings.version", { version: appConfig.expo.version })}
        </Text>
      </ScrollView>
    </Screen>
  );
}
