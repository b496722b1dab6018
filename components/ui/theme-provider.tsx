import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { vars } from "nativewind";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useColorScheme, View } from "react-native";

import { ThemeContext } from "@/src/theme/theme-context";
import { COLOR_TOKENS, THEME_COLORS, type Colors } from "@/src/theme/tokens";
import type { ThemePreference } from "@/src/types/settings";

/** Converts "#0B63E5" to "11 99 229", the form that Tailwind's opacity modifiers need. */
function convertToRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(" ");
}

function createColorVariables(colors: Colors): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(
      COLOR_TOKENS.map((token) => [`--${token}`, convertToRgbChannels(colors[token])]),
    ),
  );
}

const COLOR_VARIABLES = {
  day: createColorVariables(THEME_COLORS.day),
  night: createColorVariables(THEME_COLORS.night),
};

type Props = { preference: ThemePreference; children: ReactNode };

export function ThemeProvider({ preference, children }: Props): ReactElement {
  const systemThemeName = useColorScheme() === "dark" ? "night" : "day";
  const themeName = preference === "system" ? systemThemeName : preference;

  // The window's own background shows during screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(THEME_COLORS[themeName].background);
  }, [themeName]);

  return (
    <ThemeContext value={themeName}>
      <StatusBar style={themeName === "night" ? "light" : "dark"} />
      <View className="flex-1 bg-background" style={COLOR_VARIABLES[themeName]}>
        {children}
      </View>
    </ThemeContext>
  );
}
