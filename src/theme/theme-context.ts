import { createContext, useContext } from "react";

import { THEME_COLORS, type Colors, type ThemeName } from "./tokens";

export const ThemeContext = createContext<ThemeName>("day");

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}

export function useColors(): Colors {
  return THEME_COLORS[useThemeName()];
}
