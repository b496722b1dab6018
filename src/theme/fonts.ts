import { BarlowSemiCondensed_600SemiBold } from "@expo-google-fonts/barlow-semi-condensed/600SemiBold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";

import { FONT_FAMILIES } from "./tokens";

export const FONT_ASSETS = {
  [FONT_FAMILIES.inter]: Inter_400Regular,
  [FONT_FAMILIES["inter-medium"]]: Inter_500Medium,
  [FONT_FAMILIES["inter-semibold"]]: Inter_600SemiBold,
  [FONT_FAMILIES["inter-bold"]]: Inter_700Bold,
  [FONT_FAMILIES.numeric]: BarlowSemiCondensed_600SemiBold,
};
