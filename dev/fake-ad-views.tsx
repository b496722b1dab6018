import type { ReactElement } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { useStore, type StoreApi } from "zustand";

import { FONT_FAMILIES } from "@/src/theme/tokens";

/** `dismissAd` is set while the interstitial is on screen. */
export type InterstitialState = { dismissAd: (() => void) | null };

export function FakeBanner(): ReactElement {
  return (
    <View style={styles.banner}>
      <Text maxFontSizeMultiplier={1} style={styles.text}>
        Ad placeholder (development only)
      </Text>
    </View>
  );
}

export function FakeInterstitial({
  store,
}: {
  store: StoreApi<InterstitialState>;
}): ReactElement | null {
  const { dismissAd } = useStore(store);
  if (!dismissAd) return null;
  return (
    <View style={styles.interstitial}>
      <Text style={styles.text}>Full-screen ad placeholder (development only)</Text>
      <Pressable role="button" style={styles.closeButton} onPress={() => dismissAd()}>
        <Text style={styles.text}>Close ad</Text>
      </Pressable>
    </View>
  );
}

const GREY_SURFACE = {
  alignItems: "center",
  justifyContent: "center",
  backgroundColor: "#5B6270",
} as const;

const styles = StyleSheet.create({
  banner: { ...GREY_SURFACE, alignSelf: "center", width: 320, height: 50, borderRadius: 4 },
  interstitial: { ...GREY_SURFACE, position: "absolute", inset: 0, gap: 24 },
  closeButton: {
    borderColor: "white",
    borderRadius: 24,
    borderWidth: 1,
    paddingHorizontal: 24,
    paddingVertical: 14,
  },
  text: { color: "white", fontFamily: FONT_FAMILIES.inter, fontSize: 13, textAlign: "center" },
});
