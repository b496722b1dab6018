import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { ProfileNameDialog } from "@/components/profiles/profile-name-dialog";
import { ProfilesSheet } from "@/components/profiles/profiles-sheet";
import { ExitRuler } from "@/components/setup/exit-ruler";
import { SetupFooter } from "@/components/setup/setup-footer";
import { SetupForm, type SetupFormHandle } from "@/components/setup/setup-form";
import { Screen } from "@/components/ui/screen";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import { useInterstitial } from "@/src/features/ads/use-interstitial";
import { useAppStores } from "@/src/features/stores/stores-context";
import type { TabScreenProps } from "@/src/types/routes";

/** Below this height, and with large text, only Start stays fixed under the form. */
const MIN_REGULAR_HEIGHT = 740;

export function SetupScreen({ navigation }: TabScreenProps<"Setup">): ReactElement {
  const { t } = useTranslation();
  const { dive, settings, profiles } = useAppStores();
  const { height } = useWindowDimensions();
  const isCompact = useIsLargeText() || height < MIN_REGULAR_HEIGHT;
  const formRef = useRef<SetupFormHandle>(null);
  // The overlays belong to the screen, so a change of layout does not close them and lose typed text.
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isSaveDialogOpen, setIsSaveDialogOpen] = useState(false);
  const profileActions = {
    openSheet: () => setIsSheetOpen(true),
    openSaveDialog: () => setIsSaveDialogOpen(true),
  };

  useInterstitial();
  // The chips are sorted when Setup loses focus, so they never move in view.
  useFocusEffect(useCallback(() => profiles.getState().sortChips, [profiles]));

  function startDive(): void {
    dive.getState().startDive(settings.getState().settings.currentConfig);
    navigation.navigate("Dive");
  }

  return (
    <Screen isTab>
      <View className="flex-1 flex-row">
        <View className="flex-1">
          <SetupForm ref={formRef} isCompact={isCompact} profileActions={profileActions} />
        </View>
        <ExitRuler />
      </View>
      <SetupFooter
        isCompact={isCompact}
        profileActions={profileActions}
        onStart={startDive}
        onShowField={(field) => formRef.current?.scrollToField(field)}
      />
      {isSheetOpen && (
        <ProfilesSheet
          onSaveProfile={profileActions.openSaveDialog}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      {isSaveDialogOpen && (
        <ProfileNameDialog
          title={t("profiles.saveAs")}
          onSave={profiles.getState().createProfile}
          onClose={() => setIsSaveDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
