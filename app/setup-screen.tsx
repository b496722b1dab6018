import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { ExitRuler } from "@/components/setup/exit-ruler";
import { SetupFooter } from "@/components/setup/setup-footer";
import { SetupForm, type SetupFormHandle } from "@/components/setup/setup-form";
import { Screen } from "@/components/ui/screen";
import { useInterstitial } from "@/src/features/ads/use-interstitial";
import { useAppStores } from "@/src/features/stores/stores-context";
import type { TabScreenProps } from "@/src/types/routes";

/** Below this height, or above this font scale, only Start stays fixed under the form. */
const MIN_REGULAR_HEIGHT = 740;
const MAX_REGULAR_FONT_SCALE = 1.15;

export function SetupScreen({ navigation }: TabScreenProps<"Setup">): ReactElement {
  const { dive, settings, profiles } = useAppStores();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height < MIN_REGULAR_HEIGHT || fontScale > MAX_REGULAR_FONT_SCALE;
  const formRef = useRef<SetupFormHandle>(null);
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
          <SetupForm ref={formRef} isCompact={isCompact} />
        </View>
        <ExitRuler />
      </View>
      <SetupFooter
        isCompact={isCompact}
        onStart={startDive}
        onShowField={(field) => formRef.current?.scrollToField(field)}
      />
    </Screen>
  );
}
