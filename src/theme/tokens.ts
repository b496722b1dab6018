const DAY_PALETTE = {
  background: "#F6F9FC",
  card: "#FFFFFF",
  foreground: "#0F1B2D",
  muted: "#EBF0F6",
  mutedForeground: "#566579",
  border: "#DAE2EC",
  primaryForeground: "#FFFFFF",
  blue: "#0B63E5",
  violet: "#7450DB",
  amber: "#A85700",
  teal: "#0A7869",
  red: "#C8202F",
  dialFace: "#FCFCFA",
  dialMarking: "#11161D",
  dialRed: "#E5393B",
  dialYellow: "#FFC928",
  bezelTop: "#4A5565",
  bezelBottom: "#161B24",
};

const NIGHT_PALETTE: typeof DAY_PALETTE = {
  background: "#0A111E",
  card: "#141E30",
  foreground: "#E8EEF7",
  muted: "#1D2A41",
  mutedForeground: "#9AAAC0",
  border: "#283852",
  primaryForeground: "#06152B",
  blue: "#6AADFF",
  violet: "#B09AFF",
  amber: "#FFB340",
  teal: "#3DD6BC",
  red: "#FF7078",
  dialFace: "#080C12",
  dialMarking: "#EAF6EE",
  dialRed: "#C92A32",
  dialYellow: "#D9A514",
  bezelTop: "#4A586D",
  bezelBottom: "#1B2433",
};

const PALETTE_KEY_BY_TOKEN = {
  background: "background",
  card: "card",
  foreground: "foreground",
  muted: "muted",
  "muted-foreground": "mutedForeground",
  border: "border",
  primary: "blue",
  "primary-foreground": "primaryForeground",
  success: "teal",
  warning: "amber",
  destructive: "red",
  "phase-exit": "violet",
  "phase-freefall": "blue",
  "phase-pull": "amber",
  "phase-canopy": "teal",
  "alert-breakoff": "blue",
  "alert-pull": "amber",
  "alert-hard-deck": "red",
  "alert-canopy-check": "teal",
  "dial-face": "dialFace",
  "dial-marking": "dialMarking",
  "dial-sector-low": "dialRed",
  "dial-sector-caution": "dialYellow",
  "dial-bezel-top": "bezelTop",
  "dial-bezel-bottom": "bezelBottom",
} as const;

export type ColorToken = keyof typeof PALETTE_KEY_BY_TOKEN;
export type Colors = Record<ColorToken, string>;
export type ThemeName = "day" | "night";

export const COLOR_TOKENS = Object.keys(PALETTE_KEY_BY_TOKEN) as ColorToken[];

function createColors(palette: typeof DAY_PALETTE): Colors {
  const entries = COLOR_TOKENS.map((token) => [token, palette[PALETTE_KEY_BY_TOKEN[token]]]);
  return Object.fromEntries(entries);
}

export const THEME_COLORS: Record<ThemeName, Colors> = {
  day: createColors(DAY_PALETTE),
  night: createColors(NIGHT_PALETTE),
};

export const PHASE_COLORS = {
  exit: "phase-exit",
  freefall: "phase-freefall",
  pull: "phase-pull",
  canopy: "phase-canopy",
} as const;

export const ALERT_COLORS = {
  breakoff: "alert-breakoff",
  pull: "alert-pull",
  hardDeck: "alert-hard-deck",
  canopyCheck: "alert-canopy-check",
} as const;

/** One family per weight: Android uses the system font for a bold weight of a loaded family. */
export const FONT_FAMILIES = {
  inter: "Inter-Regular",
  "inter-medium": "Inter-Medium",
  "inter-semibold": "Inter-SemiBold",
  "inter-bold": "Inter-Bold",
  numeric: "BarlowSemiCondensed-SemiBold",
} as const;
